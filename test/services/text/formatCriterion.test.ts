import { formatCriterion } from '../../../src/services/text/formatCriterion';
import { getLocale } from '../../../src/utils/i18n/locale';

const en = getLocale('en');

const CRITERION = { measure: 'baseSaturationPct', comparison: 'below', limit: 35 };

test('keeps the digits that put its value on the right side of the limit', () => {
  const measurement = { value: 34.96, isMet: true };

  expect(formatCriterion({ ...CRITERION, measurement }, en).measuredValue).toBe('34.96%');
});

test('says when it was not measured', () => {
  expect(formatCriterion(CRITERION, en)).toEqual({
    condition: 'V < 35%',
    verdict: 'Not measured',
    isMet: false,
  });
});
