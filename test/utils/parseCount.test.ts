import { parseCount } from '../../src/utils/parseCount';

test.each(['3500', '3.500', '3,500', '3 500', '3\u00a0500', ' 3500 '])(
  'reads %j as 3500',
  (text) => {
    expect(parseCount(text)).toEqual({ status: 'valid', value: 3500 });
  },
);

test('reads several groups', () => {
  expect(parseCount('1.200.000')).toEqual({ status: 'valid', value: 1_200_000 });
});

test.each(['3,5', '3,50', '0,500', '1.200,500', '3,'])('refuses %j as not an integer', (text) => {
  expect(parseCount(text)).toEqual({ status: 'invalid', reason: 'notInteger' });
});

test('refuses a negative count', () => {
  expect(parseCount('-3')).toEqual({ status: 'invalid', reason: 'negative' });
});

test('reads empty text as blank', () => {
  expect(parseCount(' ')).toEqual({ status: 'blank' });
});
