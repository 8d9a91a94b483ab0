import { MMOLC_SAMPLES } from '../test/fixtures/labSamples';
import { fillAnalysis } from './support/editor';
import { getButton, getTextbox } from './support/locators';
import { expect, test } from './support/test';

test.beforeEach(async ({ page, app }) => {
  await app.open({ preferences: { pHMethod: 'cacl2', pExtractor: 'resin' } });
  await getButton(page, 'Add sample').click();
});

test('acceptance 3: 2.5 cmolc/dm³ of Ca shows as 25 mmolc/dm³, and back as 2.5', async ({
  page,
}) => {
  const calcium = getTextbox(page, 'Calcium');
  await calcium.fill('2.5');

  await page.getByLabel('Unit of Calcium').selectOption('mmolc/dm³');
  await expect(calcium).toHaveValue('25');

  await page.getByLabel('Unit of Calcium').selectOption('cmolc/dm³');
  await expect(calcium).toHaveValue('2.5');
});

test('Next moves down the fields', async ({ page }) => {
  await getTextbox(page, 'Potassium').fill('26');

  await page.keyboard.press('Enter');

  await expect(getTextbox(page, 'Calcium')).toBeFocused();
});

test('Save scrolls the first error into view', async ({ page }) => {
  await fillAnalysis(page, { remainingP: '30' });

  await getButton(page, 'Save').click();

  await expect(page.getByText('Enter a code for this sample.')).toBeInViewport();
});

test('the draft survives a restart', async ({ page }) => {
  await fillAnalysis(page, { Ca: '12,28' });

  await page.reload();

  await expect(getTextbox(page, 'Calcium')).toHaveValue('12,28');
});

for (const { id, texts } of MMOLC_SAMPLES) {
  test(`${id}, typed into the cmolc fields, opens the unit mismatch dialog`, async ({ page }) => {
    await getTextbox(page, 'Sample code').fill(id);
    await fillAnalysis(page, texts);

    await getButton(page, 'Save').click();

    await expect(page.getByRole('dialog', { name: 'Check the units' })).toBeVisible();
  });
}
