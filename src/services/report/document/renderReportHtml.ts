import { LANGUAGE_TAGS } from '../../../utils/i18n/language';
import type { Locale } from '../../../utils/i18n/locale';
import { getAllSteps } from '../../records/getAllSteps';
import type { Recommendation } from '../../records/recommendation';
import { formatWarnings } from '../../text/formatWarnings';
import { formatOutcome } from '../../text/formatOutcome';
import { formatParameters } from '../../text/formatParameters';
import { html, type Html } from '../html';
import type { ReportDetails } from '../reportDetails';
import { PAGE_STYLES } from './pageStyles';
import { PRINT_STYLES } from './printStyles';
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

/** With more steps, the report can overflow one A4 page on iOS, so it is laid out on two. */
const MAX_SINGLE_PAGE_STEP_COUNT = 9;

function renderClosing(
  { recommendation, details, signatureDataUri }: ReportContent,
  locale: Locale,
): Html {
  const date = locale.formatTimestamp(recommendation.createdAt);
  return html`<div class="closing unbroken">
    ${renderSources(recommendation, locale)} ${renderSignature(details, signatureDataUri, locale)}
    <footer class="fine-print">
      <p>${locale.t('report.document.calculatedOn', { date })}</p>
      <p>${renderTypedText(`${details.sampleLabel} · ${details.customerName}`)}</p>
    </footer>
  </div>`;
}

/** Returns one self-contained document, which is both printed to PDF and shown as the preview. */
export function renderReportHtml(content: ReportContent, locale: Locale): string {
  const { recommendation, details, createdAt } = content;
  const { t, language } = locale;
  const outcome = formatOutcome(recommendation, locale);
  const warnings = formatWarnings(recommendation, locale);
  const header = renderHeader(outcome.title, createdAt, locale);
  const hasTwoPages = getAllSteps(recommendation).length > MAX_SINGLE_PAGE_STEP_COUNT;

  // Long names or many warnings can overflow a single page too. The calculation then moves to the
  // second page with the signature, since they share an unbroken block.
  return html`<!doctype html>
    <html lang="${LANGUAGE_TAGS[language]}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${outcome.title} · ${details.sampleLabel}</title>
        ${PAGE_STYLES} ${PRINT_STYLES} ${SCREEN_STYLES}
      </head>
      <body class="${hasTwoPages && 'two-pages'}">
        ${header}
        <main>
          <div class="findings">
            ${renderIdentification(details, recommendation, locale)}
            ${renderOutcome(outcome, locale)} ${renderWarnings(warnings, locale)}
            <section class="parameters unbroken">
              ${renderFacts(formatParameters(recommendation, locale))}
            </section>
            ${renderAnalysis(recommendation, locale)}
          </div>
          ${hasTwoPages && html`<footer class="fine-print print-only">${t('report.document.continued')}</footer>`}
          <div class="calculation unbroken">
            ${hasTwoPages && html`<div class="print-only">${header}</div>`}
            ${renderCalculation(recommendation, locale)} ${renderClosing(content, locale)}
          </div>
        </main>
      </body>
    </html>`.toString();
}
