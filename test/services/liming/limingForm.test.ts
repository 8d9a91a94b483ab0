import { buildLimingInputs } from '../../../src/services/liming/buildLimingInputs';
import { calculateLimingNeed } from '../../../src/services/liming/calculateLimingNeed';
import {
  DEFAULT_LIMING_FORM,
  selectCrop,
  type LimingForm,
} from '../../../src/services/liming/limingForm';
import { buildSample } from '../../fixtures/samples';

const LIMESTONE_TEXTS = {
  firstCaoPct: '48',
  firstMgoPct: '3',
  secondCaoPct: '30',
  secondMgoPct: '18',
};

const buildForm = (changes: Partial<LimingForm>) => ({ ...DEFAULT_LIMING_FORM, ...changes });
const buildInputs = (changes: Partial<LimingForm>) =>
  buildLimingInputs(buildForm(changes), buildSample());
const calculateNeed = (changes: Partial<LimingForm>) =>
  calculateLimingNeed(buildInputs(changes).request);

describe('targets', () => {
  test('a crop gives V2, X, mt and its limits', () => {
    expect(buildInputs({ methodId: 'guarconi2007', cropId: 'maize' }).request.target).toEqual({
      requiredV: 50,
      caMgSum: 2,
      maxAlSaturation: 15,
      maxV: 70,
      maxLimePerApplicationTha: 6,
    });
  });

  test('no target has a default without a crop', () => {
    expect(calculateNeed({ methodId: 'guarconi2007' })).toMatchObject({
      missingFields: ['requiredV', 'caMgSum', 'maxAlSaturation'],
    });
  });

  test('a manual target needs only the values that the method uses', () => {
    expect(calculateNeed({ texts: { requiredV: '60' } }).status).toBe('calculated');
  });

  test.each(['', '7x', '101', '-1'])("V2 typed as '%s' does not fall back to the crop", (text) => {
    expect(calculateNeed({ cropId: 'coffee', texts: { requiredV: text } })).toMatchObject({
      missingFields: ['requiredV'],
    });
  });

  test('an invalid field does not block a method that does not use it', () => {
    expect(calculateNeed({ cropId: 'coffee', texts: { caMgSum: '35' } }).status).toBe('calculated');
  });
});

describe('manualTargets', () => {
  const findManualTargets = (texts: LimingForm['texts']) =>
    buildInputs({ methodId: 'aluminium1999', cropId: 'coffee', texts }).manualTargets;

  test('lists an edited target', () => {
    expect(findManualTargets({ caMgSum: '3' })).toEqual(['caMgSum']);
  });

  test("omits a target retyped with the crop's own value", () => {
    expect(findManualTargets({ caMgSum: '3,50' })).toEqual([]);
  });

  test('omits an edited target that the method does not use', () => {
    expect(findManualTargets({ requiredV: '70' })).toEqual([]);
  });

  test('lists every used target when there is no crop', () => {
    expect(buildInputs({ texts: { requiredV: '60' } }).manualTargets).toEqual(['requiredV']);
  });
});

describe('product', () => {
  test('PRNT starts at 100', () => {
    expect(buildInputs({}).request.prnt).toBe(100);
  });

  test.each(['', '0', '151'])("PRNT typed as '%s' does not fall back to 100", (text) => {
    expect(calculateNeed({ cropId: 'coffee', texts: { prnt: text } })).toMatchObject({
      missingFields: ['prnt'],
    });
  });

  test('the application depth reaches only the 2013 method', () => {
    const getDepth = (methodId: LimingForm['methodId']) =>
      buildInputs({ methodId, layerDepthCm: 30 }).request.layerDepthCm;

    expect([getDepth('incaper2013'), getDepth('baseSaturation')]).toEqual([30, undefined]);
  });

  test('each limestone of the balance keeps its own values', () => {
    const texts = { ...LIMESTONE_TEXTS, secondPrnt: '85,5' };

    expect(buildInputs({ methodId: 'caMgBalance', texts }).request.limestones).toEqual([
      { caoPct: 48, mgoPct: 3, prnt: 100 },
      { caoPct: 30, mgoPct: 18, prnt: 85.5 },
    ]);
  });

  test('the balance calculates with the form’s PRNT for a limestone without its own', () => {
    const texts = { ...LIMESTONE_TEXTS, prnt: '70', secondPrnt: '90' };

    const { limestones } = buildInputs({ methodId: 'caMgBalance', texts }).request;

    expect(limestones).toMatchObject([{ prnt: 70 }, { prnt: 90 }]);
  });

  test('one invalid limestone value blocks the balance', () => {
    const texts = { ...LIMESTONE_TEXTS, secondMgoPct: '180' };

    expect(calculateNeed({ methodId: 'caMgBalance', texts })).toMatchObject({
      missingFields: ['limestones'],
    });
  });
});

describe('selectCrop', () => {
  const editedForm = buildForm({ cropId: 'coffee', texts: { requiredV: '75', prnt: '85' } });

  test('a crop discards the typed targets and keeps PRNT', () => {
    expect(selectCrop(editedForm, 'coffee').texts).toEqual({ prnt: '85' });
  });

  test('a manual target keeps what was typed', () => {
    expect(selectCrop(editedForm, undefined)).toEqual({ ...editedForm, cropId: undefined });
  });
});
