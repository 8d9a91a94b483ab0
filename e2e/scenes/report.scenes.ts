import type { Recommendation } from '../../src/services/records/recommendation';
import { buildReport } from '../../test/fixtures/history';
import {
  buildLongestDetails,
  renderReportCase,
  REPORT_CASES,
  REPORT_CREATED_AT,
  REPORT_DETAILS,
} from '../../test/fixtures/reportCases';
import { buildSample } from '../../test/fixtures/samples';
import { SIGNATURE_IMAGE } from '../../test/fixtures/signature';
import { drawSignature } from '../support/drawSignature';
import { pressButton } from '../support/locators';
import type { OpenOptions } from '../support/PreviewApp';
import { expect } from '../support/test';
import { defineScene, type SceneContext } from './support/defineScene';

const { baseSaturation } = REPORT_CASES;
const { technicianName, technicianReg } = REPORT_DETAILS;
const settings = { technicianName, technicianReg, signatureDataUri: SIGNATURE_IMAGE };
const LONGEST_DETAILS = buildLongestDetails('Cooperativa Agropecuária do Alto Paranaíba ');

function waitForText({ page }: SceneContext, text: string) {
  return expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}

/** Opens the sample whose history holds `recommendation`, and returns that history row. */
async function openHistory(scene: SceneContext, recommendation: Recommendation, options = {}) {
  const samples = [recommendation.inputs.sample];
  await scene.app.open({ samples, recommendations: [recommendation], ...options });
  await pressButton(scene.page, /Talhão 4/);
  const product = scene.t(`samples.history.${recommendation.kind}`);
  const row = scene.page.getByRole('button', { name: new RegExp(`^${product}.*t/ha`) });
  await expect(row).toBeVisible();
  return row;
}

async function openRecommendation(
  scene: SceneContext,
  recommendation: Recommendation,
  options?: OpenOptions,
) {
  await (await openHistory(scene, recommendation, options)).click();
  await waitForText(scene, scene.t('report.recommendation.parameters'));
}

async function openForm(scene: SceneContext, options?: OpenOptions) {
  await openRecommendation(scene, baseSaturation, options);
  await pressButton(scene.page, scene.t('report.recommendation.newReport'));
  await waitForText(scene, scene.t('report.form.generate'));
}

async function openPreview(
  scene: SceneContext,
  recommendation: Recommendation = baseSaturation,
  details = REPORT_DETAILS,
) {
  const { language } = scene;
  const html = renderReportCase(recommendation, { language, details, ...settings });
  const report = buildReport({
    ...details,
    recommendationId: recommendation.id,
    html,
    createdAt: REPORT_CREATED_AT,
  });
  await openRecommendation(scene, recommendation, { reports: [report] });
  await pressButton(scene.page, /PDF ·/);
  await expect(scene.page.getByTitle(scene.t('report.preview.title'))).toBeVisible();
}

function fillField({ page, t }: SceneContext, field: keyof typeof REPORT_DETAILS, text: string) {
  return page.getByRole('textbox', { name: t(`report.form.label.${field}`) }).fill(text);
}

defineScene('recommendation-liming', (scene) => openRecommendation(scene, baseSaturation));

defineScene('recommendation-mix-with-reports', async (scene) => {
  const reports = [buildReport(), buildReport({ id: 'report-2', ...LONGEST_DETAILS })];
  const samples = [buildSample({ depthCm: 30 })];
  await openRecommendation(scene, REPORT_CASES.caMgBalance, { reports, samples });
  await pressButton(scene.page, scene.t('calculation.showSteps'));
});

defineScene('recommendation-not-required', (scene) =>
  openRecommendation(scene, REPORT_CASES.limingNotRequired),
);

defineScene('recommendation-gypsum', (scene) =>
  openRecommendation(scene, REPORT_CASES.sousaLobato2004),
);

defineScene('recommendation-gypsum-estimate', (scene) =>
  openRecommendation(scene, REPORT_CASES.alvarez1999),
);

for (const [name, fault, textKey] of [
  ['recommendation-loading', 'slowLoading', 'common.loading'],
  ['recommendation-load-error', 'failedReads', 'common.loadError.title'],
] as const) {
  defineScene(name, async (scene) => {
    const row = await openHistory(scene, baseSaturation);
    await scene.app.setFaults([fault]);
    await row.click();
    await waitForText(scene, scene.t(textKey));
  });
}

defineScene('report-first', (scene) => openForm(scene));

defineScene('report-drawn', async (scene) => {
  await openForm(scene);
  await fillField(scene, 'technicianName', technicianName);
  await drawSignature(scene.page, scene.t('report.signature.emptyPad'));
});

defineScene('report-saved-signature', (scene) => openForm(scene, { settings }));

defineScene('report-invalid', async (scene) => {
  await openForm(scene);
  await fillField(scene, 'customerName', `${LONGEST_DETAILS.customerName} Ltda.`);
  await pressButton(scene.page, scene.t('report.form.generate'));
  await waitForText(scene, scene.t('report.form.required.technicianName'));
});

defineScene('report-photos-denied', async (scene) => {
  await openForm(scene, { faults: ['deniedPhotoPermission'] });
  await pressButton(scene.page, scene.t('report.signature.chooseImage'));
  await waitForText(scene, scene.t('report.signature.permissionDenied'));
});

defineScene('report-discard', async (scene) => {
  await openForm(scene);
  await fillField(scene, 'technicianName', technicianName);
  await pressButton(scene.page, scene.t('common.close'));
  await waitForText(scene, scene.t('common.discard.title'));
});

defineScene('report-generating', async (scene) => {
  await openForm(scene, { settings });
  // The request is never answered, so the state lasts through every variant.
  await scene.page.route('**/preview/pdf', () => {});
  await pressButton(scene.page, scene.t('report.form.generate'));
  await waitForText(scene, scene.t('report.form.generating'));
});

for (const [name, fault, textKey] of [
  ['report-pdf-error', 'pdfFailure', 'report.pdfError.title'],
  ['report-save-error', 'fullStorage', 'common.saveError.title'],
] as const) {
  defineScene(name, async (scene) => {
    await openForm(scene, { settings, faults: [fault] });
    await pressButton(scene.page, scene.t('report.form.generate'));
    await waitForText(scene, scene.t(textKey));
  });
}

defineScene('report-preview', (scene) => openPreview(scene));

defineScene('report-preview-long-text', (scene) =>
  openPreview(scene, REPORT_CASES.sousaLobato2004, LONGEST_DETAILS),
);

defineScene('report-preview-share-error', async (scene) => {
  await openPreview(scene);
  await scene.app.setFaults(['shareFailure']);
  await pressButton(scene.page, scene.t('report.preview.share'));
  await waitForText(scene, scene.t('report.preview.shareError.title'));
});
