import type { Page } from '@playwright/test';

import type { SoilAttribute } from '../../src/services/soil/analysis';
import { getLocale } from '../../src/utils/i18n/locale';
import { getTextbox } from './locators';

/** Types each text into the editor's field for that attribute. */
export async function fillAnalysis(
  page: Page,
  texts: Partial<Record<SoilAttribute, string>>,
  t = getLocale('en').t,
): Promise<void> {
  for (const [attribute, text] of Object.entries(texts)) {
    await getTextbox(page, t(`soil.name.${attribute as SoilAttribute}`)).fill(text);
  }
}
