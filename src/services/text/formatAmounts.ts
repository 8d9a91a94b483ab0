import type { Locale } from '../../utils/i18n/locale';
import { roundToDecimals } from '../../utils/roundNumber';
import type { DoseUnit } from '../calculation/calcStep';
import type { FormattedValue } from './formatSoilValue';

export const NEED_DECIMAL_COUNT = 2;

export function getDoseDecimalCount(doseGrams: number): number {
  return doseGrams < 100 ? 1 : 0;
}

/** `2.40 t/ha`, or `0 t/ha`. */
export function formatNeed(needTha: number, { t, formatFixed }: Locale): FormattedValue {
  return {
    text: formatFixed(needTha, needTha === 0 ? 0 : NEED_DECIMAL_COUNT),
    unit: t('calculation.unit.t/ha'),
  };
}

/** `130 g per pit`, `67.7 g per metre` or `1.25 t/ha`. */
export function formatDose(dose: number, doseUnit: DoseUnit, locale: Locale): FormattedValue {
  if (doseUnit === 't/ha') return formatNeed(dose, locale);
  return {
    text: locale.formatNumber(dose, getDoseDecimalCount(dose)),
    unit: locale.t(`calculation.unit.${doseUnit}`),
  };
}

/** `455 kg` or `20 t`. Less than 1 kg is given in g, since whole kg would misstate it. */
export function formatTotal(totalKg: number, { t, formatNumber }: Locale): FormattedValue {
  if (roundToDecimals(totalKg, 0) >= 1000) {
    return { text: formatNumber(totalKg / 1000, 2), unit: t('calculation.unit.t') };
  }
  if (totalKg > 0 && roundToDecimals(totalKg, 3) < 1) {
    return { text: formatNumber(totalKg * 1000, 0), unit: t('calculation.unit.g') };
  }
  return { text: formatNumber(totalKg, 0), unit: t('calculation.unit.kg') };
}

/** `0–20 cm` */
export function formatLayer(depthCm: number, { t, formatNumber }: Locale): string {
  return t('soil.layer', { depth: formatNumber(depthCm) });
}
