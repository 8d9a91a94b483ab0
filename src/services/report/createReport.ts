import { createId } from '../../utils/createId';
import type { Locale } from '../../utils/i18n/locale';
import type { FileStorage, PdfWriter } from '../platform/files';
import type { Repository } from '../platform/repository';
import type { Recommendation } from '../records/recommendation';
import { renderReportHtml } from './document/renderReportHtml';
import { throwPdfError } from './PdfError';
import type { ReportDetails } from './reportDetails';

interface ReportRequest {
  recommendation: Recommendation;
  details: ReportDetails;
  signatureDataUri?: string;
  locale: Locale;
}

interface ReportServices {
  repository: Repository;
  pdfWriter: PdfWriter;
  fileStorage: FileStorage;
}

/**
 * Writes the PDF, then its row, and resolves the report's id. A failure leaves neither: it rejects
 * with a `PdfError` when the PDF failed, and otherwise with the error of the save.
 */
export async function createReport(
  { recommendation, details, signatureDataUri, locale }: ReportRequest,
  { repository, pdfWriter, fileStorage }: ReportServices,
): Promise<string> {
  const id = createId();
  const pdfUri = `reports/${id}.pdf`;
  const createdAt = new Date().toISOString();
  const html = renderReportHtml({ recommendation, details, signatureDataUri, createdAt }, locale);

  await pdfWriter.writePdf(html, pdfUri).catch(throwPdfError);
  try {
    await repository.insertReport({
      ...details,
      id,
      recommendationId: recommendation.id,
      signatureDataUri,
      html,
      pdfUri,
      createdAt,
    });
  } catch (error) {
    await fileStorage.deleteFile(pdfUri);
    throw error;
  }
  return id;
}
