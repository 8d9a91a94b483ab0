import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import { LANGUAGE_TAGS } from '../src/utils/i18n/language';

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  testMatch: '*.scenes.ts',
  projects: Object.entries(LANGUAGE_TAGS).map(([language, locale]) => ({
    name: language,
    use: { locale, deviceScaleFactor: 2 },
    metadata: { capturesScreenshots: true },
  })),
});
