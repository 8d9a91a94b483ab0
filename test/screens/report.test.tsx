import { act, fireEvent, screen } from '@testing-library/react-native';

import { PICKED_SIGNATURE } from '../fakes/createFakeServices';
import { ACID_ANALYSIS, buildSample } from '../fixtures/samples';
import { fillField, pressButton, user } from '../renderApp';
import { generateReport, openReportForm } from './reportFlow';

const settings = {
  technicianName: 'Tech B',
  technicianReg: 'CREA 000000',
  signatureDataUri: PICKED_SIGNATURE,
};

/** Makes the next PDF wait, and returns the function that lets it finish. */
function deferPdfWrite({ pdfWriter }: Awaited<ReturnType<typeof openReportForm>>) {
  let finishPdf = () => {};
  pdfWriter.writePdf.mockReturnValueOnce(new Promise((resolve) => (finishPdf = resolve)));
  return () => act(async () => finishPdf());
}

test('prefills the fields from the sample and Settings', async () => {
  await openReportForm({ settings });

  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Fazenda Boa Vista');
  expect(screen.getByLabelText('Sample ID')).toHaveDisplayValue('Talhão 4');
  expect(screen.getByLabelText('Technician name')).toHaveDisplayValue('Tech B');
  expect(screen.getByLabelText('Registration number')).toHaveDisplayValue('CREA 000000');
});

test('prefills a customer name that was corrected after the recommendation', async () => {
  await openReportForm({ sample: buildSample({ customerName: 'Farm A' }) });

  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Farm A');
});

test('prints a date and a location that were corrected after the recommendation', async () => {
  const sample = buildSample({ location: 'North slope', sampledAt: '2026-11-02' });
  await openReportForm({ sample, settings });

  expect(await generateReport()).toMatch(/North slope.*2 Nov 2026/s);
});

test('keeps the original customer once the sample holds other values', async () => {
  const analysis = { ...ACID_ANALYSIS, Ca: 3 };
  await openReportForm({ sample: buildSample({ customerName: 'Farm Z', analysis }) });

  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Fazenda Boa Vista');
});

test('says that the P extractor was changed after the recommendation', async () => {
  await openReportForm({
    sample: buildSample({ analysis: { ...ACID_ANALYSIS, pExtractor: 'resin' } }),
  });

  expect(screen.getByText('Based on earlier values')).toBeOnTheScreen();
});

test('a missing required field gets an error, and no PDF is made', async () => {
  const { pdfWriter } = await openReportForm();

  await pressButton('Generate PDF');

  expect(await screen.findByText('Enter the technician’s name.')).toBeOnTheScreen();
  expect(pdfWriter.writePdf).not.toHaveBeenCalled();
});

test('text over its limit gets an error while it is typed', async () => {
  await openReportForm();

  fillField('Registration number', '1'.repeat(41));

  expect(await screen.findByText('Use at most 40 characters. This has 41.')).toBeOnTheScreen();
});

test("closing a new report's preview returns to its recommendation", async () => {
  await openReportForm({ settings });
  fillField('Customer', 'Farm A');
  await generateReport();

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: /^Farm A/ })).toBeOnTheScreen();
});

test('the saved signature signs a report under the saved name', async () => {
  await openReportForm({ settings });

  expect(await generateReport()).toContain(PICKED_SIGNATURE);
});

test('the saved signature does not sign a report under another name', async () => {
  await openReportForm({ settings });

  fillField('Technician name', 'Tech C');

  expect(await generateReport()).not.toContain(PICKED_SIGNATURE);
});

test('the saved registration is not printed under another name', async () => {
  await openReportForm({ settings });

  fillField('Technician name', 'Tech C');

  expect(await generateReport()).not.toContain('CREA 000000');
});

test('the first report keeps the technician in Settings without another tap', async () => {
  const { settingsStorage } = await openReportForm();
  fillField('Technician name', 'Tech B');
  fillField('Registration number', 'CREA 000000');
  await pressButton('Choose image');

  await generateReport();

  expect(await settingsStorage.settings.read()).toMatchObject(settings);
});

test('the offer to keep the technician can be declined', async () => {
  const { settingsStorage } = await openReportForm();
  fillField('Technician name', 'Tech B');
  await user.press(screen.getByRole('checkbox', { name: /Keep in Settings/ }));

  await generateReport();

  expect(await settingsStorage.settings.read()).toMatchObject({ technicianName: '' });
});

test('a report under another name leaves the saved technician as it is', async () => {
  const { settingsStorage } = await openReportForm({ settings });
  fillField('Technician name', 'Tech C');

  await generateReport();

  expect(await settingsStorage.settings.read()).toMatchObject(settings);
});

test('the button shows progress while the PDF is made', async () => {
  deferPdfWrite(await openReportForm({ settings }));

  await pressButton('Generate PDF');

  expect(screen.getByRole('button', { name: 'Generating PDF…' })).toBeBusy();
});

test('a double tap makes one report', async () => {
  const { repository } = await openReportForm({ settings });
  const button = screen.getByRole('button', { name: 'Generate PDF' });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByTestId('report-preview');
  expect(await repository.listReports('sample-1')).toHaveLength(1);
});

test('after a failed PDF, a retry has the same fields and signature', async () => {
  const { pdfWriter } = await openReportForm();
  fillField('Technician name', 'Tech B');
  await pressButton('Choose image');
  pdfWriter.writePdf.mockRejectedValueOnce(new Error('Conversion timed out.'));
  await pressButton('Generate PDF');
  await screen.findByText('Could not generate the PDF');

  const html = await generateReport();

  expect(html).toContain('Tech B');
  expect(html).toContain(PICKED_SIGNATURE);
});

test('full storage shows "Could not save" and keeps the form', async () => {
  const { repository } = await openReportForm({ settings });
  jest.spyOn(repository, 'insertReport').mockRejectedValue(new Error('Disk full.'));
  fillField('Customer', 'Farm A');

  await pressButton('Generate PDF');

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Farm A');
});

test('a failure to keep the technician is shown before any report is made', async () => {
  const { keyValueStore, files } = await openReportForm();
  keyValueStore.setItem.mockRejectedValue(new Error('Disk full.'));
  fillField('Technician name', 'Tech B');

  await pressButton('Generate PDF');

  expect(await screen.findByText('Could not save')).toBeOnTheScreen();
  expect(files.size).toBe(0);
});

test('leaving a filled form asks first', async () => {
  await openReportForm();
  fillField('Technician name', 'Tech B');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('leaving an untouched form does not ask', async () => {
  await openReportForm({ settings });

  await pressButton('Close');

  expect(await screen.findByRole('button', { name: 'New report' })).toBeOnTheScreen();
});

test('a PDF that finishes after the form was left does not change the screen', async () => {
  const finishPdf = deferPdfWrite(await openReportForm({ settings }));
  await pressButton('Generate PDF');
  await pressButton('Close');

  await finishPdf();

  expect(screen.getByRole('button', { name: 'New report' })).toBeOnTheScreen();
});
