import { convertUnit } from '../../../src/services/soil/convertUnit';

test.each([
  ['Ca', 2.5, 'cmolc/dm3', 25, 'mmolc/dm3'],
  ['Ca', 1, 'cmolc/dm3', 200.4, 'mg/dm3'],
  ['Mg', 1, 'cmolc/dm3', 121.6, 'mg/dm3'],
  ['Al', 1, 'cmolc/dm3', 89.9, 'mg/dm3'],
  ['K', 391, 'mg/dm3', 1, 'cmolc/dm3'],
  ['K', 2.2, 'mmolc/dm3', 86.02, 'mg/dm3'],
  ['clayPct', 650, 'g/kg', 65, '%'],
  ['organicMatter', 28, 'g/dm3', 2.8, 'dag/kg'],
])('%s: %d %s is %d %s', (attribute, value, fromUnit, expected, toUnit) => {
  expect(convertUnit({ attribute, value, fromUnit, toUnit })).toBeCloseTo(expected, 10);
});

test('refuses a unit that the attribute does not have', () => {
  const request = { attribute: 'HAl', value: 1, fromUnit: 'cmolc/dm3', toUnit: 'mg/dm3' };

  expect(() => convertUnit(request)).toThrow('Unit "mg/dm3" is not valid for attribute "HAl".');
});
