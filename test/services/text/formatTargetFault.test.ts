import { formatTargetFault } from '../../../src/services/text/formatTargetFault';
import { getLocale } from '../../../src/utils/i18n/locale';

const en = getLocale('en');

test('unreachable targets name the missing kind of limestone', () => {
  expect(formatTargetFault({ status: 'unreachable', reason: 'excessMg' }, en)).toEqual({
    title: 'Targets unreachable with these limestones',
    message: expect.stringContaining('calcitic'),
  });
});
