/** Shows a page of HTML with scripts turned off. */
import { WebView } from 'react-native-webview';

export interface HtmlFrameProps {
  title: string;
  html: string;
  /** Where the page's stylesheet and images are served. */
  baseUrl: string;
}

export function HtmlFrame({ title, html, baseUrl }: HtmlFrameProps) {
  return <WebView aria-label={title} source={{ html, baseUrl }} javaScriptEnabled={false} />;
}
