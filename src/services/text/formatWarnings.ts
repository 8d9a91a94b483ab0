import type { Locale } from '../../utils/i18n/locale';
import { STANDARD_LAYER_DEPTH_CM } from '../calculation/standardLayer';
import { exceedsLimit } from '../calculation/thresholds';
import type { Warning } from '../calculation/warning';
import type { Calculation, LimingCalculation } from '../records/recommendation';
import { formatLayer } from './formatAmounts';

const ADVICE_KEYS: Partial<Record<Warning['code'], 'reviewTarget' | 'compareMethods'>> = {
  exceedsMaxV: 'reviewTarget',
  exceedsAcidity: 'reviewTarget',
  highGypsumNeed: 'compareMethods',
};

function formatWarning(warning: Warning, { t, formatFixed, formatNumber }: Locale): string {
  switch (warning.code) {
    case 'exceedsMaxV':
      return t('calculation.warning.exceedsMaxV', {
        projectedV: formatFixed(warning.projectedV, 1),
        maxV: formatNumber(warning.maxV),
      });
    case 'splitApplication':
      return t('calculation.warning.splitApplication', {
        limit: formatNumber(warning.maxPerApplicationTha),
      });
    case 'highGypsumNeed':
      return t('calculation.warning.highGypsumNeed', { limit: formatNumber(warning.limitTha) });
    case 'maxVNotChecked':
    case 'exceedsAcidity':
      return t(`calculation.warning.${warning.code}`);
  }
}

/** A depth beyond the need's layer can take the dose past a limit that the need respects. */
function formatDoseWarnings({ need, inputs, quantity }: LimingCalculation, locale: Locale) {
  const limitTha = inputs.request.target.maxLimePerApplicationTha;
  if (limitTha === undefined || quantity?.doseUnit !== 't/ha') return [];
  if (exceedsLimit(need.needTha, limitTha) || !exceedsLimit(quantity.dose, limitTha)) return [];
  return [locale.t('calculation.warning.splitDose', { limit: locale.formatNumber(limitTha) })];
}

function formatDepthWarnings({ inputs: { sample } }: LimingCalculation, locale: Locale) {
  if (sample.depthCm === STANDARD_LAYER_DEPTH_CM) return [];
  return [
    locale.t('calculation.warning.sampleDepth', { layer: formatLayer(sample.depthCm, locale) }),
  ];
}

/**
 * Returns the need's warnings, and for liming those about the dose and the sample's depth.
 * `isEditable` appends advice to the technician, which a saved recommendation must not carry.
 */
export function formatWarnings(
  calculation: Calculation,
  locale: Locale,
  { isEditable = false } = {},
): string[] {
  const messages = calculation.need.warnings.map((warning) => {
    const message = formatWarning(warning, locale);
    const adviceKey = ADVICE_KEYS[warning.code];
    return isEditable && adviceKey
      ? `${message} ${locale.t(`calculation.advice.${adviceKey}`)}`
      : message;
  });
  if (calculation.kind === 'gypsum') return messages;
  return [
    ...messages,
    ...formatDoseWarnings(calculation, locale),
    ...formatDepthWarnings(calculation, locale),
  ];
}
