import { convertToUnits, relabelUnits } from '../../../src/services/sampleForm/editSampleForm';
import { parseLayer } from '../../../src/services/sampleForm/entry';
import { reviewReading, reviewUnits } from '../../../src/services/sampleForm/reviewUnits';
import { UNIT_PRESETS } from '../../../src/services/soil/units';
import { CMOLC_SAMPLES, LAB_SAMPLES, MMOLC_SAMPLES } from '../../fixtures/labSamples';
import { typeForm } from '../../fixtures/typeForm';

const MMOLC = UNIT_PRESETS['mmolc/dm3'];

function getCorrectedLayer(form, layer = 'topsoil') {
  const { readings } = reviewUnits(form);
  expect(readings.length).toBeLessThan(2);
  return parseLayer((readings[0]?.form ?? form)[layer]);
}

function getReading(form, system) {
  return reviewUnits(form).readings.find(({ sheetSystem }) => sheetSystem === system);
}

function getExpectedAnalysis({ texts, units }) {
  return parseLayer(typeForm({ topsoil: texts, units }).topsoil);
}

test.each(LAB_SAMPLES)('$id, typed in its own units, passes', ({ texts, units }) => {
  expect(reviewUnits(typeForm({ topsoil: texts, units })).mismatches).toEqual([]);
});

test.each(LAB_SAMPLES)(
  '$id, typed into the default fields, is corrected to its true values',
  (sample) => {
    expect(getCorrectedLayer(typeForm({ topsoil: sample.texts }))).toEqual(
      getExpectedAnalysis(sample),
    );
  },
);

describe.each(MMOLC_SAMPLES)('$id, typed into the cmolc fields', (sample) => {
  const form = typeForm({ topsoil: sample.texts });

  test('is still corrected after converting to mmolc', () => {
    expect(getCorrectedLayer(convertToUnits(form, MMOLC))).toEqual(getExpectedAnalysis(sample));
  });

  test('passes after switching to mmolc and keeping the numbers', () => {
    expect(reviewUnits(relabelUnits(form, MMOLC)).mismatches).toEqual([]);
  });

  test('is stopped in the subsoil too', () => {
    const { K, Ca, Mg, Al, HAl } = sample.texts;

    const { mismatches } = reviewUnits(typeForm({ subsoil: { K, Ca, Mg, Al, HAl } }));

    expect(mismatches[0]).toMatchObject({ layer: 'subsoil', cause: 'cationsTooHigh' });
  });
});

test.each(CMOLC_SAMPLES)(
  '$id, typed into the mmolc fields, gets its true cations back',
  (sample) => {
    const { K, Ca, Mg, Al, HAl } = getExpectedAnalysis(sample);

    const { form } = getReading(typeForm({ topsoil: sample.texts, units: MMOLC }), 'cmolc/dm3');

    expect(parseLayer(form.topsoil)).toMatchObject({ K, Ca, Mg, Al, HAl });
  },
);

test('a K in mg/dm³ does not hide cmolc typed as mmolc', () => {
  const form = typeForm({ topsoil: { K: '26', Ca: '1,8', Mg: '0,9', HAl: '7,6' }, units: MMOLC });

  expect(getCorrectedLayer(form)).toEqual({ K: 26, Ca: 1.8, Mg: 0.9, HAl: 7.6 });
});

test('a K in mmolc that would pass as mg/dm³ is corrected with the other cations', () => {
  const form = typeForm({ topsoil: { K: '6', Ca: '45', Mg: '12', HAl: '38' } });

  expect(getCorrectedLayer(form).K).toBeCloseTo(234.6);
});

test('a K that is in mg/dm³ beside cations in mmolc is left alone', () => {
  const form = typeForm({ topsoil: { K: '86', Ca: '45', Mg: '12', HAl: '38' } });

  expect(getCorrectedLayer(form).K).toBe(86);
});

test('only the field that was left in cmolc is corrected', () => {
  const units = { Ca: 'mmolc/dm3', Mg: 'mmolc/dm3' };

  const corrected = getCorrectedLayer(
    typeForm({ topsoil: { Ca: '21', Mg: '12', HAl: '38' }, units }),
  );

  expect(corrected).toEqual({ Ca: 2.1, Mg: 1.2, HAl: 3.8 });
});

test('a subsoil that looks plausible follows the correction of its topsoil', () => {
  const form = typeForm({
    topsoil: { Ca: '21', Mg: '12', HAl: '38' },
    subsoil: { Ca: '4', Mg: '2', HAl: '22' },
  });

  expect(getCorrectedLayer(form, 'subsoil')).toEqual({ Ca: 0.4, Mg: 0.2, HAl: 2.2 });
});

test('a poor subsoil is not multiplied by ten when its topsoil is in the same unit', () => {
  const form = typeForm({
    topsoil: { Ca: '21', Mg: '12', HAl: '38' },
    subsoil: { Ca: '4', Mg: '2', HAl: '20' },
    units: MMOLC,
  });

  expect(reviewUnits(form)).toEqual({
    mismatches: [{ layer: 'subsoil', cause: 'cationsTooLow' }],
    readings: [],
  });
});

test('low clay and organic matter on a sheet in mmolc are corrected with the cations', () => {
  const topsoil = { Ca: '12', Mg: '5', HAl: '22', organicMatter: '9', clayPct: '85' };

  expect(getCorrectedLayer(typeForm({ topsoil }))).toMatchObject({
    organicMatter: 0.9,
    clayPct: 8.5,
  });
});

test('blank fields take the units of the corrected sheet', () => {
  expect(getReading(typeForm({ topsoil: { HAl: '38' } }), 'mmolc/dm3').form.unitPrefs).toEqual(
    MMOLC,
  );
});

test.each([
  ['cations whose tenth is still too high', { topsoil: { Ca: '500' } }],
  ['organic matter that is already in g/dm³', { topsoil: { organicMatter: '120' }, units: MMOLC }],
  ['Al above H+Al', { topsoil: { Al: '1,4', HAl: '1,1' } }],
])('stops without a correction on %s', (_, input) => {
  expect(reviewUnits(typeForm(input))).toEqual({ mismatches: [expect.anything()], readings: [] });
});

describe('cations that fit both a rich soil in cmolc and a sandy one in mmolc', () => {
  const topsoil = { K: '0,8', Ca: '7', Mg: '3', Al: '3', HAl: '19', clayPct: '110' };

  test.each([
    ['cmolc', {}],
    ['mmolc', MMOLC],
  ])('get a reading for each system when typed in %s', (_, units) => {
    const { readings } = reviewUnits(typeForm({ topsoil, units }));

    expect(readings.map(({ form }) => parseLayer(form.topsoil))).toEqual([
      { K: 312.8, Ca: 7, Mg: 3, Al: 3, HAl: 19, clayPct: 11 },
      { K: 31.28, Ca: 0.7, Mg: 0.3, Al: 0.3, HAl: 1.9, clayPct: 11 },
    ]);
  });
});

describe('a chosen reading', () => {
  test('is not questioned for a low CEC once its unit is named', () => {
    const form = typeForm({ topsoil: { Ca: '7', Mg: '3', K: '20', HAl: '15', clayPct: '110' } });
    expect(reviewReading(getReading(form, 'mmolc/dm3'))).toBeUndefined();
  });

  test('is questioned for a mismatch that it leaves', () => {
    const form = typeForm({ topsoil: { Al: '45', HAl: '38' } });
    expect(reviewReading(getReading(form, 'mmolc/dm3'))?.mismatches).toEqual([
      { layer: 'topsoil', cause: 'alAboveHAl' },
    ]);
  });
});
