import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

export interface PrintFrameProps {
  title: string;
  html: string;
}

/** Null where the page cannot print itself: a phone prints the PDF from its share sheet. */
export const printFrame: (() => void) | null = null;

export default function PrintFrame({ title, html }: PrintFrameProps): ReactElement {
  return (
    <WebView
      aria-label={title}
      source={{ html }}
      originWhitelist={['about:*']}
      javaScriptEnabled={false}
      dataDetectorTypes={['none']}
      cacheEnabled={false}
    />
  );
}
