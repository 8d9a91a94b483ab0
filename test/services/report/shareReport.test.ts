import { PdfError } from '../../../src/services/report/PdfError';
import { shareReport } from '../../../src/services/report/shareReport';
import { createFakeFileServices } from '../../fakes/createFakeFileServices';
import { buildReport } from '../../fixtures/history';

const report = buildReport();

test('shares an existing PDF without making it again', async () => {
  const services = createFakeFileServices();
  services.files.set(report.pdfUri, 'original PDF');

  await shareReport(report, 'name.pdf', services);

  expect(services.sharer.sharePdf).toHaveBeenCalledWith(report.pdfUri, 'name.pdf');
  expect(services.files.get(report.pdfUri)).toBe('original PDF');
});

test('makes a missing PDF again from the stored HTML', async () => {
  const services = createFakeFileServices();

  await shareReport(report, 'name.pdf', services);

  expect(services.files.get(report.pdfUri)).toBe(report.html);
});

test('rejects with a PdfError when a missing PDF cannot be made again', async () => {
  const services = createFakeFileServices();
  services.pdfWriter.writePdf.mockRejectedValueOnce(new Error('Conversion failed.'));

  await expect(shareReport(report, 'name.pdf', services)).rejects.toBeInstanceOf(PdfError);
});

test('a failed share keeps the PDF', async () => {
  const services = createFakeFileServices();
  services.sharer.sharePdf.mockRejectedValueOnce(new Error('No activity found.'));

  await expect(shareReport(report, 'name.pdf', services)).rejects.toThrow('No activity found.');

  expect(services.files.has(report.pdfUri)).toBe(true);
});
