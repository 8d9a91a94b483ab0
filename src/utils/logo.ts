/** The mark of assets/logo.svg in a 96 × 96 box, for the screens and the report. */
export const LOGO_PATHS = [
  { d: 'M12 48a36 36 0 0 0 72 0z', fill: '#B5502A' },
  { d: 'M23 48a25 25 0 0 0 50 0z', fill: '#E39A45' },
  { d: 'M35 48a13 13 0 0 0 26 0z', fill: '#FFFFFF' },
  { d: 'M46 33h4v15h-4z', fill: '#7FD0A0' },
  { d: 'M48 37C48 24 55 16 69 16C69 29 61 37 48 37Z', fill: '#7FD0A0' },
  { d: 'M48 41C48 31 42 25 31 25C31 35 37 41 48 41Z', fill: '#4FAF7B' },
] as const;

export const LOGO_BACKGROUND = '#2A1A12';
