import type { Locale } from '../../../utils/i18n/locale';
import { getAllSteps } from '../../records/getAllSteps';
import type { Recommendation } from '../../records/recommendation';
import { formatMethodInfo } from '../../text/formatMethod';
import { joinValueAndUnit } from '../../text/formatSoilValue';
import { formatSteps, type FormattedStep } from '../../text/formatSteps';
import { html, type Html } from '../html';
import { renderExpression } from './renderExpression';

function renderStep({ name, formula, substitution, result, note }: FormattedStep): Html {
  return html`<div class="step">
    <p class="step-name">${name}</p>
    <p class="step-formula muted">${renderExpression(formula)}</p>
    <p class="step-substitution">
      ${substitution !== result.text && renderExpression(substitution)}
    </p>
    <p class="step-result"><b>${joinValueAndUnit(result)}</b></p>
    ${note && html`<p class="step-note">${note}</p>`}
  </div>`;
}

/** The steps are in canonical units, which can differ from those of the printed analysis. */
function formatUnitNotes(recommendation: Recommendation, { t }: Locale): string {
  const soilUnits = t('report.document.units.soil');
  if (recommendation.kind === 'gypsum') {
    const isEstimate = recommendation.need.indication === 'notAssessed';
    return `${t(`report.document.layer.${isEstimate ? 'topsoil' : 'subsoil'}`)} ${soilUnits}`;
  }
  const mode = recommendation.quantity?.geometry.mode;
  if (!mode) return soilUnits;
  return `${soilUnits} ${t(`report.document.units.${mode}`)}`;
}

export function renderCalculation(recommendation: Recommendation, locale: Locale): Html {
  const { summary } = formatMethodInfo(recommendation.inputs.request.methodId, locale);
  const steps = formatSteps(getAllSteps(recommendation), locale);
  return html`<section>
    <h2>${locale.t('report.document.calculation')}</h2>
    <p class="fine-print introduction">${summary} ${formatUnitNotes(recommendation, locale)}</p>
    ${steps.map(renderStep)}
  </section>`;
}
