import type { Page } from '@playwright/test';

import { matchLanguage } from '../../../src/utils/i18n/language';
import { getLocale, type Locale } from '../../../src/utils/i18n/locale';
import type { PreviewApp } from '../../support/PreviewApp';
import { expect, test } from '../../support/test';
import { captureScreenshots } from './captureScreenshots';
import { findAccessibilityViolations } from './findAccessibilityViolations';

export interface SceneContext extends Locale {
  page: Page;
  app: PreviewApp;
}

/**
 * Declares one state of one screen. `npm run screenshots` captures it in every variant, and
 * `npm run test:e2e` scans it for accessibility violations.
 */
export function defineScene(name: string, reachState: (context: SceneContext) => Promise<void>) {
  test(name, async ({ page, app, locale: languageTag }, testInfo) => {
    const locale = getLocale(matchLanguage([languageTag]));
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await reachState({ page, app, ...locale });
    await page.evaluate(() => document.fonts.ready);

    if (testInfo.project.metadata.capturesScreenshots) {
      await captureScreenshots(page, name, locale.language);
    } else {
      expect(await findAccessibilityViolations(page)).toEqual([]);
    }
  });
}
