const LOWER_CLASS_NAMES = { class0: 'Very low', class1: 'Low', class2: 'Medium' } as const;
const LEVEL_CLASS_NAMES = { ...LOWER_CLASS_NAMES, class3: 'High', class4: 'Very high' } as const;

export const fertigram = {
  title: 'Fertigram',
  noData: 'no data',
  unclassified: 'no class',
  className: {
    nutrient: { ...LOWER_CLASS_NAMES, class3: 'Good', class4: 'Very good' },
    resinP: LEVEL_CLASS_NAMES,
    acidity: LEVEL_CLASS_NAMES,
    phWater: { ...LEVEL_CLASS_NAMES, class2: 'Good' },
    phCacl2: {
      class0: 'Very high acidity',
      class1: 'High acidity',
      class2: 'Medium acidity',
      class3: 'Low acidity',
      class4: 'Very low acidity',
    },
  },
  source: {
    cfsemg1999: 'CFSEMG, 5ª Aproximação, 1999',
    boletim100: 'IAC, Boletim 100, 1997',
  },
  summary: {
    limitingCount_one: '{{count}} attribute limits this soil',
    limitingCount_other: '{{count}} attributes limit this soil',
    ranking_one: '{{critical}} is the most limiting, then {{poor}}.',
    ranking_other: '{{critical}} are the most limiting, then {{poor}}.',
    critical_one: '{{attributes}} is at a critical level.',
    critical_other: '{{attributes}} are at a critical level.',
    poor_one: '{{attributes}} needs attention.',
    poor_other: '{{attributes}} need attention.',
    noneLimiting: 'None of the measured attributes limits this soil',
    classifiedCount: 'Attributes with a class: {{classifiedCount}} of {{totalCount}}.',
    noneClassified: 'No attribute has a class yet',
    noneClassifiedMessage: 'Add the values named below to see what limits this soil.',
  },
  barLabel: '{{attribute}}: {{value}}, {{classLabel}}.',
  barLabelNoData: '{{attribute}}: {{classLabel}}.',
  tapHint: 'Tap a bar to see its class limits.',
  nameWithMethod: { pH: 'pH {{method}}', P: '{{name}} ({{method}})' },
  missing: {
    notMeasured: 'Not in this analysis',
    derived: 'Calculated from {{inputs}}',
    pHMethod: 'Its class needs the pH method',
    pExtractor: 'Its class needs the extractor',
    clayOrRemainingP: 'Its class needs clay or remaining P',
  },
  table: {
    general: 'General classes\n{{source}}',
    resin: 'Resin, annual crops\n{{source}}',
    clayPct: 'Mehlich-1, clay {{range}}\n{{source}}',
    remainingP: 'Mehlich-1, remaining P {{range}}\n{{source}}',
  },
  meaning: {
    pH: 'Acid soil frees toxic aluminium and holds back nutrients; too high a pH locks up micronutrients.',
    P: 'Phosphorus drives early root growth, flowering and grain set.',
    K: 'Potassium regulates water use and fills grain and fruit.',
    Ca: 'Roots only grow into soil that has calcium, and lime is its main source.',
    Mg: 'Magnesium is part of chlorophyll, and dolomitic lime supplies it.',
    Al: 'Exchangeable aluminium stunts roots, so the crop takes up less water and fewer nutrients.',
    HAl: 'This is the soil’s reserve of acidity: the higher it is, the more lime it takes to raise the pH.',
    baseSaturationPct:
      'This is the share of the CEC held by Ca, Mg and K, which liming raises to the crop’s target.',
    alSaturationPct:
      'This is the share of the effective CEC held by aluminium, and shows how toxic the soil is to roots.',
    organicMatter: 'Organic matter holds water and nutrients and supplies nitrogen to the crop.',
  },
  legend: {
    title: 'Legend',
    nutrient: 'Nutrients, V and organic matter',
    resinP: 'P by resin',
    acidity: 'Al, H+Al and m: less is better',
    phWater: 'pH in water: best in the middle',
    phCacl2: 'pH in CaCl₂: best at low acidity',
    hatched: 'No data or no class: a value is missing from the analysis',
  },
  empty: {
    title: 'Nothing to chart yet',
    message: 'Type in the lab’s results to see which attributes limit this soil.',
    action: 'Add values',
  },
} as const;
