import Fuse from 'fuse.js';

import { CROPS, type Crop } from './crops';

// One entry per name, so that a crop ranks by its best name and not by how many of them match.
const nameEntries = CROPS.flatMap((crop) =>
  [crop.nameEn, crop.namePt, ...crop.aliases].map((name) => ({ name, crop })),
);

const nameIndex = new Fuse(nameEntries, {
  keys: ['name'],
  ignoreDiacritics: true,
  // Allows one wrong letter in four.
  threshold: 0.3,
  // A match at the start of a name ranks higher, but one at the end of the longest still counts.
  distance: 300,
});

/** Returns the crops whose name in either language, or an alias, resembles `query`, best first. */
export function searchCrops(query: string): Crop[] {
  return [...new Set(nameIndex.search(query.trim()).map(({ item }) => item.crop))];
}
