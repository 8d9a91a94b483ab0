import type { ComponentType } from 'react';
import type { WebViewProps } from 'react-native-webview';

import type { ReportPreviewProps } from '../platform/views';

/** A URL outside `originWhitelist` opens in the system browser, so the callback does the blocking. */
const LOCKED_DOWN_PROPS: WebViewProps = {
  originWhitelist: ['*'],
  // iOS asks about the report itself, which it loads as about:blank.
  onShouldStartLoadWithRequest: ({ url }) => url === 'about:blank',
  javaScriptEnabled: false,
  setSupportMultipleWindows: false,
  allowsLinkPreview: false,
  dataDetectorTypes: ['none'],
  cacheEnabled: false,
};

export function createReportPreview(
  WebView: ComponentType<WebViewProps>,
): ComponentType<ReportPreviewProps> {
  return function ReportPreview({ html, accessibilityLabel }) {
    return (
      <WebView
        {...LOCKED_DOWN_PROPS}
        source={{ html }}
        accessibilityLabel={accessibilityLabel}
        // The page keeps the PDF's layout at any system text size; the user pinches to enlarge it.
        textZoom={100}
      />
    );
  };
}
