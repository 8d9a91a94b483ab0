export const FAULT_LABELS = {
  fullStorage: 'Full storage',
  unopenableDatabase: 'Database cannot open (after a restart)',
  newerDatabase: 'Newer database (after a restart)',
  failedReads: 'Failed reads',
  slowLoading: 'Slow loading',
  pdfFailure: 'PDF failure',
  slowPdf: 'Slow PDF',
  shareFailure: 'Share failure',
  deniedPhotoPermission: 'Denied photo permission',
  renderError: 'Render error (in the date picker and the report preview)',
};

export type Fault = keyof typeof FAULT_LABELS;
