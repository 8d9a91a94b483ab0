import type { Locale } from '../../utils/i18n/locale';
import type { ClassTable } from '../fertility/classTables';
import type { UnitPrefs } from '../soil/units';
import { formatMeasurement, joinValueAndUnit } from './formatSoilValue';

/** Names the table behind a class, its row in the sample's units, and its source. */
export function formatClassTable(table: ClassTable, unitPrefs: UnitPrefs, locale: Locale): string {
  const { t } = locale;
  const source = t(`fertigram.source.${table.source}`);
  if (table.scale === 'resinP') return t('fertigram.table.resin', { source });
  if (!table.basis) return t('fertigram.table.general', { source });
  const { attribute, above, upTo } = table.basis;
  const start = formatMeasurement(attribute, above, unitPrefs, locale).text;
  const end = joinValueAndUnit(formatMeasurement(attribute, upTo, unitPrefs, locale));
  return t(`fertigram.table.${attribute}`, { range: `${start}–${end}`, source });
}
