import { GYPSUM_METHOD_IDS } from '../../../src/services/gypsum/gypsumRequest';
import { LIMING_METHOD_IDS } from '../../../src/services/liming/limingRequest';
import { formatMethodInfo, formatRequiredInputs } from '../../../src/services/text/formatMethod';
import { getLocale } from '../../../src/utils/i18n/locale';

const en = getLocale('en');
const pt = getLocale('pt');

test.each([
  ['aluminium1999', 'Al, Ca, Mg, K, clay or P-rem'],
  ['caMgBalance', 'Ca, Mg, K, H+Al, two limestones'],
  ['teixeira2020', 'pH in water, Ca, Mg, H+Al, OM'],
])('%s requires %s', (methodId, expected) => {
  expect(formatRequiredInputs(methodId, en)).toBe(expected);
});

test('the information sheet prints the coefficients that are calculated with', () => {
  expect(formatMethodInfo('aluminium1999', pt).formulas[0]).toBe(
    'Y = 4,002 − 0,125901 × Prem + 0,001205 × Prem² − 0,00000362 × Prem³',
  );
});

test.each([...LIMING_METHOD_IDS, ...GYPSUM_METHOD_IDS])(
  'the information sheet of %s has no unfilled parameter',
  (methodId) => {
    const sheets = [en, pt].map((locale) => formatMethodInfo(methodId, locale));

    expect(JSON.stringify(sheets)).not.toMatch(/\{\{|undefined/);
  },
);
