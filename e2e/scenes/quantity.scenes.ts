import { DEFAULT_LIMING_FORM, type LimingForm } from '../../src/services/liming/limingForm';
import type { QuantityMode } from '../../src/services/quantity/geometry';
import type { QuantityField } from '../../src/services/quantity/quantityFields';
import { buildSample } from '../../test/fixtures/samples';
import { pressButton } from '../support/locators';
import { expect } from '../support/test';
import { defineScene, type SceneContext } from './support/defineScene';

const PIT_TEXTS = { length: '4', width: '4', depth: '4', pitCount: '3500' };

async function openQuantity(
  { page, app, t }: SceneContext,
  quantityMode: QuantityMode,
  texts: Partial<Record<QuantityField, string>> = {},
  limingChanges: Partial<LimingForm> = {},
): Promise<void> {
  const limingForm = {
    ...DEFAULT_LIMING_FORM,
    cropId: 'coffee',
    texts: { prnt: '85' },
    ...limingChanges,
  };
  await app.open({ samples: [buildSample()], preferences: { limingForm, quantityMode } });
  await page.getByRole('tab', { name: t('common.tabs.calculate') }).click();
  await pressButton(page, t('calculator.calculateQuantity'));
  await expect(page.getByRole('heading', { name: t('quantity.title') })).toBeVisible();
  for (const [field, text] of Object.entries(texts)) {
    const name = t(`quantity.field.${field}`);
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

const pressSave = ({ page, t }: SceneContext) => pressButton(page, t('calculator.save'));

defineScene('quantity-pit-empty', (context) => openQuantity(context, 'pit'));

defineScene('quantity-pit', (context) => openQuantity(context, 'pit', PIT_TEXTS));

defineScene('quantity-plant', (context) =>
  openQuantity(context, 'plant', { crownArea: '300', plantDepth: '0,7', plantCount: '2000' }),
);

defineScene('quantity-area', (context) => openQuantity(context, 'area', { areaHa: '12,5' }));

defineScene('quantity-area-fixed-depth', (context) =>
  openQuantity(
    context,
    'area',
    { areaHa: '1000000', coveragePct: '60' },
    { methodId: 'incaper2013', layerDepthCm: 30, texts: { requiredV: '80' } },
  ),
);

defineScene('quantity-rectangular-furrow', (context) =>
  openQuantity(context, 'furrowRect', { width: '10', depth: '1,5' }),
);

defineScene('quantity-triangular-furrow', (context) =>
  openQuantity(context, 'furrowTri', { width: '5', depth: '4', furrowLengthM: '2500' }),
);

defineScene('quantity-mix-steps', async (context) => {
  const texts = { firstCaoPct: '50', firstMgoPct: '2', secondCaoPct: '30', secondMgoPct: '18' };
  await openQuantity(context, 'pit', PIT_TEXTS, { methodId: 'caMgBalance', texts });
  await pressButton(context.page, context.t('calculation.showSteps'));
});

defineScene('quantity-sizes-in-cm', async (context) => {
  await openQuantity(context, 'pit', { length: '40', width: '40', depth: '8' });
  await expect(context.page.getByText(context.t('quantity.suggestCm'))).toHaveCount(2);
});

defineScene('quantity-converted-sizes', async (context) => {
  await openQuantity(context, 'pit', { length: '4', width: '4', depth: '40' });
  await pressButton(context.page, context.t('quantity.readAsCm'));
  await context.page
    .getByRole('button', { name: context.t('quantity.undoConversion') })
    .scrollIntoViewIfNeeded();
});

defineScene('quantity-small-crown', async (context) => {
  await openQuantity(context, 'plant', { crownArea: '3', plantDepth: '2' });
  await context.page
    .getByRole('button', { name: context.t('quantity.readAsSquareMetres') })
    .scrollIntoViewIfNeeded();
});

defineScene('quantity-area-required', async (context) => {
  await openQuantity(context, 'area');
  await pressSave(context);
  await expect(context.page.getByText(context.t('common.valueRequired'))).toBeVisible();
});

defineScene('quantity-save-error', async (context) => {
  await openQuantity(context, 'pit', PIT_TEXTS);
  await context.app.setFaults(['fullStorage']);
  await pressSave(context);
  await expect(context.page.getByText(context.t('common.saveError.title'))).toBeVisible();
});
