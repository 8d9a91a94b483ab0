import type { Page } from '@playwright/test';

import { buildSample } from '../test/fixtures/samples';
import { pressButton } from './support/locators';
import { expect, test } from './support/test';

async function openFertigram(page: Page) {
  await pressButton(page, 'Talhão 4');
  await pressButton(page, 'Fertigram');
}

test('a bar grows to its value’s position on the track', async ({ page, app }) => {
  await app.open({ samples: [buildSample({ analysis: { Ca: 1.8 } })] });

  await openFertigram(page);

  const shapes = page.getByRole('button', { name: /^Calcium/ }).locator('rect');
  const measureBarLength = () =>
    shapes.evaluateAll(
      ([track, bar]) => bar?.getBoundingClientRect().width / track?.getBoundingClientRect().width,
    );
  await expect.poll(measureBarLength).toBeCloseTo(0.5);
});

test('"Add value" on V opens the editor on the value that V lacks', async ({ page, app }) => {
  await app.open({ samples: [buildSample({ analysis: { Ca: 1.8, Mg: 0.9, K: 26 } })] });
  await openFertigram(page);

  await pressButton(page, /^Base saturation.*Add value$/);

  await expect(page.getByRole('textbox', { name: 'Potential acidity', exact: true })).toBeFocused();
});
