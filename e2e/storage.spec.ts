import { buildSample } from '../test/fixtures/samples';
import { drawSignature } from './support/drawSignature';
import { expect, test } from './support/test';

test('a drawn signature and the language survive a restart', async ({ page, app }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Add your details' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Tech B');
  await drawSignature(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('radio', { name: 'Português' }).click();

  await page.reload();
  await page.getByRole('tab', { name: 'Ajustes' }).click();
  await expect(page.getByRole('img', { name: 'Assinatura salva' })).toBeVisible();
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
  await page.getByRole('button', { name: 'Load example samples' }).click();
  await expect(page.getByText('4/10')).toBeVisible();
});
