import { z } from 'zod';

/** What lists show of a report: everything but its signature and HTML, which are large. */
export const reportSummarySchema = z.object({
  id: z.string(),
  recommendationId: z.string(),
  customerName: z.string(),
  sampleLabel: z.string(),
  technicianName: z.string(),
  technicianReg: z.string(),
  /** Relative to the app's documents directory, whose absolute path changes on iOS updates. */
  pdfUri: z.string(),
  createdAt: z.iso.datetime(),
});
export type ReportSummary = z.infer<typeof reportSummarySchema>;

/** A signed report never changes: `html` serves its preview and recreates a missing PDF. */
export interface Report extends ReportSummary {
  signatureDataUri?: string;
  html: string;
}
