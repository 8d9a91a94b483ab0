export const about = {
  title: 'About',
  tagline: 'Liming and gypsum recommendations for Brazilian soils',
  version: 'Version {{version}}',
  dataSection: 'Your data',
  privacy: {
    title: 'Everything stays on this phone',
    message:
      'Solalvo works offline, has no account and collects nothing. Nothing leaves the phone except a PDF that you choose to share.',
  },
  backup: {
    title: 'There is no cloud backup',
    message:
      'If you lose the phone or remove the app, your samples and reports go with it. To keep a report, share its PDF.',
  },
  sources: {
    liming: 'Sources for liming',
    gypsum: 'Sources for gypsum',
    tables: 'Sources of the tables',
    fertilityClasses: 'Fertility classes',
    resinClasses: 'Classes of pH in CaCl₂ and resin P',
    cropTargets: 'Crop targets',
    maxV: 'Maximum V of each crop',
    notice:
      'The coefficients come from transcriptions of these works. Each method’s information sheet says how far they were verified. The responsible technician answers for each recommendation.',
  },
  licences: {
    title: 'Licences',
    hint: 'The open-source fonts and libraries in this app',
  },
} as const;
