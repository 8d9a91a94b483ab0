import { DEFAULT_LIMING_FORM } from '../../src/services/liming/limingForm';
import { pressButton } from '../support/locators';
import { expect } from '../support/test';
import { defineScene, type SceneContext } from './support/defineScene';

async function openCropTable({ page, app, t }: SceneContext) {
  await app.open();
  await page.getByRole('tab', { name: t('common.tabs.tables') }).click();
}

async function searchCrops(context: SceneContext, query: string) {
  const { page, t } = context;
  await openCropTable(context);
  await page.getByLabel(t('crops.search.label')).fill(query);
  await expect(page.getByText(t('crops.group.cereals'))).toBeHidden();
}

defineScene('crops-table', openCropTable);

defineScene('crops-search', (context) => searchCrops(context, 'braquiaria'));

defineScene('crops-no-results', (context) => searchCrops(context, 'kiwizeiro'));

defineScene('crops-sheet', async (context) => {
  await openCropTable(context);
  await pressButton(context.page, /^(Maize|Milho) Ca/);
});

defineScene('crops-selector', async ({ page, app, t }) => {
  await app.open({ preferences: { limingForm: { ...DEFAULT_LIMING_FORM, cropId: 'maize' } } });
  await page.getByRole('tab', { name: t('common.tabs.calculate') }).click();
  await pressButton(page, `${t('liming.crop')}:`);
});
