import { GYPSUM_METHOD_IDS } from '../../../src/services/gypsum/gypsumRequest';
import { LIMING_METHOD_IDS } from '../../../src/services/liming/limingRequest';
import { formatDose, formatNeed, formatTotal } from '../../../src/services/text/formatAmounts';
import { formatCriterion } from '../../../src/services/text/formatCriterion';
import { formatExtent, formatGeometry } from '../../../src/services/text/formatGeometry';
import { formatMethodInfo, formatRequiredInputs } from '../../../src/services/text/formatMethod';
import { joinValueAndUnit } from '../../../src/services/text/formatSoilValue';
import { formatTargetFault } from '../../../src/services/text/formatTargetFault';
import { formatWarnings } from '../../../src/services/text/formatWarnings';
import { getLocale } from '../../../src/utils/i18n/locale';
import { buildGypsumRecommendation, buildLimingRecommendation } from '../../fixtures/history';
import { buildSample } from '../../fixtures/samples';

const en = getLocale('en');
const pt = getLocale('pt');

describe('amounts', () => {
  test.each([
    [2.4, '2.40 t/ha'],
    [0.005, '0.01 t/ha'],
    [0, '0 t/ha'],
  ])('a need of %d is %s', (needTha, expected) => {
    expect(joinValueAndUnit(formatNeed(needTha, en))).toBe(expected);
  });

  test.each([
    [64, 'g/pit', '64 g per pit'],
    [67.67, 'g/m', '67.7 g per metre'],
    [1236.83, 'g/plant', '1,237 g per plant'],
    [2, 't/ha', '2.00 t/ha'],
  ])('a dose of %d %s is %s', (dose, doseUnit, expected) => {
    expect(joinValueAndUnit(formatDose(dose, doseUnit, en))).toBe(expected);
  });

  test.each([
    [0.39, '390 g'],
    [455.03, '455 kg'],
    [999.6, '1 t'],
    [1246, '1.25 t'],
    [20_000, '20 t'],
  ])('a total of %d kg is %s', (totalKg, expected) => {
    expect(joinValueAndUnit(formatTotal(totalKg, en))).toBe(expected);
  });
});

describe('geometry', () => {
  const PIT = { mode: 'pit', lengthDm: 4, widthDm: 3.5, depthDm: 0.7 };

  test('is described in cm', () => {
    expect(formatGeometry(PIT, en)).toBe('40 × 35 × 7 cm pit');
  });

  test.each([
    [1, '1 cova'],
    [1_000_000, '1.000.000 covas'],
    [undefined, undefined],
  ])('a count of %s is %s', (pitCount, expected) => {
    expect(formatExtent({ ...PIT, pitCount }, pt)).toBe(expected);
  });
});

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

describe('a gypsum criterion', () => {
  const CRITERION = { measure: 'baseSaturationPct', comparison: 'below', limit: 35 };

  test('keeps the digits that put its value on the right side of the limit', () => {
    const measurement = { value: 34.96, isMet: true };

    expect(formatCriterion({ ...CRITERION, measurement }, en).measuredValue).toBe('34.96%');
  });

  test('says when it was not measured', () => {
    expect(formatCriterion(CRITERION, en)).toEqual({
      condition: 'V < 35%',
      verdict: 'Not measured',
      isMet: false,
    });
  });
});

describe('methods', () => {
  test.each([
    ['aluminium1999', 'Al, Ca, Mg, K, clay or P-rem'],
    ['caMgBalance', 'Ca, Mg, K, H+Al, two limestones'],
    ['teixeira2020', 'pH in water, Ca, Mg, H+Al, OM'],
  ])('%s requires %s', (methodId, expected) => {
    expect(formatRequiredInputs(methodId, en)).toBe(expected);
  });

  test('the information sheet prints the coefficients that are calculated with', () => {
    expect(formatMethodInfo('aluminium1999', pt).formulas[0]).toBe(
      'Y = 4,002 − 0,125901 × Prem + 0,001205 × Prem² − 0,00000362 × Prem³',
    );
  });

  test.each([...LIMING_METHOD_IDS, ...GYPSUM_METHOD_IDS])(
    'the information sheet of %s has no unfilled parameter',
    (methodId) => {
      const sheets = [en, pt].map((locale) => formatMethodInfo(methodId, locale));

      expect(JSON.stringify(sheets)).not.toMatch(/\{\{|undefined/);
    },
  );

  test('unreachable targets name the missing kind of limestone', () => {
    expect(formatTargetFault({ status: 'unreachable', reason: 'excessMg' }, en)).toEqual({
      title: 'Targets unreachable with these limestones',
      message: expect.stringContaining('calcitic'),
    });
  });
});
