import { calculateLimingNeed } from '../../../src/services/liming/calculateLimingNeed';
import { LIMING_METHOD_IDS } from '../../../src/services/liming/limingRequest';
import { buildLimingRequest } from '../../fixtures/limingRequests';

const calculateNeed = (methodId, overrides) =>
  calculateLimingNeed(buildLimingRequest(methodId, overrides));
const listNotes = ({ calcSteps }) => calcSteps.flatMap(({ note }) => note?.code ?? []);
const listWarnings = ({ warnings }) => warnings.map(({ code }) => code);

/** T is 8 and V is 40 %. */
const SIMPLE_ANALYSIS = { Ca: 2.2, Mg: 1, K: 0, HAl: 4.8 };
const calculateForV2 = (requiredV, overrides = {}) =>
  calculateNeed('baseSaturation', {
    analysis: SIMPLE_ANALYSIS,
    ...overrides,
    target: { requiredV, ...overrides.target },
  });

describe('need', () => {
  test.each([
    [100, 2.4],
    [80, 3],
  ])('raising V from 40 to 70 with T 8 and PRNT %d takes %d t/ha', (prnt, expected) => {
    expect(calculateForV2(70, { prnt }).needTha).toBeCloseTo(expected, 9);
  });

  test('is 0 when V is above the target', () => {
    expect(calculateForV2(30).needTha).toBe(0);
  });

  test('is 0 below 0.005 t/ha', () => {
    expect(calculateForV2(40.06).needTha).toBe(0);
  });

  test('is kept at exactly 0.005 t/ha', () => {
    expect(calculateForV2(40.0625).needTha).toBeCloseTo(0.005, 9);
  });

  test('refers to 20 cm for a method without a depth, whatever the request says', () => {
    expect(calculateNeed('baseSaturation', { layerDepthCm: 30 }).layerDepthCm).toBe(20);
  });

  test('of the 2013 method refers to 20 cm unless a depth is chosen', () => {
    expect(calculateNeed('incaper2013').layerDepthCm).toBe(20);
  });

  test('of the 2007 method is capped before PRNT applies', () => {
    const analysis = { Ca: 0.2, Mg: 0.1, K: 0, Al: 0.5, HAl: 2 };

    expect(calculateNeed('guarconi2007', { analysis, prnt: 50 }).needTha).toBeCloseTo(4.6, 9);
  });

  test('of the 1999 method uses a remaining P of 0 instead of clay', () => {
    const { calcSteps } = calculateNeed('aluminium1999', { analysis: { remainingP: 0 } });

    expect(calcSteps.find(({ symbol }) => symbol === 'Y').value).toBe(4.002);
  });

  test('of the 1989 method keeps a converted 35 % clay in the middle class', () => {
    const { calcSteps } = calculateNeed('aluminium1989', {
      analysis: { clayPct: 35.00000000000001 },
    });

    expect(calcSteps.find(({ symbol }) => symbol === 'Y').value).toBe(2);
  });
});

describe('inputs', () => {
  test('names missing soil values, then targets and PRNT', () => {
    const result = calculateNeed('aluminium1999', {
      analysis: { Al: undefined, clayPct: undefined },
      target: { maxAlSaturation: undefined },
      prnt: undefined,
    });

    expect(result.missingFields).toEqual(['Al', 'clayPct', 'maxAlSaturation', 'prnt']);
  });

  test('asks only for the targets that the method uses', () => {
    const target = { caMgSum: undefined, maxAlSaturation: undefined };

    expect(calculateNeed('baseSaturation', { target }).status).toBe('calculated');
  });

  test('accepts remaining P in place of clay', () => {
    const analysis = { clayPct: undefined, remainingP: 20 };

    expect(calculateNeed('guarconi2007', { analysis }).status).toBe('calculated');
  });

  test.each([
    ['measured in CaCl₂', { pHMethod: 'cacl2' }, true],
    ['absent', { pH: undefined }, false],
  ])('the 2020 method tells a pH that is %s', (_description, analysis, hasCacl2Ph) => {
    expect(calculateNeed('teixeira2020', { analysis })).toEqual({
      status: 'missingInputs',
      missingFields: ['pH'],
      hasCacl2Ph,
    });
  });

  test.each(LIMING_METHOD_IDS)('%s refuses a CEC of 0', (methodId) => {
    const analysis = { Ca: 0, Mg: 0, K: 0, HAl: 0 };

    expect(calculateNeed(methodId, { analysis })).toEqual({ status: 'invalidCec' });
  });

  test.each([
    ['prnt', { prnt: 0 }],
    ['prnt', { prnt: NaN }],
    ['requiredV', { target: { requiredV: 101 } }],
    ['layerDepthCm', { layerDepthCm: 0 }],
  ])('refuses %s out of range: %j', (field, overrides) => {
    expect(calculateNeed('incaper2013', overrides)).toEqual({
      status: 'invalidTargets',
      reason: 'outOfRange',
      field,
    });
  });
});

describe('branch notes', () => {
  test.each([
    [{}, ['aluminiumIsSmaller', 'deficitCovered', 'withinCec']],
    [{ Ca: 0.6, Mg: 0.2, HAl: 3.5 }, ['baseSaturationIsSmaller', 'deficitNotCovered', 'withinCec']],
    [{ Ca: 0.2, Mg: 0.1, HAl: 2 }, ['baseSaturationIsSmaller', 'deficitNotCovered', 'cappedAtCec']],
    [{ Ca: 6, Mg: 2, Al: 0, HAl: 1 }, ['needsAreEqual', 'deficitCovered', 'withinCec']],
  ])('the 2007 method on %j', (analysis, expected) => {
    expect(listNotes(calculateNeed('guarconi2007', { analysis }))).toEqual([
      'bufferFromClay',
      ...expected,
    ]);
  });

  test.each([
    [{}, ['smallestCoveringModel', 'withinAcidity']],
    [{ pH: 6.2 }, ['noCoveringModel', 'withinAcidity']],
    [{ pH: 6.2, HAl: 0.5 }, ['noCoveringModel', 'cappedAtAcidity']],
  ])('the 2020 method on %j', (analysis, expected) => {
    expect(listNotes(calculateNeed('teixeira2020', { analysis }))).toEqual(expected);
  });

  test.each([
    [10, 'surfaceApplication'],
    [30, 'incorporation'],
  ])('the 2013 method at %d cm', (layerDepthCm, expected) => {
    expect(listNotes(calculateNeed('incaper2013', { layerDepthCm }))).toEqual([expected]);
  });
});

describe('projected V', () => {
  test('is the target of base saturation, whatever the PRNT', () => {
    expect(calculateForV2(70, { prnt: 50 }).projectedV).toBeCloseTo(70, 9);
  });

  test('does not depend on the depth of the 2013 method', () => {
    expect(calculateNeed('incaper2013', { layerDepthCm: 30 }).projectedV).toBeCloseTo(60, 9);
  });

  test('stops at 100', () => {
    expect(calculateNeed('aluminium1989', { analysis: { HAl: 1 } }).projectedV).toBe(100);
  });
});

describe('warnings', () => {
  test('warns when projected V exceeds the crop’s maximum', () => {
    expect(calculateForV2(70.1).warnings).toEqual([
      { code: 'exceedsMaxV', projectedV: expect.closeTo(70.1), maxV: 70 },
    ]);
  });

  test('does not warn when projected V rounds to the maximum', () => {
    expect(calculateForV2(70.04).warnings).toEqual([]);
  });

  test('uses a maximum of 90 without a crop', () => {
    expect(calculateForV2(91, { target: { maxV: undefined } }).warnings).toMatchObject([
      { maxV: 90 },
    ]);
  });

  test('does not warn about a soil above the maximum that needs no lime', () => {
    expect(calculateForV2(30, { target: { maxV: 35 } }).warnings).toEqual([]);
  });

  test('says that the maximum could not be checked without T', () => {
    const result = calculateNeed('aluminium1989', { analysis: { HAl: undefined } });

    expect(listWarnings(result)).toEqual(['maxVNotChecked']);
  });

  test('warns when there is more lime than acidity', () => {
    const result = calculateNeed('aluminium1989', { analysis: { HAl: 1 } });

    expect(listWarnings(result)).toContain('exceedsAcidity');
  });

  test('compares the 20 cm need with the acidity, not that of a deeper layer', () => {
    const overrides = { layerDepthCm: 30, target: { requiredV: 100, maxV: 100 } };

    expect(calculateNeed('incaper2013', overrides).warnings).toEqual([]);
  });

  test.each([
    [80, []],
    [79, ['splitApplication']],
  ])('with a limit of 3 t/ha per application, PRNT %d gives %j', (prnt, expected) => {
    const result = calculateForV2(70, { prnt, target: { maxLimePerApplicationTha: 3 } });

    expect(listWarnings(result)).toEqual(expected);
  });
});
