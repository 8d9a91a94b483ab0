/** Text that the Liming screen, the Gypsum screen and the Calculate tab share. */
export const calculator = {
  method: 'Method',
  calculateQuantity: 'Calculate quantity',
  save: 'Save recommendation',
  missingInputs: 'Missing {{inputs}}',
  completeSample: 'Add what is missing to the sample, or choose another method.',
  invalidCec:
    'The cations and acidity of this analysis add up to 0. Compare them with the lab report.',
  addInput: 'Add {{name}}',
  blockedAction: 'No result yet. {{reason}}.',
  warningCount_one: '{{count}} warning',
  warningCount_other: '{{count}} warnings',
  info: {
    title: 'About this method',
    description: 'Formula, source and where it applies',
    scope: 'Where it applies',
    source: 'Source',
    evidence: 'How far it was verified',
  },
  sample: 'Sample',
  chooseSample: 'Choose a sample',
  kind: 'What to calculate',
  noSample: {
    title: 'Add a sample to calculate',
    liming: 'Your target is kept. Type in a lab analysis to compare the seven liming methods.',
    gypsum: 'Type in a lab analysis to compare the four gypsum methods.',
  },
} as const;
