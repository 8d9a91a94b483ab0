import type { Formatters } from '../../utils/i18n/createFormatters';
import { parseDecimal } from '../../utils/parseDecimal';
import type { ParseResult } from '../../utils/parseResult';
import { removeFloatNoise, roundToSignificantDigits } from '../../utils/roundNumber';
import type { Entry, LayerEntries } from '../records/editorDraft';
import { SOIL_ATTRIBUTES, type SoilAnalysis, type SoilAttribute } from '../soil/analysis';
import { convertFromCanonical, convertToCanonical } from '../soil/convertUnit';
import { reachesThousands } from '../soil/measurementLimits';
import type { Unit, UnitPrefs } from '../soil/units';
import { CONVERTED_DIGIT_COUNT } from '../text/formatSoilValue';

export function getDisplayUnit(attribute: SoilAttribute, unitPrefs: UnitPrefs): Unit | undefined {
  return attribute === 'pH' ? undefined : unitPrefs[attribute];
}

/** Returns the entry that shows a canonical `value` in `unit`, at full precision. */
export function createEntry(
  attribute: SoilAttribute,
  value: number,
  unit: Unit | undefined,
  { formatInput }: Formatters,
): Entry {
  return {
    text: formatInput(convertFromCanonical(attribute, value, unit)),
    unit,
    savedValue: value,
  };
}

/** Parses an entry to its canonical value, without checking its range. */
export function parseEntry(attribute: SoilAttribute, entry: Entry | undefined): ParseResult {
  if (!entry) return { status: 'blank' };
  if (entry.savedValue !== undefined) return { status: 'valid', value: entry.savedValue };
  const result = parseDecimal(entry.text, {
    reachesThousands: reachesThousands(attribute, entry.unit),
  });
  if (result.status !== 'valid') return result;
  return {
    ...result,
    value: removeFloatNoise(convertToCanonical(attribute, result.value, entry.unit)),
  };
}

/** Returns the text as typed, or its conversion when another unit has been selected since. */
export function formatEntry(
  attribute: SoilAttribute,
  entry: Entry | undefined,
  displayUnit: Unit | undefined,
  { formatInput }: Formatters,
): string {
  if (!entry || entry.unit === displayUnit) return entry?.text ?? '';
  const result = parseEntry(attribute, entry);
  if (result.status !== 'valid') return entry.text;
  const displayValue = removeFloatNoise(convertFromCanonical(attribute, result.value, displayUnit));
  return formatInput(roundToSignificantDigits(displayValue, CONVERTED_DIGIT_COUNT));
}

/** Returns the canonical values of the entries that parse, in range or not. */
export function parseLayer(entries: LayerEntries): SoilAnalysis {
  const analysis: SoilAnalysis = {};
  for (const attribute of SOIL_ATTRIBUTES) {
    const result = parseEntry(attribute, entries[attribute]);
    if (result.status === 'valid') analysis[attribute] = result.value;
  }
  return analysis;
}
