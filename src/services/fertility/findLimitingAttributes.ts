import type { Fertility } from './classifyFertility';
import { FERTILITY_ATTRIBUTES, type FertilityAttribute } from './fertilityAttribute';
import type { Rating } from './rating';

/** Each list is in display order: values of one rating are not comparable between attributes. */
export function findLimitingAttributes(
  fertility: Fertility,
): Record<'critical' | 'poor', FertilityAttribute[]> {
  const findByRating = (rating: Rating) =>
    FERTILITY_ATTRIBUTES.filter((attribute) => {
      const classification = fertility[attribute];
      return classification.status === 'classified' && classification.rating === rating;
    });
  return { critical: findByRating('critical'), poor: findByRating('poor') };
}

export function countClassifiedAttributes(fertility: Fertility): number {
  return Object.values(fertility).filter(({ status }) => status === 'classified').length;
}

export function countLimitingAttributes(fertility: Fertility): number {
  const { critical, poor } = findLimitingAttributes(fertility);
  return critical.length + poor.length;
}
