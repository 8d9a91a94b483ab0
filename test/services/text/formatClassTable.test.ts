import { classifyFertility } from '../../../src/services/fertility/classifyFertility';
import { UNIT_PRESETS } from '../../../src/services/soil/units';
import { formatClassTable } from '../../../src/services/text/formatClassTable';
import { getLocale } from '../../../src/utils/i18n/locale';

test.each([
  [
    { pExtractor: 'mehlich1', clayPct: 55 },
    'Mehlich-1, clay 350–600 g/kg\nCFSEMG, 5ª Aproximação, 1999',
  ],
  [
    { pExtractor: 'mehlich1', remainingP: 3 },
    'Mehlich-1, remaining P 0–4 mg/L\nCFSEMG, 5ª Aproximação, 1999',
  ],
  [{ pExtractor: 'resin' }, 'Resin, annual crops\nIAC, Boletim 100, 1997'],
])('names the table of P with %j in the sample’s units', (context, expected) => {
  const { table } = classifyFertility({ P: 10, ...context }).P;
  expect(formatClassTable(table, UNIT_PRESETS['mmolc/dm3'], getLocale('en'))).toBe(expected);
});
