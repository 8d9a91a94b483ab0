export const gypsum = {
  title: 'Gypsum',
  resultTitle: 'Gypsum need · {{method}}',
  estimateTitle: 'Estimate from {{layer}} · {{method}}',
  subsoilLayer: '20–40 cm layer',
  indicated: 'Gypsum indicated',
  notAssessed: 'Subsoil not assessed',
  notIndicatedNote: 'not indicated',
  estimateNotice:
    'Only the 20–40 cm layer tells whether to apply gypsum. Without it, these doses are estimates.',
  addSubsoil: 'Add subsoil values',
  missingSubsoilInputs: 'Missing {{inputs}} in the subsoil',
  cropCycle: { label: 'Crop cycle', annual: 'Annual', perennial: 'Perennial' },
  cropCycleNote: { annual: 'annual crop', perennial: 'perennial crop' },
  criteria: {
    title: 'Subsoil criteria',
    rule: 'Indicated when any of these holds at 20–40 cm',
    measured: 'Measured: {{value}}',
  },
  quantityComingSoon: 'Quantity — coming soon',
  confirmEstimate: {
    title: 'Save an estimate?',
    message:
      'This dose comes from the {{layer}} layer. The report will make it conditional on the method’s criteria at 20–40 cm.',
    confirm: 'Save estimate',
  },
} as const;
