import type { Locale } from '../../../utils/i18n/locale';
import type { FormattedCriterion } from '../../text/formatCriterion';
import { joinValueAndUnit } from '../../text/formatSoilValue';
import type { Figure, FormattedOutcome } from '../../text/formatOutcome';
import { html, type Html } from '../html';

function renderFigure({ label, value, shares }: Figure): Html {
  return html`<div class="figure">
    <p class="muted">${label}</p>
    <div>
      <p><strong>${value.text} </strong><span class="muted">${value.unit}</span></p>
      ${shares.map((share) => html`<p>${share.name}: <b>${joinValueAndUnit(share.value)}</b></p>`)}
    </div>
  </div>`;
}

function renderCriterion({ condition, measuredValue, verdict, isMet }: FormattedCriterion): Html {
  return html`<li class="${isMet ? 'met' : ''}">
    <b>${condition}</b> <span>${measuredValue ?? '–'}</span> <span>${verdict}</span>
  </li>`;
}

function renderCriteria(criteria: readonly FormattedCriterion[], { t }: Locale): Html {
  return html`<ul class="criteria">
    <li class="fine-print">
      <span>${t('report.document.criteria.condition')}</span>
      <span>${t('report.document.criteria.measuredValue')}</span>
      <span>${t('report.document.criteria.verdict')}</span>
    </li>
    ${criteria.map(renderCriterion)}
  </ul>`;
}

export function renderOutcome(
  { need, quantities, verdict, explanation, criteria }: FormattedOutcome,
  locale: Locale,
): Html {
  return html`<section class="outcome unbroken">
    <div class="figures">
      ${[need, ...quantities].map(renderFigure)}
      ${verdict && html`<p class="verdict">${verdict}</p>`}
    </div>
    ${explanation && html`<p class="explanation">${explanation}</p>`}
    ${criteria.length > 0 && renderCriteria(criteria, locale)}
  </section>`;
}

export function renderWarnings(warnings: readonly string[], { t }: Locale): Html[] {
  return warnings.map(
    (warning) =>
      html`<p class="warning unbroken"><b>${t('report.document.warning')}</b> ${warning}</p>`,
  );
}
