import {
  findInputErrors,
  findSaveErrors,
  readSampleValues,
} from '../../../src/services/sampleForm/validateSampleForm';
import { getLocale } from '../../../src/utils/i18n/locale';
import { typeForm } from '../../fixtures/typeForm';

const locale = getLocale('en');

test('a code is all that a sample needs', () => {
  const { analysis, subsoil } = readSampleValues(typeForm(), locale);

  expect({ analysis, subsoil }).toEqual({ analysis: {}, subsoil: undefined });
});

test('zero is a value and blank is missing', () => {
  const form = typeForm({ topsoil: { Al: '0', Ca: ' ' } });

  expect(readSampleValues(form, locale).analysis).toEqual({ Al: 0 });
});

test('a missing code is not an error before Save', () => {
  expect(findInputErrors(typeForm({ code: '' }), locale)).toEqual({});
});

test('a form with an error gives nothing to save', () => {
  expect(readSampleValues(typeForm({ subsoil: { Ca: 'x' } }), locale)).toBeUndefined();
});

test('counts an emoji as one character', () => {
  expect(findSaveErrors(typeForm({ code: '🌱'.repeat(30) }), locale)).toEqual({});
});

test.each([
  ['code', { code: '  ' }, 'Enter a code'],
  ['code', { code: 'x'.repeat(31) }, 'at most 30 characters'],
  ['customerName', { customerName: 'x'.repeat(121) }, 'at most 120 characters'],
  ['location', { location: 'x'.repeat(121) }, 'at most 120 characters'],
  ['sampledAt', { sampledAt: '2999-01-01' }, 'today or an earlier day'],
  ['depthText', { depthText: '' }, 'Enter a value'],
  ['depthText', { depthText: '4' }, 'between 5 and 60 cm'],
  ['depthText', { depthText: '61' }, 'between 5 and 60 cm'],
  ['topsoil.pH', { topsoil: { pH: '2,9' } }, 'between 3 and 9'],
  ['topsoil.pH', { topsoil: { pH: '9,1' } }, 'between 3 and 9'],
  ['topsoil.P', { topsoil: { P: '2001' } }, 'between 0 and 2000 mg/dm³'],
  ['topsoil.K', { topsoil: { K: '40001' } }, 'between 0 and 40000 mg/dm³'],
  ['topsoil.Ca', { topsoil: { Ca: '2001' }, units: { Ca: 'mmolc/dm3' } }, '2000 mmolc/dm³'],
  ['topsoil.Ca', { topsoil: { Ca: '1.200' }, units: { Ca: 'mg/dm3' } }, 'thousands or decimals'],
  ['topsoil.remainingP', { topsoil: { remainingP: '61' } }, 'between 0 and 60 mg/L'],
  ['subsoil.clayPct', { subsoil: { clayPct: '101' } }, 'between 0 and 100 %'],
  ['topsoil.HAl', { topsoil: { Ca: '0', Mg: '0', K: '0', HAl: '0' } }, 'Check CEC data'],
  ['pHMethod', { topsoil: { pH: '5' }, pHMethod: undefined }, 'how the lab measured pH'],
  ['pExtractor', { topsoil: { P: '5' }, pExtractor: undefined }, 'extractor'],
])('%s is refused for %j', (fieldName, input, message) => {
  expect(findSaveErrors(typeForm(input), locale)).toEqual({
    [fieldName]: expect.stringContaining(message),
  });
});
