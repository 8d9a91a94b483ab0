import { calculateGypsumNeed } from '../../../src/services/gypsum/calculateGypsumNeed';
import { ACID_ANALYSIS } from '../../fixtures/samples';

const calculateNeed = (methodId, subsoil, analysis = ACID_ANALYSIS) =>
  calculateGypsumNeed({ methodId, analysis, subsoil, cropCycle: 'annual' });

describe('criteria at their limits', () => {
  test.each([
    ['alvarez1999', { Ca: 0.4, Mg: 1, K: 0, Al: 0 }, 'indicated'],
    ['alvarez1999', { Ca: 0.41, Mg: 1, K: 0, Al: 0 }, 'notIndicated'],
    ['alvarez1999', { Ca: 3, Mg: 1, K: 0, Al: 0.5 }, 'notIndicated'],
    ['alvarez1999', { Ca: 3, Mg: 1, K: 0, Al: 0.51 }, 'indicated'],
    ['alvarez1999', { Ca: 0.6, Mg: 0.1, K: 0, Al: 0.3 }, 'notIndicated'],
    ['alvarez1999', { Ca: 0.6, Mg: 0.1, K: 0, Al: 0.31 }, 'indicated'],
    ['sousaLobato2004', { Ca: 0.5, Mg: 1, K: 0, Al: 0 }, 'notIndicated'],
    ['sousaLobato2004', { Ca: 0.49, Mg: 1, K: 0, Al: 0 }, 'indicated'],
    ['sousaLobato2004', { Ca: 0.7, Mg: 0.1, K: 0, Al: 0.2 }, 'notIndicated'],
    ['sousaLobato2004', { Ca: 0.7, Mg: 0.1, K: 0, Al: 0.21 }, 'indicated'],
    ['vitti2008', { Ca: 0.6, Mg: 0.1, K: 0, HAl: 1.3 }, 'notIndicated'],
    ['vitti2008', { Ca: 0.6, Mg: 0.1, K: 0, HAl: 1.31 }, 'indicated'],
    ['caires2018', { Ca: 0.54, Mg: 0.16, K: 0, Al: 0.3 }, 'notIndicated'],
    ['caires2018', { Ca: 0.54, Mg: 0.16, K: 0, Al: 0.31 }, 'indicated'],
  ])('%s on %j is %s', (methodId, subsoil, indication) => {
    expect(calculateNeed(methodId, subsoil).indication).toBe(indication);
  });

  test('reports the measured value of each criterion', () => {
    expect(
      calculateNeed('sousaLobato2004', { Ca: 1, Mg: 0.5, K: 0, Al: 0.5 }).criteria,
    ).toMatchObject([
      { measure: 'Ca', measurement: { value: 1, isMet: false } },
      { measure: 'alSaturationPct', measurement: { value: 25, isMet: true } },
    ]);
  });
});

describe('an incomplete subsoil', () => {
  test('is enough when one criterion already holds', () => {
    expect(calculateNeed('alvarez1999', { Ca: 0.3 }).indication).toBe('indicated');
  });

  test('blocks a method that cannot rule gypsum out', () => {
    expect(calculateNeed('alvarez1999', { Ca: 2, Al: 0.1 })).toEqual({
      status: 'missingInputs',
      missingFields: ['Mg', 'K'],
      layer: 'subsoil',
    });
  });

  test('is never completed with the topsoil’s chemistry', () => {
    expect(calculateNeed('vitti2008', { Ca: 0.3 }).missingFields).toEqual(['Mg', 'K', 'HAl']);
  });

  test('takes clay from the topsoil', () => {
    expect(calculateNeed('sousaLobato2004', { Ca: 0.3 }).needTha).toBeCloseTo(2.75, 9);
  });

  test('uses its own clay when it has one', () => {
    expect(calculateNeed('sousaLobato2004', { Ca: 0.3, clayPct: 60 }).needTha).toBeCloseTo(3, 9);
  });

  test('needs clay when gypsum is indicated', () => {
    expect(calculateNeed('alvarez1999', { Ca: 0.3 }, {}).missingFields).toEqual(['clayPct']);
  });

  test('needs no clay when gypsum is not indicated', () => {
    expect(calculateNeed('alvarez1999', { Ca: 2, Mg: 1, K: 0, Al: 0 }, {}).needTha).toBe(0);
  });
});

describe('without subsoil values', () => {
  test('an empty subsoil is not assessed', () => {
    expect(calculateNeed('vitti2008', {}).indication).toBe('notAssessed');
  });

  test('the criteria are listed without topsoil measurements', () => {
    expect(calculateNeed('vitti2008').criteria).toEqual([
      { measure: 'baseSaturationPct', comparison: 'below', limit: 35 },
    ]);
  });

  test('a missing field belongs to the topsoil', () => {
    expect(calculateNeed('alvarez1999', undefined, {}).layer).toBe('topsoil');
  });

  test.each([0, 0.002, 0.1])('the 1999 need at %d %% clay is 0', (clayPct) => {
    expect(calculateNeed('alvarez1999', undefined, { clayPct }).needTha).toBe(0);
  });
});

describe('a CEC of 0', () => {
  const EMPTY_SUBSOIL = { Ca: 0, Mg: 0, K: 0, Al: 0, HAl: 0 };

  test.each(['vitti2008', 'caires2018'])('is invalid for %s', (methodId) => {
    expect(calculateNeed(methodId, EMPTY_SUBSOIL)).toEqual({ status: 'invalidCec' });
  });

  test('leaves m absent, so Ca alone decides', () => {
    const { criteria } = calculateNeed('sousaLobato2004', EMPTY_SUBSOIL);

    expect(criteria.map(({ measurement }) => measurement?.isMet)).toEqual([true, undefined]);
  });
});

test.each([
  [3.125, []],
  [3.13, [{ code: 'highGypsumNeed', limitTha: 12 }]],
])('the 2018 method warns only above 12 t/ha: Al %d', (Al, expected) => {
  expect(calculateNeed('caires2018', { Ca: 0, Mg: 0, K: 0, Al }).warnings).toEqual(expected);
});
