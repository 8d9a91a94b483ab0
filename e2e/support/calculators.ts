import type { Page } from '@playwright/test';

import type { Sample } from '../../src/services/records/sample';

/** Opens Liming or Gypsum from the sample list. `tileTitle` is in the app's language. */
export async function openCalculator(page: Page, sample: Sample, tileTitle: string): Promise<void> {
  await page.getByRole('button', { name: sample.code }).click();
  await page.getByRole('button', { name: new RegExp(`^${tileTitle} \\d`) }).click();
}
