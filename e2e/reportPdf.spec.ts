import { expect, test, type Page } from '@playwright/test';

import { getAllSteps } from '../src/services/records/getAllSteps';
import { formatSteps } from '../src/services/text/formatSteps';
import { LANGUAGES } from '../src/utils/i18n/language';
import { getLocale } from '../src/utils/i18n/locale';
import {
  buildLongestDetails,
  renderReportCase,
  REPORT_CASES,
  REPORT_DETAILS,
} from '../test/fixtures/reportCases';
import { readPdfPages } from './support/readPdf';

const { baseSaturation } = REPORT_CASES;

async function printPages(page: Page, html: string, scale = 1): Promise<string[]> {
  const path = test.info().outputPath('report.pdf');
  await page.setContent(html);
  await page.pdf({ path, scale, preferCSSPageSize: true });
  return readPdfPages(path);
}

/** A line can break anywhere in a PDF. */
const removeSpaces = (text: string) => text.replace(/\s/g, '');

for (const language of LANGUAGES) {
  const locale = getLocale(language);

  test(`a base saturation report fits one page in ${language}`, async ({ page }) => {
    // iOS lays the page out 644 px wide instead of 688, which enlarges everything.
    const pages = await printPages(page, renderReportCase(baseSaturation, { language }), 688 / 644);

    expect(pages).toHaveLength(1);
  });

  test(`every method prints all its steps in ${language}`, async ({ page }) => {
    for (const recommendation of Object.values(REPORT_CASES)) {
      const pages = await printPages(page, renderReportCase(recommendation, { language }));

      for (const { formula, substitution } of formatSteps(getAllSteps(recommendation), locale)) {
        expect(removeSpaces(pages.join(''))).toContain(removeSpaces(formula + substitution));
      }
    }
  });
}

test('the signature block stays whole and never stands alone on a page', async ({ page }) => {
  const details = buildLongestDetails('Fazenda Boa Vista ');
  for (const recommendation of Object.values(REPORT_CASES)) {
    const pages = await printPages(page, renderReportCase(recommendation, { details }));

    expect(pages.at(-1)).toMatch(/Sources .+ Responsible technician .+ Calculated with Solalvo/);
  }
});

test('markup, quotes, accents and emoji print as typed', async ({ page }) => {
  const customerName = `<b>Sítio</b> </style> "São" d'Ávila & {{date}} 🌱`;
  const details = { ...REPORT_DETAILS, customerName };

  const [firstPage] = await printPages(page, renderReportCase(baseSaturation, { details }));

  expect(firstPage).toContain(`Customer ${customerName}`);
});

for (const [media, width] of [
  ['print', 644],
  ['screen', 300],
] as const) {
  test(`the longest names without spaces fit ${width} px in ${media}`, async ({ page }) => {
    await page.emulateMedia({ media });
    await page.setViewportSize({ width, height: 800 });
    const options = { language: 'pt', details: buildLongestDetails('W') } as const;
    for (const recommendation of Object.values(REPORT_CASES)) {
      await page.setContent(renderReportCase(recommendation, options));

      expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width);
    }
  });
}
