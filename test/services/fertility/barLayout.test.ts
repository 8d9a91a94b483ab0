import { getBarLength } from '../../../src/services/fertility/barLayout';
import { classifyFertility } from '../../../src/services/fertility/classifyFertility';

const measureBar = (attribute, analysis) => getBarLength(classifyFertility(analysis)[attribute]);

test('a value on a class limit fills its band', () => {
  expect(measureBar('Mg', { Mg: 0.9 })).toBeCloseTo(0.6);
});

test('a value in the middle of a class fills half of its band', () => {
  expect(measureBar('Ca', { Ca: 1.8 })).toBeCloseTo(0.5);
});

test('zero has a visible bar', () => {
  expect(measureBar('Al', { Al: 0 })).toBeGreaterThan(0.02);
});

test('the pH track starts at 3', () => {
  expect(measureBar('pH', { pH: 3.75, pHMethod: 'water' })).toBeCloseTo(0.1);
});

test('the pH track ends at 9', () => {
  expect(measureBar('pH', { pH: 8, pHMethod: 'water' })).toBeCloseTo(0.9);
});

test('the last band of a saturation ends at 100 %', () => {
  expect(measureBar('baseSaturationPct', { Ca: 9, Mg: 0, K: 0, HAl: 1 })).toBeCloseTo(0.9);
});

test('an open last class is as wide as the class before it', () => {
  expect(measureBar('K', { K: 145 })).toBeCloseTo(0.9);
});

test('a value beyond the track fills it without overflowing', () => {
  expect(measureBar('K', { K: 4000 })).toBe(1);
});
