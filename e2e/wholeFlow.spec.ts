import { DEFAULT_LIMING_FORM } from '../src/services/liming/limingForm';
import { LAB_SAMPLES } from '../test/fixtures/labSamples';
import { buildSample } from '../test/fixtures/samples';
import { drawSignature } from './support/drawSignature';
import { fillAnalysis } from './support/editor';
import { getButton, getTextbox, pressButton } from './support/locators';
import { listPdfImages, readPdfText } from './support/readPdf';
import { expect, test } from './support/test';

// The `test` fixture blocks every request that is not to the preview, and fails if one was made.
test('acceptance 12: offline, a lab sheet in mmolc becomes a signed PDF of 1.60 t/ha', async ({
  page,
  app,
}) => {
  const { texts } = LAB_SAMPLES.find(({ id }) => id === 'ibra-2025a-04');
  await app.open();

  await getButton(page, 'Add sample').click();
  await getTextbox(page, 'Sample code').fill('Gleba 4');
  await getTextbox(page, 'Customer').fill('Farm A');
  await page.getByRole('radio', { name: 'mmolc/dm³' }).click();
  await page.getByRole('radio', { name: 'in CaCl₂' }).click();
  await page.getByRole('radio', { name: 'Resin' }).click();
  await fillAnalysis(page, texts);
  await expect(page.getByTestId('index-cecPh7')).toContainText('73.20');
  await getButton(page, 'Save').click();

  await pressButton(page, /^Gleba 4/);
  await pressButton(page, /^Fertigram/);
  await expect(page.getByRole('button', { name: /^Calcium.*21 .*Medium/ })).toBeVisible();
  await getButton(page, 'Back').click();

  await pressButton(page, /^Liming/);
  await getTextbox(page, 'Target V2').fill('70');
  await expect(page.getByTestId('liming-result')).toContainText('1.60 t/ha');
  await getButton(page, 'Calculate quantity').click();
  await getTextbox(page, 'Area').fill('10');
  await getButton(page, 'Save recommendation').click();

  await getTextbox(page, 'Technician name').fill('Tech B');
  await drawSignature(page);
  await getButton(page, 'Generate PDF').click();
  await getButton(page, 'Share').click();

  const { path } = await app.downloadSharedPdf();
  expect(readPdfText(path)).toMatch(/Farm A.*Gleba 4.*1\.60 t\/ha.*16\.04 t.*Tech B/);
  expect(listPdfImages(path)).toHaveLength(1);
});

test('a saved sample is six taps from the share sheet', async ({ page, app }) => {
  await app.open({
    samples: [buildSample()],
    settings: { technicianName: 'Tech B' },
    preferences: { limingForm: { ...DEFAULT_LIMING_FORM, cropId: 'coffee' } },
  });

  await pressButton(page, /^Talhão 4/);
  await pressButton(page, /^Liming/);
  await getButton(page, 'Calculate quantity').click();
  await getTextbox(page, 'Area').fill('10');
  await getButton(page, 'Save recommendation').click();
  await getButton(page, 'Generate PDF').click();
  await getButton(page, 'Share').click();

  await expect(app.shareSheet).toBeVisible();
});
