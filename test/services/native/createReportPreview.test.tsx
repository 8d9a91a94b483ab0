import { render } from '@testing-library/react-native';
import type { WebViewProps } from 'react-native-webview';
import type { ShouldStartLoadRequest } from 'react-native-webview/lib/WebViewTypes';

import { createReportPreview } from '../../../src/services/native/createReportPreview';

function renderPreview() {
  const WebView = jest.fn<null, [WebViewProps]>(() => null);
  const ReportPreview = createReportPreview(WebView);
  render(<ReportPreview html="<p>Farm A</p>" accessibilityLabel="Report" />);
  return WebView.mock.lastCall?.[0];
}

test('shows the HTML', () => {
  expect(renderPreview()?.source).toEqual({ html: '<p>Farm A</p>' });
});

test('disables scripts', () => {
  expect(renderPreview()?.javaScriptEnabled).toBe(false);
});

test('hands no URL to the system browser', () => {
  expect(renderPreview()?.originWhitelist).toEqual(['*']);
});

test.each([
  ['about:blank', true],
  ['https://example.com', false],
  ['file:///documents/solalvo.db', false],
])('loading %s is allowed: %s', (url, expected) => {
  const request = { url } as ShouldStartLoadRequest;

  expect(renderPreview()?.onShouldStartLoadWithRequest?.(request)).toBe(expected);
});
