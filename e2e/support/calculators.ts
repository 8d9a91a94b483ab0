import type { Page } from '@playwright/test';

import type { Sample } from '../../src/services/records/sample';
import { pressButton } from './locators';

/** Opens Liming or Gypsum from the sample list. `tileTitle` is in the app's language. */
export async function openCalculator(page: Page, sample: Sample, tileTitle: string): Promise<void> {
  await pressButton(page, sample.code);
  await pressButton(page, new RegExp(`^${tileTitle} \\d`));
}
