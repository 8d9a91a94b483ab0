import { parseLayer } from '../../../src/services/sampleForm/entry';
import { calculateSoilIndices } from '../../../src/services/soil/calculateSoilIndices';
import { LAB_SAMPLES } from '../../fixtures/labSamples';
import { typeForm } from '../../fixtures/typeForm';

test.each(LAB_SAMPLES)("$id, typed as printed, gives the lab's T, V and m", (sample) => {
  const { texts, units, labIndices } = sample;
  const labCec = labIndices.cecPh7 / (units.Ca === 'mmolc/dm3' ? 10 : 1);

  const indices = calculateSoilIndices(parseLayer(typeForm({ topsoil: texts, units }).topsoil));

  expect(Math.abs(indices.cecPh7 - labCec)).toBeLessThan(0.05);
  expect(Math.abs(indices.baseSaturationPct - labIndices.baseSaturationPct)).toBeLessThan(0.6);
  expect(Math.abs(indices.alSaturationPct - labIndices.alSaturationPct)).toBeLessThan(0.8);
});

test('gives no index without K', () => {
  expect(calculateSoilIndices({ Ca: 2, Mg: 1, Al: 0.5, HAl: 4 })).toEqual({});
});

test('gives neither T nor V without H+Al', () => {
  expect(calculateSoilIndices({ Ca: 2, Mg: 1, K: 0, Al: 1 })).toEqual({
    sumOfBases: 3,
    effectiveCec: 4,
    alSaturationPct: 25,
  });
});

test('gives no saturation of a CEC of 0', () => {
  expect(calculateSoilIndices({ Ca: 0, Mg: 0, K: 0, Al: 0, HAl: 0 })).toEqual({
    sumOfBases: 0,
    cecPh7: 0,
    effectiveCec: 0,
  });
});
