import { Image } from 'expo-image';

export interface PictureProps {
  uri: string;
  name: string;
  fit: 'cover' | 'contain';
  onError?: () => void;
}

/** Fills its parent. */
export function Picture({ uri, name, fit, onError }: PictureProps) {
  // A link's signature changes every hour; the picture does not.
  const cacheKey = uri.split('?')[0];
  return (
    <Image
      source={{ uri, cacheKey }}
      recyclingKey={uri}
      cachePolicy="memory"
      accessibilityLabel={name}
      contentFit={fit}
      onError={onError}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
