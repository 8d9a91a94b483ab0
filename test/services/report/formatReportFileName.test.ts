import * as fc from 'fast-check';

import { formatReportFileName } from '../../../src/services/report/formatReportFileName';
import { getLocale } from '../../../src/utils/i18n/locale';
import { buildReport } from '../../fixtures/history';

const createdAt = new Date(2027, 0, 10, 23, 30).toISOString();

function formatName(customerName: string, sampleLabel: string): string {
  const report = buildReport({ customerName, sampleLabel, createdAt });
  return formatReportFileName(report, 'liming', getLocale('pt'));
}

test('names the kind, the customer, the sample and the local day, without accents', () => {
  expect(formatName('Sítio São João', 'Talhão nº 4')).toBe(
    'Calagem_Sitio-Sao-Joao_Talhao-no-4_2027-01-10.pdf',
  );
});

test('leaves out a part that has no letter or digit', () => {
  expect(formatName('🌱', '../#?%')).toBe('Calagem_2027-01-10.pdf');
});

test('any text gives a short ASCII name', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' });
  fc.assert(
    fc.property(text, text, (customerName, sampleLabel) => {
      expect(formatName(customerName, sampleLabel)).toMatch(/^[\w-]{1,100}\.pdf$/);
    }),
    { seed: 1 },
  );
});
