import { ACID_ANALYSIS, buildSample } from '../test/fixtures/samples';
import { openCalculator } from './support/calculators';
import { pressButton } from './support/locators';
import { expect, test } from './support/test';

test('acceptance 4: base saturation gives 2.40 t/ha, and 3.00 t/ha at PRNT 80', async ({
  page,
  app,
}) => {
  // T is 8 and V is 40 %.
  const sample = buildSample({ analysis: { Ca: 2.2, Mg: 0.9, K: 39.1, HAl: 4.8 } });
  await app.open({ samples: [sample] });
  await openCalculator(page, sample, 'Liming');

  await pressButton(page, 'Crop:');
  await page.getByLabel('Search crops').fill('banana');
  await pressButton(page, /^Banana/);
  await page.getByRole('radio', { name: /^Base saturation/ }).click();

  const result = page.getByTestId('liming-result');
  await expect(page.getByRole('textbox', { name: 'Target V2' })).toHaveValue('70');
  await expect(page.getByRole('textbox', { name: 'PRNT' })).toHaveValue('100');
  await expect(result).toContainText('2.40 t/ha');

  await page.getByRole('textbox', { name: 'PRNT' }).fill('80');

  await expect(result).toContainText('3.00 t/ha');
});

test('acceptance 5: a soil above its target needs 0 t/ha', async ({ page, app }) => {
  // V is 75 %.
  const sample = buildSample({ analysis: { Ca: 4.4, Mg: 1.5, K: 39.1, HAl: 2 } });
  await app.open({ samples: [sample] });
  await openCalculator(page, sample, 'Liming');

  await page.getByRole('textbox', { name: 'Target V2' }).fill('60');

  const result = page.getByTestId('liming-result');
  await expect(result.getByText('0 t/ha', { exact: true })).toBeVisible();
  await expect(result.getByText('Liming not required')).toBeVisible();
});

test('acceptance 8: a sample without Al blocks the 1999 method', async ({ page, app }) => {
  const sample = buildSample({ analysis: { ...ACID_ANALYSIS, Al: undefined } });
  await app.open({ samples: [sample] });
  await openCalculator(page, sample, 'Liming');

  await page.getByRole('radio', { name: /^Al and Ca\+Mg, 1999/ }).click();

  await expect(page.getByRole('radio', { checked: true })).toContainText('Missing Al');
  await expect(page.getByRole('button', { name: 'Calculate quantity' })).toBeDisabled();

  await pressButton(page, 'Add Al');

  await expect(page.getByRole('textbox', { name: 'Aluminium', exact: true })).toBeFocused();
});

test('acceptance 10: "Use as target" fills V2 with the required V of the crop', async ({
  page,
  app,
}) => {
  await app.open({ samples: [buildSample()] });
  await page.getByRole('tab', { name: 'Tables' }).click();

  await page.getByLabel('Search crops').fill('cafe');
  await pressButton(page, /^Coffee/);
  await pressButton(page, 'Use as target');

  await expect(page.getByRole('radio', { name: 'Liming', exact: true })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Target V2' })).toHaveValue('60');
});

test('acceptance 11: each gypsum method gives a need, and quantity is coming soon', async ({
  page,
  app,
}) => {
  const analysis = { ...ACID_ANALYSIS, Ca: 0.9, clayPct: 40 };
  const sample = buildSample({ analysis });
  await app.open({ samples: [sample] });
  await openCalculator(page, sample, 'Gypsum');

  const expectedNeeds = {
    'Alvarez, 1999': '0.89',
    'Sousa and Lobato, 2004': '2.00',
    'Vitti, 2008': '5.73',
    'Caires and Guimarães, 2018': '3.71',
  };
  for (const [name, expectedNeed] of Object.entries(expectedNeeds)) {
    await page.getByRole('radio', { name }).click();
    await expect(page.getByTestId('gypsum-result')).toContainText(`${name}${expectedNeed} t/ha`);
  }
  await expect(page.getByRole('button', { name: 'Quantity — coming soon' })).toBeDisabled();
});

test('"Use as target" brings V2 into view in a scrolled Calculate tab', async ({ page, app }) => {
  await app.open({ samples: [buildSample()] });
  const targetField = page.getByRole('textbox', { name: 'Target V2' });
  await page.getByRole('tab', { name: 'Calculate' }).click();
  await page.getByRole('radio', { name: /^Ca\/Mg balance/ }).click();
  await page.getByRole('button', { name: /^About this method/ }).scrollIntoViewIfNeeded();
  await expect(targetField).not.toBeInViewport();
  await page.getByRole('tab', { name: 'Tables' }).click();

  await pressButton(page, /^Maize/);
  await pressButton(page, 'Use as target');

  await expect(targetField).toBeInViewport();
});
