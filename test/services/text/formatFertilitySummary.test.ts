import { classifyFertility } from '../../../src/services/fertility/classifyFertility';
import { formatFertilitySummary } from '../../../src/services/text/formatFertilitySummary';
import { getLocale } from '../../../src/utils/i18n/locale';
import { ACID_ANALYSIS } from '../../fixtures/samples';

const formatSummary = (analysis) =>
  formatFertilitySummary(classifyFertility(analysis), getLocale('en'));

test('names critical attributes before poor ones', () => {
  expect(formatSummary(ACID_ANALYSIS)).toEqual({
    title: '5 attributes limit this soil',
    message: 'P is the most limiting, then pH, K, H+Al and V.',
  });
});

test('does not rank attributes of the same rating', () => {
  expect(formatSummary({ K: 20, Ca: 1 }).message).toBe('K and Ca need attention.');
});

test('uses the singular for one limiting attribute', () => {
  expect(formatSummary({ Al: 3 })).toEqual({
    title: '1 attribute limits this soil',
    message: 'Al is at a critical level.',
  });
});

test('says how many attributes have a class when none limits', () => {
  expect(formatSummary({ Ca: 3, Al: 0 })).toEqual({
    title: 'None of the measured attributes limits this soil',
    message: 'Attributes with a class: 2 of 10.',
  });
});

test('gives no verdict when nothing has a class', () => {
  expect(formatSummary({ P: 1, pExtractor: 'mehlich1' }).title).toBe(
    'No attribute has a class yet',
  );
});
