import type { Page } from '@playwright/test';

import { REPORT_CASES } from '../test/fixtures/reportCases';
import { buildSample } from '../test/fixtures/samples';
import { drawSignature } from './support/drawSignature';
import { pressButton } from './support/locators';
import type { PreviewApp } from './support/PreviewApp';
import { countInkPixels, listPdfImages, readPdfText } from './support/readPdf';
import { expect, test } from './support/test';

async function openFilledForm(page: Page, app: PreviewApp) {
  await app.open({ samples: [buildSample()], recommendations: [REPORT_CASES.baseSaturation] });
  await pressButton(page, /Talhão 4/);
  await pressButton(page, /^Lime/);
  await pressButton(page, 'New report');
  await page.getByRole('textbox', { name: 'Customer' }).fill('Farm A');
  await page.getByRole('textbox', { name: 'Technician name' }).fill('Tech B');
}

async function generateAndShare(page: Page, app: PreviewApp) {
  await pressButton(page, 'Generate PDF');
  await pressButton(page, 'Share');
  return app.downloadSharedPdf();
}

test('acceptance 9: the PDF shows the values, both IDs, the steps and the signature', async ({
  page,
  app,
}) => {
  await openFilledForm(page, app);
  await drawSignature(page);

  await pressButton(page, 'Generate PDF');
  await pressButton(page, 'Share');

  await expect(app.shareSheet).toBeVisible();
  const { fileName, path } = await app.downloadSharedPdf();
  expect(fileName).toMatch(/^Liming_Farm-A_Talhao-4_\d{4}-\d\d-\d\d\.pdf$/);
  const text = readPdfText(path);
  for (const expectedText of [
    'Customer Farm A',
    'Sample Talhão 4',
    'PRNT 85% 4.06 t/ha',
    '40 cm pit 130 g per pit',
    '3,500 pits 455 kg',
    'NC = max(0, T × (V2 − V1)/100) max(0, 10.3665 × (60 − 26.69)/100) 3.453 t/ha',
    'Tech B Responsible technician',
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(listPdfImages(path)).toHaveLength(1);
  expect(countInkPixels(path)).toBeGreaterThan(500);
});

test('a picked image is the signature of the PDF, scaled to fit its limit', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 2400, height: 600 });
  const buffer = await page.screenshot({ type: 'jpeg' });
  await page.setViewportSize({ width: 390, height: 844 });
  await openFilledForm(page, app);

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose image'),
  ]);
  await fileChooser.setFiles({ name: 'signature.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Clear', exact: true })).toBeVisible();
  const { path } = await generateAndShare(page, app);

  expect(listPdfImages(path)).toEqual([{ width: 1200, height: 300 }]);
});

test('a report opens and shares again from the history after a restart', async ({ page, app }) => {
  await openFilledForm(page, app);
  await pressButton(page, 'Generate PDF');
  await expect(page.getByRole('button', { name: 'Share' })).toBeVisible();

  await page.reload();
  await pressButton(page, /Talhão 4/);
  await pressButton(page, /^Lime/);
  await pressButton(page, /^Farm A/);
  await pressButton(page, 'Share');

  const { path } = await app.downloadSharedPdf();
  expect(readPdfText(path)).toContain('Customer Farm A');
});

test('a cancelled share keeps the PDF', async ({ page, app }) => {
  await openFilledForm(page, app);
  await pressButton(page, 'Generate PDF');
  await pressButton(page, 'Share');

  await app.cancelShare();

  await expect(app.shareSheet).toBeHidden();
  expect(await app.listFiles()).toHaveLength(1);
});
