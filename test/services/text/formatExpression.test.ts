import { formatExpression } from '../../../src/services/text/formatExpression';
import { getLocale } from '../../../src/utils/i18n/locale';

test.each([
  ['clay^0.5', '√55,5'],
  ['clay^2', '55,5²'],
  ['clay^3', '55,5³'],
  ['clay^0.55', '55,5^0,55'],
  ['clay^2.5', '55,5^2,5'],
  ['(1 + clay)^0.5', '(1 + 55,5)^0,5'],
])('prints the power %s as %s', (expression, expectedText) => {
  expect(formatExpression(expression, { clay: 55.5 }, getLocale('pt'))).toBe(expectedText);
});
