/** The bars of the fertigram, in display order. */
export const FERTILITY_ATTRIBUTES = [
  'pH',
  'P',
  'K',
  'Ca',
  'Mg',
  'Al',
  'HAl',
  'baseSaturationPct',
  'alSaturationPct',
  'organicMatter',
] as const;
export type FertilityAttribute = (typeof FERTILITY_ATTRIBUTES)[number];

/** V and m are calculated from other attributes. The lab measures the rest. */
export function isDerivedAttribute(attribute: string) {
  return attribute === 'baseSaturationPct' || attribute === 'alSaturationPct';
}
