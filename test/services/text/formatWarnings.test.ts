import { formatWarnings } from '../../../src/services/text/formatWarnings';
import { getLocale } from '../../../src/utils/i18n/locale';
import { buildGypsumRecommendation, buildLimingRecommendation } from '../../fixtures/history';
import { buildSample } from '../../fixtures/samples';

const en = getLocale('en');

describe('the notice about a sample that is not 0–20 cm', () => {
  test('is added to a liming need', () => {
    expect(formatWarnings(buildLimingRecommendation(buildSample({ depthCm: 10 })), en)).toEqual([
      'This sample is from 0–10 cm, but the method assumes a 0–20 cm analysis.',
    ]);
  });

  test('is absent at 20 cm', () => {
    expect(formatWarnings(buildLimingRecommendation(buildSample({ depthCm: 20 })), en)).toEqual([]);
  });

  test('does not apply to gypsum', () => {
    expect(formatWarnings(buildGypsumRecommendation(buildSample({ depthCm: 10 })), en)).toEqual([]);
  });
});
