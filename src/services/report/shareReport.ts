import type { Services } from '../platform/services';
import type { Report } from '../records/report';
import { throwPdfError } from './PdfError';

/**
 * Opens the share sheet on the report's PDF. A missing file is first made again from the stored
 * HTML, which rejects with a `PdfError` when it fails.
 */
export async function shareReport(
  { html, pdfUri }: Report,
  fileName: string,
  { fileStorage, pdfWriter, sharer }: Pick<Services, 'fileStorage' | 'pdfWriter' | 'sharer'>,
): Promise<void> {
  const hasPdf = await fileStorage.hasFile(pdfUri);
  if (!hasPdf) await pdfWriter.writePdf(html, pdfUri).catch(throwPdfError);
  await sharer.sharePdf(pdfUri, fileName);
}
