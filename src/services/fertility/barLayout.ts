import type { ClassifiedValue } from './classifyFertility';
import { CLASS_INDICES } from './classTables';

/** Zero is a value, so its bar stays visible. */
const MIN_BAR_LENGTH = 0.05;

/** Where one class's band ends and the next starts, as fractions of the track. */
export const BAND_BOUNDARIES = CLASS_INDICES.slice(1).map((index) => index / CLASS_INDICES.length);

/** Returns the fraction of the track that the bar fills. Every class has a band of equal width. */
export function getBarLength({ value, classIndex, table }: ClassifiedValue): number {
  const { limits, axisStart = 0, axisEnd = limits[3] + (limits[3] - limits[2]) } = table;
  const bandStart = ([axisStart, ...limits] as const)[classIndex];
  const bandEnd = ([...limits, axisEnd] as const)[classIndex];
  const bandFraction = Math.min(1, (value - bandStart) / (bandEnd - bandStart));
  return Math.max(MIN_BAR_LENGTH, (classIndex + bandFraction) / CLASS_INDICES.length);
}
