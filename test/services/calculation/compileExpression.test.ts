import { compileExpression } from '../../../src/services/calculation/compileExpression';

test.each([
  ['2 + 3 * 4', 14],
  ['(2 + 3) * 4', 20],
  ['10 - 3 - 2', 5],
  ['8/4 * 2', 4],
  ['2 * 9^0.5', 6],
  ['max(0, 1 - 2)', 0],
  ['min(3, 1, 2)', 1],
])('evaluates %s as %d', (expression, expected) => {
  expect(compileExpression(expression).evaluate({})).toBe(expected);
});

test('reads symbols from the operands, telling T from t', () => {
  expect(compileExpression('T - t').evaluate({ T: 8, t: 3 })).toBe(5);
});

test('lists each symbol once, without function names', () => {
  expect(compileExpression('max(0, V2 - V1) * V1').symbols).toEqual(['V2', 'V1']);
});

test.each(['', '2 +', '(2 + 3', '2 3', '2 % 3', 'max 2'])('refuses "%s"', (expression) => {
  expect(() => compileExpression(expression)).toThrow(SyntaxError);
});
