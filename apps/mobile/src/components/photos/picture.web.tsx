import type { PictureProps } from './picture';

/** A browser loads and caches pictures itself, with no library in the first load. */
export function Picture({ uri, name, fit, onError }: PictureProps) {
  return (
    <img
      key={uri}
      src={uri}
      alt={name}
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
