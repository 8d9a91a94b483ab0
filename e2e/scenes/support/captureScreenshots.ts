import type { Page } from '@playwright/test';

import { getMaxFontScale } from '../../../src/components/theme/typography';

const MAX_PAGE_HEIGHT = 3200;

/** A variant with `isFullLength` grows the window until the screen no longer scrolls. */
const VARIANTS = [
  { name: 'light', width: 390, height: 844 },
  { name: 'dark', width: 390, height: 844, isDark: true },
  { name: 'tablet', width: 768, height: 1024 },
  { name: 'full', width: 390, height: 844, isFullLength: true },
  { name: 'narrow', width: 320, height: 568, isFullLength: true },
  // Last, because enlarging the text is not undone.
  { name: 'large-text', width: 390, height: 844, isFullLength: true, hasLargeText: true },
];

/** Imitates the phone's 200 % text size, which a browser does not have. */
async function enlargeText(page: Page): Promise<void> {
  const scaleByFontSize = Array.from({ length: 100 }, (_, fontSize) => getMaxFontScale(fontSize));
  await page.locator('[dir=auto], [dir=auto] span, input').evaluateAll((elements, scales) => {
    const sizes = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
    for (const { element, fontSize, lineHeight } of sizes) {
      // Text of a fixed bar carries a lower limit, which only the phone can read from its props.
      let scale = scales[Math.round(fontSize)];
      if (element.closest('[role=tablist]')) scale = 1.25;
      if (element.closest('[data-testid^=index-]')) scale = 1.1;
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
  }, scaleByFontSize);
}

function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const topLayer = document.querySelector('[role=dialog]') ?? document;
    const scrollViews = [...topLayer.querySelectorAll('div')].filter(
      (element) => getComputedStyle(element).overflowY === 'auto',
    );
    return Math.max(0, ...scrollViews.map((view) => view.scrollHeight - view.clientHeight));
  });
}

/** Writes screenshots/<variant>-<language>/<name>.png. VARIANTS=light,narrow selects variants. */
export async function captureScreenshots(page: Page, name: string, language: string) {
  const selectedNames = process.env.VARIANTS?.split(',');
  for (const { width, height, ...variant } of VARIANTS) {
    if (selectedNames && !selectedNames.includes(variant.name)) continue;
    await page.emulateMedia({ colorScheme: variant.isDark ? 'dark' : 'light' });
    await page.setViewportSize({ width, height });
    if (variant.hasLargeText) await enlargeText(page);
    if (variant.isFullLength) {
      const fullHeight = Math.min(height + (await measureHiddenHeight(page)), MAX_PAGE_HEIGHT);
      await page.setViewportSize({ width, height: fullHeight });
    }
    // Components that measure themselves render again after a resize.
    await page.waitForTimeout(150);
    await page.screenshot({ path: `screenshots/${variant.name}-${language}/${name}.png` });
  }
}
