import type { Locale } from '../../utils/i18n/locale';
import type { Classification } from '../fertility/classifyFertility';
import type { ClassIndex, Scale } from '../fertility/classTables';

export function formatClassName(scale: Scale, classIndex: ClassIndex, { t }: Locale): string {
  return t(`fertigram.className.${scale}.class${classIndex}`);
}

/** Returns the name of the class, "no class" or "no data". */
export function formatFertilityClass(classification: Classification, locale: Locale): string {
  return classification.status === 'classified'
    ? formatClassName(classification.table.scale, classification.classIndex, locale)
    : locale.t(`fertigram.${classification.status}`);
}
