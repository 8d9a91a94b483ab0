import { getLimingStatus } from '../../../src/services/records/getLimingStatus';
import { buildLimingRecommendation } from '../../fixtures/history';
import { ACID_ANALYSIS, buildSample } from '../../fixtures/samples';

const buildAnalysis = (baseSaturationPct) => ({
  Ca: baseSaturationPct / 10,
  Mg: 0,
  K: 0,
  HAl: 10 - baseSaturationPct / 10,
});

test.each([
  [59.9, true],
  [59.96, false],
  [60, false],
])('without a recommendation, V %d gives isNeeded %s', (baseSaturationPct, isNeeded) => {
  expect(getLimingStatus(buildAnalysis(baseSaturationPct), undefined)).toMatchObject({
    basis: 'baseSaturation',
    isNeeded,
  });
});

test('a recommendation with a need wins over a high V', () => {
  const recommendation = buildLimingRecommendation(buildSample());
  expect(getLimingStatus(buildAnalysis(70), recommendation).isNeeded).toBe(true);
});

test('a recommendation without a need wins over a low V', () => {
  const recommendation = buildLimingRecommendation(buildSample({ analysis: buildAnalysis(70) }));
  expect(getLimingStatus(ACID_ANALYSIS, recommendation).isNeeded).toBe(false);
});

test('without V, the status names the missing inputs', () => {
  expect(getLimingStatus({ Ca: 1, Mg: 1, K: 30 }, undefined)).toEqual({
    basis: 'none',
    missingFields: ['HAl'],
  });
});
