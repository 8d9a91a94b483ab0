export const crops = {
  selectorTitle: 'Choose a crop',
  search: {
    label: 'Search crops',
    clear: 'Clear search',
    results: 'Best matches',
  },
  noResults: {
    title: 'No crop found',
    message:
      'Nothing resembles “{{query}}”. Try another name, in English or Portuguese, or a similar crop.',
  },
  manualTarget: { title: 'Manual target', description: 'Type your own V2, Ca+Mg and Al limit' },
  useAsTarget: 'Use as target',
  currentTarget: 'Current target',
  requiredVSymbol: 'V2',
  rowValues:
    'Ca+Mg\u00a0{{caMgSum}} · max\u00a0V\u00a0{{maxV}}% · max\u00a0m\u00a0{{maxAlSaturation}}%',
  value: {
    requiredV: 'Target V2',
    caMgSum: 'Ca+Mg sum (X)',
    maxV: 'Maximum V',
    maxAlSaturation: 'Maximum Al saturation (mt)',
  },
  maxLimePerApplication: 'Apply at most {{dose}} t/ha of limestone at a time.',
  sources: 'Sources',
  source: {
    cfsemg1999:
      'V2, Ca+Mg and Al saturation: Quadro 8.1 of the 5ª Aproximação, Minas Gerais (CFSEMG, 1999), taken from transcriptions. Other states use higher targets for some crops, so you can edit each one.',
  },
  maxVSource:
    'Maximum V is a reference upper limit from the Paraná manual (Pauletti & Motta, 2019), mostly from a single transcription. It is not a measured tolerance.',
  maxVBasis: {
    cropRange: 'For this crop it is the top of the adequate range.',
    generalLimit: 'For this crop it is the general limit of 70%.',
    raisedToTarget: 'For this crop it was raised to the higher target of the 5ª Aproximação.',
  },
  group: {
    cereals: 'Cereals',
    legumes: 'Legumes',
    oilseeds: 'Oilseeds',
    fibreCrops: 'Fibre crops',
    industrialCrops: 'Industrial crops',
    rootsAndTubers: 'Roots and tubers',
    tropicalCrops: 'Tropical crops',
    vegetables: 'Vegetables',
    tropicalFruit: 'Tropical fruit',
    temperateFruit: 'Temperate fruit',
    aromaticAndMedicinal: 'Aromatic and medicinal',
    ornamentals: 'Ornamentals',
    forestry: 'Forestry',
    pastureLegumes: 'Pasture legumes',
    pastureGrasses: 'Pasture grasses',
  },
} as const;
