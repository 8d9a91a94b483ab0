import {
  createQuantityForm,
  findBlockingField,
  readValues,
  setFieldText,
  validateField,
} from '../../../src/services/quantity/quantityForm';
import {
  listConvertedFields,
  switchUnit,
  undoConversion,
} from '../../../src/services/quantity/switchUnit';

function buildForm(mode, texts, units = {}) {
  const form = createQuantityForm(mode, 20);
  return { mode, texts: { ...form.texts, ...texts }, units: { ...form.units, ...units } };
}

const PIT_SIZES = { length: '4', width: '3,5', depth: '0.7' };

test('total area starts at the need’s layer and full coverage', () => {
  expect(readValues(createQuantityForm('area', 30))).toEqual({ depthCm: 30, coveragePct: 100 });
});

test('reads cm and m² in base units', () => {
  const form = buildForm(
    'plant',
    { crownArea: '2,3', plantDepth: '7' },
    { length: 'cm', area: 'm²' },
  );

  expect(readValues(form)).toEqual({ crownArea: 230, plantDepth: 0.7 });
});

test('reads a grouped count', () => {
  expect(readValues(buildForm('pit', { pitCount: '3.500' }))).toEqual({ pitCount: 3500 });
});

test.each([
  ['area', 'areaHa'],
  ['plant', 'crownArea'],
])('refuses an ambiguous 1.200 in %s mode’s %s', (mode, field) => {
  const validation = validateField(buildForm(mode, { [field]: '1.200' }), field);

  expect(validation.error).toEqual({ reason: 'ambiguousGrouping' });
});

test('states the limits in the displayed unit', () => {
  const form = buildForm('pit', { width: '101' }, { length: 'cm' });

  expect(validateField(form, 'width').error).toEqual({ reason: 'outOfRange', min: 1, max: 100 });
});

describe('switching the unit', () => {
  const switchLength = (form, unit) => switchUnit(form, 'length', unit, String);

  test('keeps every size’s value', () => {
    const form = buildForm('pit', PIT_SIZES);

    expect(readValues(switchLength(form, 'cm'))).toEqual(readValues(form));
  });

  test('keeps the value of a valid size beside one that fits only in the new unit', () => {
    const form = switchLength(buildForm('pit', { length: '4', width: '4', depth: '40' }), 'cm');

    expect(form.texts).toEqual({ length: '40', width: '40', depth: '40' });
  });

  test('can be undone for the sizes that may have been in the new unit', () => {
    const texts = { length: '40', width: '40', depth: '8' };

    expect(undoConversion(switchLength(buildForm('pit', texts), 'cm')).texts).toEqual(texts);
  });

  test('points out no conversion when every size was valid', () => {
    expect(listConvertedFields(switchLength(buildForm('pit', PIT_SIZES), 'cm'))).toEqual([]);
  });

  test('stops pointing out a converted size once it is retyped', () => {
    const form = switchLength(buildForm('pit', { length: '4', width: '4', depth: '40' }), 'cm');

    expect(listConvertedFields(setFieldText(form, 'length', '50'))).toEqual(['width']);
  });

  test('points out the conversion of a very small crown to m²', () => {
    const form = switchUnit(buildForm('plant', { crownArea: '3' }), 'area', 'm²', String);

    expect(listConvertedFields(form)).toEqual(['crownArea']);
  });

  test('leaves text that is not a number as typed', () => {
    const form = switchLength(buildForm('pit', { length: '4x', width: '4' }), 'cm');

    expect(form.texts).toEqual({ length: '4x', width: '40' });
  });
});

describe('saving', () => {
  test('does not wait for the number of pits', () => {
    expect(findBlockingField(buildForm('pit', PIT_SIZES))).toBeUndefined();
  });

  test('stops at an invalid count', () => {
    expect(findBlockingField(buildForm('pit', { ...PIT_SIZES, pitCount: '3,5' }))).toBe('pitCount');
  });

  test('waits for the area', () => {
    expect(findBlockingField(buildForm('area', {}))).toBe('areaHa');
  });
});
