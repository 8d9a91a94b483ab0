import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_SIZE } from '../../../src/components/theme/metrics';

const CONTROL_SELECTOR = 'input, select, [role=button], [role=radio], [role=tab], [role=checkbox]';

/** `UnitSelector` lays a transparent select over its visible text, which axe checks separately. */
function isTransparentSelectText({ id, html }: { id: string; html: string }): boolean {
  return id === 'color-contrast' && html.startsWith('<select');
}

async function findSeriousViolations(axe: AxeBuilder): Promise<string[]> {
  // The report preview is a sandboxed frame, in which no script can run.
  const { violations } = await axe.setLegacyMode().options({ iframes: false }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => ({ id, ...node })))
    .filter((violation) => !isTransparentSelectText(violation))
    .map(({ id, html, failureSummary }) => `${id}: ${html} ${failureSummary}`);
}

function findSmallTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          // A virtualized list can unmount a row after the locator has matched it.
          .filter((control) => control.isConnected)
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map((control) => `touch-target: ${control.ariaLabel ?? control.textContent}`),
      MIN_TOUCH_SIZE,
    );
}

/** Scans the page with axe in both themes, and measures its touch targets. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const violations = await findSmallTouchTargets(page);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    violations.push(...(await findSeriousViolations(new AxeBuilder({ page }))));
  }
  return violations;
}
