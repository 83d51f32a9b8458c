import { WebView } from 'react-native-webview';

export interface WebPageProps {
  /** The accessible name. */
  title: string;
  /** A document given as `html` runs no script. */
  source: { html: string } | { uri: string };
  /** Each address that it goes to. A browser can report only those of this server. */
  onNavigate?: (url: string) => void;
}

/** Fills its parent with a web page. */
export function WebPage({ title, source, onNavigate }: WebPageProps) {
  const isDocument = 'html' in source;
  return (
    <WebView
      accessibilityLabel={title}
      source={source}
      originWhitelist={isDocument ? ['about:*'] : ['https://*', 'http://*']}
      javaScriptEnabled={!isDocument}
      onNavigationStateChange={({ url }) => onNavigate?.(url)}
      style={{ backgroundColor: 'transparent' }}
    />
  );
}
