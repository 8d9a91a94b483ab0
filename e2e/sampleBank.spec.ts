import { buildSamples } from '../test/fixtures/samples';
import { pressButton } from './support/locators';
import { swipeLeft } from './support/swipeLeft';
import { expect, test } from './support/test';

test('acceptance 1: a fresh install has no samples and a 0/10 counter', async ({ page, app }) => {
  await app.open();

  await expect(page.getByText('No samples yet')).toBeVisible();
  await expect(page.getByText('0/10')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Add sample' })).toBeEnabled();
});

test('acceptance 2: a full bank disables Add until a sample is deleted', async ({ page, app }) => {
  await app.open({ samples: buildSamples(10) });
  const addButton = page.getByRole('button', { name: 'Add sample' });
  const fullMessage = page.getByText('Sample bank full (10). Delete one to add more.');

  await addButton.click({ force: true });
  await expect(addButton).toBeDisabled();
  await expect(fullMessage).toBeVisible();

  await swipeLeft(page.getByRole('button', { name: 'Talhão 9' }));
  await pressButton(page, 'Delete');
  await page
    .getByRole('dialog', { name: 'Delete “Talhão 9”?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('9/10')).toBeVisible();
  await expect(page.getByText('Talhão 9')).toBeHidden();
  await expect(fullMessage).toBeHidden();
  await expect(addButton).toBeEnabled();
});

test('the last card scrolls clear of the floating Add button', async ({ page, app }) => {
  await app.open({ samples: buildSamples(9) });
  const lastCard = page.getByRole('button', { name: 'Talhão 1' });

  await page.getByRole('button', { name: 'Talhão 9' }).hover();
  await page.mouse.wheel(0, 5000);

  await expect(async () => {
    const cardBottom = await lastCard.evaluate((card) => card.getBoundingClientRect().bottom);
    const buttonTop = await page
      .getByRole('button', { name: 'Add sample' })
      .evaluate((button) => button.getBoundingClientRect().top);
    expect(cardBottom).toBeLessThan(buttonTop);
  }).toPass({ timeout: 5000 });
});
