import {
  CONVERTIBLE_ATTRIBUTES,
  INITIAL_CONVERSION,
  selectAttribute,
  selectUnit,
  type Conversion,
} from '../../../src/services/soil/conversion';
import { getValidUnits } from '../../../src/services/soil/units';

const CALCIUM: Conversion = { attribute: 'Ca', fromUnit: 'cmolc/dm3', toUnit: 'mg/dm3' };

test.each(CONVERTIBLE_ATTRIBUTES)('selecting %s gives two different, valid units', (attribute) => {
  const clay = selectAttribute(INITIAL_CONVERSION, 'clayPct');
  for (const previous of [CALCIUM, clay]) {
    const { fromUnit, toUnit } = selectAttribute(previous, attribute);
    expect(
      getValidUnits(attribute).filter((unit) => [fromUnit, toUnit].includes(unit)),
    ).toHaveLength(2);
  }
});

test('selecting an attribute keeps units that it also has', () => {
  expect(selectAttribute(CALCIUM, 'Mg')).toEqual({ ...CALCIUM, attribute: 'Mg' });
});

test('selecting the unit of the other side swaps the two', () => {
  expect(selectUnit(CALCIUM, 'fromUnit', 'mg/dm3')).toMatchObject({
    fromUnit: 'mg/dm3',
    toUnit: 'cmolc/dm3',
  });
});
