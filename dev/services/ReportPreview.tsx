import type { ReportPreviewProps } from '../../src/services/platform/views';
import { throwIfFaultActive } from './simulateFaults';

export function ReportPreview({ html, accessibilityLabel }: ReportPreviewProps) {
  throwIfFaultActive('renderError');
  return <iframe className="report-preview" title={accessibilityLabel} sandbox="" srcDoc={html} />;
}
