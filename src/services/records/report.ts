/** What lists show of a report: everything but its signature and HTML, which are large. */
export interface ReportSummary {
  id: string;
  recommendationId: string;
  customerName: string;
  sampleLabel: string;
  technicianName: string;
  technicianReg: string;
  /** Relative to the app's documents directory, whose absolute path changes on iOS updates. */
  pdfUri: string;
  createdAt: string;
}

/** A signed report never changes: `html` serves its preview and recreates a missing PDF. */
export interface Report extends ReportSummary {
  signatureDataUri?: string;
  html: string;
}
