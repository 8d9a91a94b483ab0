import { screen } from '@testing-library/react-native';

import { buildReport } from '../fixtures/history';
import { pressButton } from '../renderApp';
import { openRecommendation } from './reportFlow';

const report = buildReport();

async function openPreview() {
  const services = await openRecommendation({ reports: [report] });
  await pressButton(/^Farm A/);
  await screen.findByTestId('report-preview');
  return services;
}

test('shows the stored HTML', async () => {
  await openPreview();

  expect(screen.getByTestId('report-preview')).toHaveProp('html', report.html);
});

test('Share opens the share sheet on the PDF, under a readable name', async () => {
  const { sharer } = await openPreview();

  await pressButton('Share');

  expect(sharer.sharePdf).toHaveBeenCalledWith(
    report.pdfUri,
    expect.stringMatching(/^Liming_Farm-A_Talhao-4_/),
  );
});

test('a failed share is shown', async () => {
  const { sharer } = await openPreview();
  sharer.sharePdf.mockRejectedValueOnce(new Error('No activity found.'));

  await pressButton('Share');

  expect(await screen.findByText('Could not share')).toBeOnTheScreen();
});

test('a missing PDF that cannot be made again is shown as a PDF failure', async () => {
  const { pdfWriter } = await openPreview();
  pdfWriter.writePdf.mockRejectedValueOnce(new Error('Conversion failed.'));

  await pressButton('Share');

  expect(await screen.findByText('Could not generate the PDF')).toBeOnTheScreen();
});

test('"Go to sample" opens the sample', async () => {
  await openPreview();

  await pressButton('Go to sample');

  expect(await screen.findByRole('button', { name: 'Edit sample' })).toBeOnTheScreen();
});
