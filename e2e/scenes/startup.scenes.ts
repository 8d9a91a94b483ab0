import { expect } from '../support/test';
import { defineScene } from './support/defineScene';

defineScene('startup-loading', async ({ page, app }) => {
  await app.open({ faults: ['slowLoading'] });
  await expect(page.getByRole('progressbar')).toBeVisible();
});

defineScene('startup-unreadable-data', async ({ page, app, t }) => {
  await app.open({ faults: ['unopenableDatabase'] });
  await expect(page.getByText(t('common.failure.unreadableData.title'))).toBeVisible();
});

defineScene('startup-newer-data', async ({ page, app, t }) => {
  await app.open({ faults: ['newerDatabase'] });
  await expect(page.getByText(t('common.failure.newerData.title'))).toBeVisible();
});
