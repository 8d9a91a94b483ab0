import type { Page } from '@playwright/test';

import { buildSample } from '../test/fixtures/samples';
import { openCalculator } from './support/calculators';
import { getTextbox, pressButton } from './support/locators';
import type { PreviewApp } from './support/PreviewApp';
import { expect, test } from './support/test';

/** T is 8 and V is 40 %, so a target of 65 % takes 2 t/ha. */
const SAMPLE = buildSample({ analysis: { Ca: 2.2, Mg: 1, K: 0, HAl: 4.8 } });

async function openQuantityForTwoTonnes(page: Page, app: PreviewApp): Promise<void> {
  await app.open({ samples: [SAMPLE] });
  await openCalculator(page, SAMPLE, 'Liming');
  await getTextbox(page, 'Target V2').fill('65');
  await expect(page.getByTestId('liming-result')).toContainText('2.00');
  await pressButton(page, 'Calculate quantity');
}

test('acceptance 6: 2 t/ha over 10 ha is 20 t', async ({ page, app }) => {
  await openQuantityForTwoTonnes(page, app);

  await page.getByRole('radio', { name: 'Total area' }).click();
  await getTextbox(page, 'Area').fill('10');

  await expect(getTextbox(page, 'Coverage')).toHaveValue('100');
  await expect(getTextbox(page, 'Depth')).toHaveValue('20');
  await expect(page.getByTestId('quantity-total')).toHaveText(/^Total product\s*20 t$/);
});

test('acceptance 7: 2 t/ha in a 4 × 4 × 4 dm pit is 64 g', async ({ page, app }) => {
  await openQuantityForTwoTonnes(page, app);

  await page.getByRole('radio', { name: 'Pit' }).click();
  for (const name of ['Length', 'Width', 'Depth']) await getTextbox(page, name).fill('4');

  await expect(page.getByTestId('quantity-dose')).toHaveText(/^Dose\s*64 g per pit$/);
});
