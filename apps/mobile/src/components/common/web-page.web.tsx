import type { WebPageProps } from './web-page';

export function WebPage({ title, source, onNavigate }: WebPageProps) {
  return (
    <iframe
      title={title}
      {...('html' in source
        ? { srcDoc: source.html, sandbox: 'allow-same-origin' }
        : { src: source.uri })}
      onLoad={({ currentTarget: { contentDocument } }) =>
        contentDocument && onNavigate?.(contentDocument.URL)
      }
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
