import { LANGUAGE_TAGS } from '../../../utils/i18n/language';
import type { Locale } from '../../../utils/i18n/locale';
import type { Recommendation } from '../../records/recommendation';
import { formatWarnings } from '../../text/formatWarnings';
import { formatOutcome } from '../../text/formatOutcome';
import { formatParameters } from '../../text/formatParameters';
import { html } from '../html';
import type { ReportDetails } from '../reportDetails';
import { PAGE_STYLES } from './pageStyles';
import { renderAnalysis } from './renderAnalysis';
import { renderCalculation } from './renderCalculation';
import { renderFacts, renderTypedText } from './renderFacts';
import { renderHeader, renderIdentification } from './renderHeader';
import { renderOutcome, renderWarnings } from './renderOutcome';
import { renderSignature } from './renderSignature';
import { renderSources } from './renderSources';
import { SCREEN_STYLES } from './screenStyles';

interface ReportContent {
  recommendation: Recommendation;
  details: ReportDetails;
  signatureDataUri?: string;
  createdAt: string;
}

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** Returns one self-contained document, which is both printed to PDF and shown as the preview. */
export function renderReportHtml(
  { recommendation, details, signatureDataUri, createdAt }: ReportContent,
  locale: Locale,
): string {
  const { t, language, formatTimestamp } = locale;
  const outcome = formatOutcome(recommendation, locale);
  const warnings = formatWarnings(recommendation, locale);
  const calculationDate = formatTimestamp(recommendation.createdAt);

  // The sources share the signature's unbroken block, so it never stands alone on a page.
  return html`<!doctype html>
    <html lang="${LANGUAGE_TAGS[language]}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${outcome.title} · ${details.sampleLabel}</title>
        ${PAGE_STYLES} ${SCREEN_STYLES}
      </head>
      <body>
        ${renderHeader(outcome.title, createdAt, locale)}
        <main>
          <div class="findings">
            ${renderIdentification(details, recommendation, locale)}
            ${renderOutcome(outcome, locale)} ${renderWarnings(warnings, locale)}
            <section class="parameters unbroken">
              ${renderFacts(formatParameters(recommendation, locale))}
            </section>
            ${renderAnalysis(recommendation, locale)} ${renderCalculation(recommendation, locale)}
          </div>
          <div class="unbroken">
            ${renderSources(recommendation, locale)}
            ${renderSignature(details, signatureDataUri, locale)}
            <footer class="fine-print">
              <p>${t('report.document.calculatedOn', { date: calculationDate })}</p>
              <p>${renderTypedText(`${details.sampleLabel} · ${details.customerName}`)}</p>
            </footer>
          </div>
        </main>
      </body>
    </html>`.toString();
}
