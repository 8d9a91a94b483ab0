import { calculateGypsumNeed } from '../../../src/services/gypsum/calculateGypsumNeed';
import { calculateLimingNeed } from '../../../src/services/liming/calculateLimingNeed';
import { calculateQuantity } from '../../../src/services/quantity/calculateQuantity';
import { calculateSoilIndices } from '../../../src/services/soil/calculateSoilIndices';
import vectors from '../../fixtures/calculationVectors.json';

const FUNCTIONS = {
  calculateLimingNeed,
  calculateGypsumNeed,
  calculateQuantity,
  calculateSoilIndices,
};

const ORIGIN_TITLES = {
  published: 'published: a result printed by its source',
  computed: 'computed from the formulas: covers a branch, but validates no coefficient',
  specified: 'specified: a status that the product defines',
};

/** Replaces each number with a matcher that accepts a difference below `tolerance`. */
function allowTolerance(expected, tolerance) {
  if (typeof expected === 'number') return expect.closeTo(expected, -Math.log10(2 * tolerance));
  if (Array.isArray(expected)) return expected.map((item) => allowTolerance(item, tolerance));
  if (typeof expected !== 'object') return expected;
  return Object.fromEntries(
    Object.entries(expected).map(([key, value]) => [key, allowTolerance(value, tolerance)]),
  );
}

describe.each(Object.entries(ORIGIN_TITLES).map(([origin, title]) => ({ origin, title })))(
  '$title',
  ({ origin }) => {
    const cases = vectors
      .filter((vector) => vector.origin === origin)
      .map((vector) => ({ ...vector, subject: vector.request.methodId ?? vector.function }));

    test.each(cases)('$subject: $name', (vector) => {
      const result = FUNCTIONS[vector.function](vector.request);

      expect(result).toMatchObject(allowTolerance(vector.expected, vector.tolerance));
    });
  },
);
