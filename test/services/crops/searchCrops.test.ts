import { CROPS } from '../../../src/services/crops/crops';
import { searchCrops } from '../../../src/services/crops/searchCrops';

const searchCropIds = (query: string) => searchCrops(query).map(({ id }) => id);

test.each([
  ['ignores accents', 'cafe', 'coffee'],
  ['ignores case', 'FEIJAO', 'commonBean'],
  ['forgives an extra letter', 'milhoo', 'maize'],
  ['forgives a wrong letter', 'mandioka', 'cassava'],
  ['matches a Portuguese alias', 'uva', 'grapevine'],
  ['matches an English alias', 'corn', 'maize'],
  ['matches the start of a name', 'algo', 'cotton'],
  ['matches the end of a long name', 'tobiata', 'guineaGrassColoniao'],
  ['ignores surrounding spaces', ' soja ', 'soybean'],
  ['accepts a space for a hyphen', 'batata doce', 'sweetPotato'],
])('%s: "%s" finds %s first', (_behaviour, query, expectedId) => {
  expect(searchCropIds(query)[0]).toBe(expectedId);
});

test.each(['nameEn', 'namePt'] as const)('every crop is first for its own %s', (nameKey) => {
  const firstIds = CROPS.map((crop) => searchCropIds(crop[nameKey])[0]);
  expect(firstIds).toEqual(CROPS.map(({ id }) => id));
});

test('lists a crop once when several of its names match', () => {
  expect(searchCropIds('cafe').filter((id) => id === 'coffee')).toHaveLength(1);
});

test('finds nothing for text that resembles no crop', () => {
  expect(searchCrops('xyzzy')).toEqual([]);
});
