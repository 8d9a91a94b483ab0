import { calculateQuantity } from '../../../src/services/quantity/calculateQuantity';

const PIT = { mode: 'pit', lengthDm: 4, widthDm: 4, depthDm: 4 };
const FURROW = { widthDm: 4, depthDm: 3, furrowLengthM: 500 };

const calculateDose = (geometry, overrides) =>
  calculateQuantity({ needTha: 2, layerDepthCm: 20, geometry, ...overrides });

test.each([
  [{ ...PIT, pitCount: 500 }, 64, 'g/pit', 32],
  [{ ...FURROW, mode: 'furrowRect' }, 120, 'g/m', 60],
  [{ ...FURROW, mode: 'furrowTri' }, 60, 'g/m', 30],
  [{ mode: 'plant', crownAreaDm2: 300, depthDm: 0.5, plantCount: 100 }, 150, 'g/plant', 15],
  [{ mode: 'area', depthCm: 20, coveragePct: 100, areaHa: 10 }, 2, 't/ha', 20_000],
])('2 t/ha in %j is %d %s and %d kg', (geometry, dose, doseUnit, totalProductKg) => {
  expect(calculateDose(geometry)).toMatchObject({ dose, doseUnit, totalProductKg });
});

test('has no total without a count', () => {
  expect(calculateDose(PIT)).not.toHaveProperty('totalProductKg');
});

test('splits the dose and the total between the limestones of a mix', () => {
  const result = calculateDose({ ...PIT, pitCount: 500 }, { limestoneDosesTha: [1.5, 0.5] });

  expect(result.limestoneShares).toEqual([
    { dose: 48, totalProductKg: 24 },
    { dose: 16, totalProductKg: 8 },
  ]);
});

test('has no shares for a mix whose need is 0', () => {
  const result = calculateDose(PIT, { needTha: 0, limestoneDosesTha: [0, 0] });

  expect(result).not.toHaveProperty('limestoneShares');
});
