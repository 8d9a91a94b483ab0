const FURROW_UNITS =
  'W and D are the furrow’s sizes in dm, the layer is in cm and n is the length in m.';

export const report = {
  signature: {
    label: 'Signature',
    prompt: 'Sign here with your finger',
    emptyPad: 'Signature pad, empty',
    drawn: 'Signature pad, signed',
    image: 'Signature image',
    chooseImage: 'Choose image',
    undo: 'Undo last stroke',
    clearDrawing: 'Clear signature',
    clearImage: 'Clear',
    permissionDenied:
      'Solalvo has no access to your photos. Draw the signature, or allow access in the phone’s settings.',
    tooLarge:
      'This image is over {{maxKb}} kB. Crop it closer to the signature, or draw the signature.',
    unreadable: 'This image could not be read. Choose another one, or draw the signature.',
  },
  form: {
    title: 'Report',
    saved: { liming: 'Liming recommendation saved', gypsum: 'Gypsum recommendation saved' },
    customerSection: 'Customer and sample',
    label: {
      customerName: 'Customer',
      sampleLabel: 'Sample ID',
      technicianName: 'Technician name',
      technicianReg: 'Registration number',
    },
    required: {
      customerName: 'Enter the customer’s name.',
      technicianName: 'Enter the technician’s name.',
    },
    registrationPlaceholder: 'CREA or CFTA',
    signatureHint: {
      optional: 'Optional. Without it, the PDF has a blank line to sign by hand.',
      saved: 'This is the signature saved in Settings. Clear it to draw another.',
      otherName: 'The signature saved in Settings is used only with the saved name.',
    },
    keepTechnician: 'Keep in Settings',
    keepTechnicianDescription: 'Fills in name, registration and signature next time.',
    generate: 'Generate PDF',
    generating: 'Generating PDF…',
  },
  pdfError: {
    title: 'Could not generate the PDF',
    message: 'Nothing was lost. Try again, and if it keeps failing, free up storage on the phone.',
  },
  preview: {
    title: 'Report preview',
    savedOn: 'PDF saved on {{date}}',
    share: 'Share',
    openSample: 'Go to sample',
    shareError: {
      title: 'Could not share',
      message: 'The report is still saved. Try again, and if it keeps failing, free up storage.',
    },
  },
  recommendation: {
    title: 'Recommendation',
    earlierValues:
      'The sample was edited after this recommendation, which keeps the values that it was made from.',
    reports: 'Reports',
    noReports: 'No PDF yet. Tap New report to sign one and send it.',
    parameters: 'Method and targets',
    newReport: 'New report',
  },
  outcome: {
    title: {
      liming: 'Liming recommendation',
      gypsum: 'Gypsum recommendation',
      gypsumEstimate: 'Gypsum estimate',
    },
    need: 'Need for {{layer}}',
    needAtPrnt: 'Need for {{layer}}, PRNT {{prnt}}%',
    subsoilNeed: 'Need for 20–40 cm',
    estimate: 'Estimate from the {{layer}} layer',
    dose: 'Dose, {{geometry}}',
    total: 'Total for {{extent}}',
    currentV: 'Base saturation is {{currentV}}%.',
    projectedV: 'Expected base saturation after liming: {{projectedV}}% (now\u00a0{{currentV}}%).',
    indication: {
      indicated: 'The 20–40 cm layer meets at least one criterion of the method.',
      notIndicated: 'The 20–40 cm layer meets no criterion of the method.',
      notAssessed:
        'Apply this dose only if an analysis of the 20–40 cm layer meets at least one criterion of the method.',
      zeroEstimate:
        'This estimate does not rule gypsum out. It is indicated if an analysis of the 20–40 cm layer meets at least one criterion of the method.',
    },
  },
  parameter: {
    method: 'Method',
    crop: 'Crop',
    requiredV: 'Target V2',
    caMgSum: 'Target Ca+Mg (X)',
    maxAlSaturation: 'Maximum Al saturation (mt)',
    cecShares: 'Targets in the CEC',
    limestone: 'Limestone',
    application: 'Application',
  },
  origin: { cropTable: 'from the crop table', technician: 'set by the technician' },
  application: { surface: 'On the surface', incorporated: 'Incorporated to {{depth}} cm' },
  document: {
    issuedOn: 'Issued on {{date}}',
    customer: 'Customer',
    sample: 'Sample',
    location: 'Location',
    sampled: 'Sampled',
    layersWithSubsoil: '{{layer}} and 20–40 cm',
    criteria: { condition: 'Criterion', measuredValue: 'Measured', verdict: 'Result' },
    warning: 'Warning:',
    analysis: 'Soil analysis and fertigram',
    calculation: 'Calculation',
    layer: {
      topsoil: 'The values are those of the surface sample.',
      subsoil: 'The values are those of the 20–40 cm layer.',
    },
    units: {
      soil: 'The steps take cations in cmolc/dm³, K in mg/dm³ and clay in %.',
      pit: 'L, W and D are the pit’s sizes in dm, the layer is in cm and n is the number of pits.',
      furrowRect: FURROW_UNITS,
      furrowTri: FURROW_UNITS,
      plant:
        'The crown is in dm², the depth D in dm and the layer in cm; n is the number of plants.',
      area: 'The depth D and the layer are in cm, the coverage in % and the area in ha.',
    },
    sources: 'Sources',
    continued: 'Calculation, sources and signature on the next page',
    calculatedOn: 'Calculated with Solalvo on {{date}}',
  },
  source: {
    method: 'Method: {{source}}.',
    cropTargets: 'Crop targets ({{targets}}): Quadro 8.1 of the 5ª Aproximação (CFSEMG, 1999).',
    maxV: 'Maximum V: reference limit from Pauletti & Motta (2019).',
    classes: 'Fertility classes, not specific to the crop: {{sources}}.',
    evidence: {
      confirmed:
        'Solalvo takes tables and coefficients from secondary sources; for this method, two or more agree.',
      singleSource:
        'Solalvo takes tables and coefficients from secondary sources; this method relies on a single one.',
    },
  },
} as const;
