import { defineFormula, Worksheet } from '../../../src/services/calculation/Worksheet';

const CEC = defineFormula('cecPh7', 'T = SB + HAl', 'cmolc/dm3');

test('records a step with the operands that it used', () => {
  const sheet = new Worksheet({ SB: 3, HAl: 5, Al: 1 });

  sheet.addStep(CEC);

  expect(sheet.steps).toEqual([{ ...CEC, operands: { SB: 3, HAl: 5 }, value: 8 }]);
});

test('records a repeated formula once', () => {
  const sheet = new Worksheet({ SB: 3, HAl: 5 });

  sheet.addSteps(CEC, CEC);

  expect(sheet.steps).toHaveLength(1);
});

test('throws on a missing operand instead of treating it as 0', () => {
  expect(() => new Worksheet({ SB: 3, HAl: undefined }).addStep(CEC)).toThrow('"HAl"');
});
