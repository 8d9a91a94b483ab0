import { parseDecimal } from '../../src/utils/parseDecimal';

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [',5', 0.5],
  ['2,', 2],
  [' 2,50 ', 2.5],
  ['\u00a02,5\n', 2.5],
  ['0', 0],
  ['1.200', 1.2],
])('reads %j as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ status: 'valid', value });
});

test.each(['', '  '])('reads %j as blank, not as zero', (text) => {
  expect(parseDecimal(text)).toEqual({ status: 'blank' });
});

test.each([
  ['2,5x', 'notANumber'],
  [',', 'notANumber'],
  ['0x10', 'notANumber'],
  ['Infinity', 'notANumber'],
  ['1,2,3', 'multipleSeparators'],
  ['1.200,5', 'multipleSeparators'],
  ['2 5', 'multipleSeparators'],
  ['<0,1', 'detectionLimit'],
  ['1e3', 'exponent'],
  ['-1', 'negative'],
  ['−1', 'negative'],
])('refuses %j as %s', (text, reason) => {
  expect(parseDecimal(text)).toEqual({ status: 'invalid', reason });
});

test('refuses a number too large to represent', () => {
  expect(parseDecimal('9'.repeat(400)).status).toBe('invalid');
});

describe('in a field whose values reach thousands', () => {
  test.each(['1.200', '1,200', '250,000'])('refuses %j as ambiguous', (text) => {
    expect(parseDecimal(text, { reachesThousands: true })).toEqual({
      status: 'invalid',
      reason: 'ambiguousGrouping',
    });
  });

  test.each(['1.250.5', '1.25,5', '12 50'])('refuses the broken grouping of %j', (text) => {
    expect(parseDecimal(text, { reachesThousands: true }).status).toBe('invalid');
  });

  test.each([
    ['0,125', 0.125],
    ['1,25', 1.25],
    ['1,2000', 1.2],
    ['1200,125', 1200.125],
    ['1.250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['1 250', 1250],
    ['1.000.000', 1_000_000],
  ])('reads %j as %d', (text, value) => {
    expect(parseDecimal(text, { reachesThousands: true })).toEqual({ status: 'valid', value });
  });
});
