import type { Locale } from '../../utils/i18n/locale';
import { roundToDecimals } from '../../utils/roundNumber';
import { meetsCriterion } from '../gypsum/assessCriterion';
import type { AssessedCriterion } from '../gypsum/criterion';
import { joinValueAndUnit } from './formatSoilValue';

export interface FormattedCriterion {
  /** `Ca ≤ 0.4 cmolc/dm³` */
  condition: string;
  /** `0.40 cmolc/dm³`. Absent when the subsoil analysis does not give the value. */
  measuredValue?: string;
  /** `Indicates gypsum`, `Does not indicate` or `Not measured` */
  verdict: string;
  isMet: boolean;
}

const COMPARISON_SIGNS = { below: '<', atMost: '≤', above: '>' };
const MAX_DECIMAL_COUNT = 9;

export function formatCriterion(criterion: AssessedCriterion, locale: Locale): FormattedCriterion {
  const { t, formatFixed, formatNumber } = locale;
  const { measure, comparison, limit, measurement } = criterion;
  const isCation = measure === 'Ca' || measure === 'Al';
  const unit = t(`calculation.unit.${isCation ? 'cmolc/dm3' : '%'}`);
  const symbol = t(`calculation.criterion.${measure}`);
  const limitText = joinValueAndUnit({ text: formatNumber(limit), unit });
  const condition = `${symbol} ${COMPARISON_SIGNS[comparison]} ${limitText}`;
  if (!measurement) {
    return { condition, verdict: t('calculation.criterion.notMeasured'), isMet: false };
  }

  // A V of 34.96 % meets "V < 35 %", so it must not be printed as 35.0.
  const { value, isMet } = measurement;
  let decimalCount = isCation ? 2 : 1;
  while (
    decimalCount < MAX_DECIMAL_COUNT &&
    meetsCriterion(roundToDecimals(value, decimalCount), criterion) !== isMet
  ) {
    decimalCount += 1;
  }
  return {
    condition,
    measuredValue: joinValueAndUnit({ text: formatFixed(value, decimalCount), unit }),
    verdict: t(`calculation.criterion.${isMet ? 'met' : 'notMet'}`),
    isMet,
  };
}
