import * as fc from 'fast-check';

import {
  createFormFromSample,
  createNextForm,
} from '../../../src/services/sampleForm/createSampleForm';
import {
  convertToUnits,
  getEntryText,
  relabelUnits,
} from '../../../src/services/sampleForm/editSampleForm';
import { parseLayer } from '../../../src/services/sampleForm/entry';
import { readSampleValues } from '../../../src/services/sampleForm/validateSampleForm';
import { getValidUnits, UNIT_PRESETS } from '../../../src/services/soil/units';
import { getLocale } from '../../../src/utils/i18n/locale';
import { LAB_SAMPLES } from '../../fixtures/labSamples';
import { typeForm } from '../../fixtures/typeForm';

const locale = getLocale('pt');
const CALCIUM = { layer: 'topsoil', attribute: 'Ca' };

test('shows a converted value to 3 significant figures, without grouping', () => {
  const form = convertToUnits(typeForm({ topsoil: { Ca: '12,28' } }), { Ca: 'mg/dm3' });

  expect(getEntryText(form, CALCIUM, locale)).toBe('2460');
});

test('shows the text as typed again in the unit that it was typed in', () => {
  const converted = convertToUnits(typeForm({ topsoil: { Ca: '12,280' } }), { Ca: 'mg/dm3' });

  expect(getEntryText(convertToUnits(converted, { Ca: 'cmolc/dm3' }), CALCIUM, locale)).toBe(
    '12,280',
  );
});

test('no sequence of unit changes alters a value', () => {
  const unitSequences = fc.array(fc.constantFrom(...getValidUnits('Ca')));
  fc.assert(
    fc.property(fc.nat(20_000), unitSequences, (hundredths, units) => {
      const typedForm = typeForm({ topsoil: { Ca: String(hundredths / 100) } });

      const form = units.reduce((current, Ca) => convertToUnits(current, { Ca }), typedForm);

      expect(parseLayer(form.topsoil).Ca).toBe(hundredths / 100);
    }),
    { seed: 1 },
  );
});

test('keeping the numbers changes the values of both layers', () => {
  const typedForm = typeForm({ topsoil: { Ca: '21' }, subsoil: { Ca: '4' } });

  const form = relabelUnits(typedForm, UNIT_PRESETS['mmolc/dm3']);

  expect([parseLayer(form.topsoil).Ca, parseLayer(form.subsoil).Ca]).toEqual([2.1, 0.4]);
});

test('a sample reopens in its own units at full precision', () => {
  const sample = readSampleValues(
    typeForm({ topsoil: { Ca: '23.45' }, units: { Ca: 'mmolc/dm3' } }),
    locale,
  );

  expect(getEntryText(createFormFromSample(sample, {}, locale), CALCIUM, locale)).toBe('23,45');
});

test.each(LAB_SAMPLES)('reopening and saving $id changes nothing', ({ texts, units }) => {
  const form = convertToUnits(typeForm({ topsoil: texts, units }), {
    Ca: 'mg/dm3',
    K: 'cmolc/dm3',
  });
  const sample = readSampleValues(form, locale);

  expect(readSampleValues(createFormFromSample(sample, {}, locale), locale)).toEqual(sample);
});

test('the next form keeps what samples of one lab report share', () => {
  const shared = {
    customerName: 'Fazenda',
    location: 'Lavras',
    sampledAt: '2026-05-01',
    pHMethod: 'cacl2',
  };
  const units = UNIT_PRESETS['mmolc/dm3'];

  const form = createNextForm(typeForm({ ...shared, units, topsoil: { Ca: '21' } }));

  expect(form).toEqual(typeForm({ ...shared, units, code: '' }));
});

test('keeping the numbers takes the typed number of a field that was converted since', () => {
  const converted = convertToUnits(typeForm({ topsoil: { Ca: '21' } }), { Ca: 'mmolc/dm3' });

  expect(parseLayer(relabelUnits(converted, UNIT_PRESETS['mmolc/dm3']).topsoil).Ca).toBe(2.1);
});
