import { CROPS, CROPS_BY_GROUP, findCrop, getCropName } from '../../../src/services/crops/crops';

test('the table has 124 crops with distinct ids', () => {
  expect(new Set(CROPS.map(({ id }) => id)).size).toBe(124);
});

test('the groups list every crop once', () => {
  expect(CROPS_BY_GROUP.flatMap(({ crops }) => crops)).toEqual(CROPS);
});

test('no crop requires more than its maximum V', () => {
  expect(CROPS.filter(({ requiredV, maxV }) => requiredV > maxV)).toEqual([]);
});

test('findCrop returns the targets of a crop', () => {
  expect(findCrop('coffee')).toMatchObject({ requiredV: 60, caMgSum: 3.5, maxAlSaturation: 25 });
});

test('findCrop returns undefined for an unknown id', () => {
  expect(findCrop('unknown')).toBeUndefined();
});

test.each([
  ['en', 'Maize'],
  ['pt', 'Milho'],
] as const)('getCropName gives the name in %s', (language, expectedName) => {
  expect(CROPS.map((crop) => getCropName(crop, language))).toContain(expectedName);
});
