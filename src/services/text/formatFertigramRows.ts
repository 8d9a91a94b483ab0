import type { Locale } from '../../utils/i18n/locale';
import { classifyFertility, type Classification } from '../fertility/classifyFertility';
import { FERTILITY_ATTRIBUTES, type FertilityAttribute } from '../fertility/fertilityAttribute';
import type { Sample } from '../records/sample';
import type { SoilAnalysis, SoilAttribute } from '../soil/analysis';
import { formatFertilityClass } from './formatFertilityClass';
import { formatFertilityValue } from './formatFertilityValue';
import type { FormattedValue } from './formatSoilValue';

/** The text of one bar, for the screen and for the report. */
export interface FertigramRow {
  attribute: FertilityAttribute;
  classification: Classification;
  symbol: string;
  /** How pH or P was measured: "in water", "Mehlich-1". */
  method?: string;
  nameWithMethod: string;
  value?: FormattedValue;
  /** The name of the class, "no class" or "no data". */
  classLabel: string;
}

function formatLabMethod(
  attribute: FertilityAttribute | SoilAttribute,
  { pH, pHMethod, P, pExtractor }: SoilAnalysis,
  { t }: Locale,
): string | undefined {
  if (attribute === 'pH' && pH !== undefined && pHMethod) return t(`soil.pHMethod.${pHMethod}`);
  if (attribute === 'P' && P !== undefined && pExtractor) return t(`soil.pExtractor.${pExtractor}`);
  return undefined;
}

/** The name with the lab method, where there is one: `pH in water`, `Phosphorus (Mehlich-1)`. */
export function formatAttributeName(
  attribute: FertilityAttribute | SoilAttribute,
  analysis: SoilAnalysis,
  locale: Locale,
): string {
  const name = locale.t(`soil.name.${attribute}`);
  const method = formatLabMethod(attribute, analysis, locale);
  if (method === undefined) return name;
  return locale.t(`fertigram.nameWithMethod.${attribute === 'pH' ? 'pH' : 'P'}`, { name, method });
}

export function formatFertigramRows(
  { analysis, unitPrefs }: Pick<Sample, 'analysis' | 'unitPrefs'>,
  locale: Locale,
): FertigramRow[] {
  const fertility = classifyFertility(analysis);
  return FERTILITY_ATTRIBUTES.map((attribute) => {
    const classification = fertility[attribute];
    return {
      attribute,
      classification,
      symbol: locale.t(`soil.symbol.${attribute}`),
      method: formatLabMethod(attribute, analysis, locale),
      nameWithMethod: formatAttributeName(attribute, analysis, locale),
      value: formatFertilityValue(attribute, classification, unitPrefs, locale),
      classLabel: formatFertilityClass(classification, locale),
    };
  });
}
