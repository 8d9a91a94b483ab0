import { buildSample } from '../test/fixtures/samples';
import { drawSignature } from './support/drawSignature';
import { pressButton } from './support/locators';
import { expect, test } from './support/test';

test('a drawn signature survives a restart', async ({ page, app }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, 'Add your details');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tech B');
  await drawSignature(page);
  await pressButton(page, 'Save');
  await page.getByRole('img', { name: 'Saved signature' }).waitFor();

  await page.reload();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('img', { name: 'Saved signature' })).toBeVisible();
});

test('the language survives a restart', async ({ page, app }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Português' }).click();
  await page.getByRole('tab', { name: 'Ajustes' }).waitFor();

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Ajustes' })).toBeVisible();
});

test('expo-sqlite refuses an 11th sample', async ({ page, app }) => {
  const samples = Array.from({ length: 11 }, (_, index) => buildSample({ id: `${index}` }));
  await expect(app.open({ samples })).rejects.toThrow();
  await page.reload();
  await expect(page.getByText('10/10')).toBeVisible();
});

test('a database that another tab holds gives an error with Retry', async ({ context, app }) => {
  await app.open();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('the preview controls load the example samples', async ({ page, app }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await app.open();
  await pressButton(page, 'Load example samples');
  await expect(page.getByText('4/10')).toBeVisible();
});
