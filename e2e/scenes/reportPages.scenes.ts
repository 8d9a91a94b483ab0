import { test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { matchLanguage } from '../../src/utils/i18n/language';
import {
  buildLongestDetails,
  renderReportCase,
  REPORT_CASES,
} from '../../test/fixtures/reportCases';
import { SIGNATURE_IMAGE } from '../../test/fixtures/signature';

const { baseSaturation, caMgBalance } = REPORT_CASES;

const DOCUMENTS = [
  ...Object.entries(REPORT_CASES).map(([name, recommendation]) => ({
    name,
    recommendation,
    options: { signatureDataUri: SIGNATURE_IMAGE },
  })),
  {
    name: 'longest-names',
    recommendation: caMgBalance,
    options: { details: buildLongestDetails('Cooperativa São José <b> "Sul" & Filhos ') },
  },
  {
    name: 'longest-words',
    recommendation: baseSaturation,
    options: { details: buildLongestDetails('W') },
  },
];

test('report-pages', async ({ page, locale: languageTag = '' }, testInfo) => {
  test.skip(!testInfo.project.metadata.capturesScreenshots, 'A PDF page is not a screen.');
  const language = matchLanguage([languageTag]);
  const directory = `screenshots/pdf-${language}`;
  mkdirSync(directory, { recursive: true });
  for (const { name, recommendation, options } of DOCUMENTS) {
    const path = `${directory}/${name}.pdf`;
    await page.setContent(renderReportCase(recommendation, { ...options, language }));
    await page.pdf({ path, preferCSSPageSize: true });
    execFileSync('pdftoppm', ['-png', '-r', '110', path, `${directory}/${name}`]);
  }
});
