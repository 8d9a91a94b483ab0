import { en } from '../../src/utils/i18n/en';
import { matchLanguage } from '../../src/utils/i18n/language';
import { getLocale } from '../../src/utils/i18n/locale';
import { pt } from '../../src/utils/i18n/pt';

/** Returns the catalogue with each text replaced by the names of its parameters. */
function listParameters(catalogue) {
  if (typeof catalogue === 'string') return [...new Set(catalogue.match(/{{\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(catalogue).map(([key, value]) => [key, listParameters(value)]),
  );
}

test('both languages use the same parameters in every text', () => {
  expect(listParameters(pt)).toEqual(listParameters(en));
});

test("prints a user's text literally", () => {
  const name = '<b> {{name}} $t(common.save) $&';

  expect(getLocale('en').t('common.unitOf', { name })).toBe(`Unit of ${name}`);
});

test('falls back to English on a phone in another language', () => {
  expect(matchLanguage(['es-PY'])).toBe('en');
});

test.each([
  ['en', '1,234.50'],
  ['pt', '1.234,50'],
])('formats a number in %s as %s', (language, expected) => {
  expect(getLocale(language).formatFixed(1234.5, 2)).toBe(expected);
});

test('rounds a half up, as a calculator does', () => {
  expect(getLocale('en').formatFixed(1.005, 2)).toBe('1.01');
});

test('never formats a negative zero', () => {
  expect(getLocale('en').formatFixed(-0.001, 2)).toBe('0.00');
});
