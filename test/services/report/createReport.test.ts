import { createReport } from '../../../src/services/report/createReport';
import { PdfError } from '../../../src/services/report/PdfError';
import { getLocale } from '../../../src/utils/i18n/locale';
import { createFakeServices, DRAWN_SIGNATURE } from '../../fakes/createFakeServices';
import { REPORT_CASES, REPORT_DETAILS } from '../../fixtures/reportCases';

const recommendation = REPORT_CASES.baseSaturation;
const request = {
  recommendation,
  details: REPORT_DETAILS,
  signatureDataUri: DRAWN_SIGNATURE,
  locale: getLocale('en'),
};

async function createServices() {
  const services = createFakeServices();
  await services.repository.saveSample(recommendation.inputs.sample);
  await services.repository.insertRecommendation(recommendation);
  return services;
}

test('stores the details and the signature with the recommendation', async () => {
  const services = await createServices();

  const reportId = await createReport(request, services);

  expect(await services.repository.findReport(reportId)).toMatchObject({
    ...REPORT_DETAILS,
    recommendationId: recommendation.id,
    signatureDataUri: DRAWN_SIGNATURE,
    pdfUri: `reports/${reportId}.pdf`,
  });
});

test('stores the same HTML that the PDF was made from', async () => {
  const services = await createServices();

  const report = await services.repository.findReport(await createReport(request, services));

  expect([...services.files]).toEqual([[report?.pdfUri, report?.html]]);
});

test('a failed PDF rejects with a PdfError and stores no report', async () => {
  const services = await createServices();
  services.pdfWriter.writePdf.mockRejectedValueOnce(new Error('Conversion timed out.'));

  await expect(createReport(request, services)).rejects.toBeInstanceOf(PdfError);

  expect(await services.repository.listReports(recommendation.sampleId)).toEqual([]);
});

test('a failed save rejects with its own error and deletes the PDF', async () => {
  const services = await createServices();
  const saveError = new Error('Disk full.');
  jest.spyOn(services.repository, 'insertReport').mockRejectedValueOnce(saveError);

  await expect(createReport(request, services)).rejects.toBe(saveError);

  expect(services.files.size).toBe(0);
});
