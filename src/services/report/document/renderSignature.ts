import type { Locale } from '../../../utils/i18n/locale';
import { html, type Html } from '../html';
import type { ReportDetails } from '../reportDetails';
import { renderTypedText } from './renderFacts';

/** Without an image, the space above the line stays blank for a pen. */
export function renderSignature(
  { technicianName, technicianReg }: ReportDetails,
  signatureDataUri: string | undefined,
  { t }: Locale,
): Html {
  const image =
    signatureDataUri &&
    html`<img src="${signatureDataUri}" alt="${t('report.signature.label')}" />`;
  return html`<section class="signature">
    <div class="signature-line">${image}</div>
    <p><b>${renderTypedText(technicianName)}</b></p>
    <p class="muted">
      ${t('settings.technician.title')}
      ${technicianReg && html`· ${renderTypedText(technicianReg)}`}
    </p>
  </section>`;
}
