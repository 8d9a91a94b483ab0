import { EXAMPLE_SAMPLES } from '../../dev/exampleSamples';
import type { Fault } from '../../dev/faults';
import type { Sample } from '../../src/services/records/sample';
import {
  buildGypsumRecommendation,
  buildLimingHistory,
  buildLimingRecommendation,
  buildReport,
} from '../../test/fixtures/history';
import { buildSample, buildSamples } from '../../test/fixtures/samples';
import { pressButton } from '../support/locators';
import { swipeLeft } from '../support/swipeLeft';
import { defineScene, type SceneContext } from './support/defineScene';
import { openSample } from './support/openSample';

const [acidSample, limedSample, mmolcSample, incompleteSample] = EXAMPLE_SAMPLES;

const longNamedSample = buildSample({
  code: 'Talhão do pivô central norte 2',
  customerName:
    'Cooperativa Agropecuária dos Produtores Rurais de Café e Grãos da Região do Alto Paranaíba e do Triângulo Mineiro Ltda.',
  location:
    'Estrada municipal da Serra do Salitre, km 42, depois da ponte sobre o ribeirão, zona rural de Patrocínio, Minas Gerais',
});

function buildLimingForCrop(sample: Sample, cropId: string) {
  const recommendation = buildLimingRecommendation(sample);
  return { ...recommendation, inputs: { ...recommendation.inputs, cropId } };
}

const acidHistory = {
  recommendations: [
    ...buildLimingHistory({ ...acidSample, analysis: limedSample.analysis }, 3),
    buildGypsumRecommendation(acidSample, { createdAt: '2027-01-08T13:00:00.000Z' }),
    buildLimingForCrop(acidSample, 'coffee'),
  ],
  reports: [buildReport()],
};

const longNamedHistory = {
  recommendations: [
    buildLimingForCrop(longNamedSample, 'koroniviaGrass'),
    buildGypsumRecommendation(longNamedSample),
  ],
  reports: [buildReport(), buildReport({ id: 'report-2' })],
};

async function openList({ page, app }: SceneContext, samples: Sample[], data = {}) {
  await app.open({ samples, ...data });
  await page.getByText(`${samples.length}/10`).waitFor();
}

async function openDetail(context: SceneContext, sample: Sample, data = {}) {
  await openSample(context, sample, data);
  await context.page.getByText(context.t('samples.history.title'), { exact: true }).waitFor();
  await context.page.getByText(context.t('common.loading')).waitFor({ state: 'detached' });
}

async function openDetailWithFault(context: SceneContext, fault: Fault) {
  await openList(context, [acidSample]);
  await context.app.setFaults([fault]);
  await pressButton(context.page, acidSample.code);
}

async function openHistory(context: SceneContext, faults: Fault[] = []) {
  await openDetail(context, acidSample, acidHistory);
  await context.app.setFaults(faults);
  await pressButton(context.page, context.t('samples.history.showAll'));
}

async function openDeleteDialog(context: SceneContext, sample: Sample, data = {}) {
  await openDetail(context, sample, data);
  await pressButton(context.page, context.t('samples.deletion.action'));
  await context.page
    .getByRole('button', { name: context.t('common.delete'), exact: true, disabled: false })
    .waitFor();
}

defineScene('samples-empty', (context) => openList(context, []));

defineScene('samples', (context) => openList(context, EXAMPLE_SAMPLES, acidHistory));

defineScene('samples-long-names', (context) =>
  openList(
    context,
    [longNamedSample, buildSample({ id: 'bare', code: '7', customerName: '', analysis: {} })],
    longNamedHistory,
  ),
);

defineScene('samples-full-bank', (context) => openList(context, buildSamples(10)));

defineScene('samples-swiped', async (context) => {
  await openList(context, EXAMPLE_SAMPLES);
  await swipeLeft(context.page.getByRole('button', { name: limedSample.code }));
  await context.page
    .getByRole('button', { name: context.t('common.delete') })
    .click({ trial: true });
});

defineScene('sample-delete', (context) =>
  openDeleteDialog(context, longNamedSample, longNamedHistory),
);

defineScene('sample-delete-failure', async (context) => {
  const { page, app, t } = context;
  await openDeleteDialog(context, limedSample);
  await app.setFaults(['fullStorage']);
  await page.getByRole('button', { name: t('common.delete'), exact: true }).click();
  await page.getByText(t('samples.deletion.errorTitle')).waitFor();
});

defineScene('sample-detail', (context) => openDetail(context, acidSample, acidHistory));

defineScene('sample-detail-mmolc', (context) => openDetail(context, mmolcSample));

defineScene('sample-detail-incomplete', (context) => openDetail(context, incompleteSample));

defineScene('sample-detail-empty', (context) => openDetail(context, buildSample({ analysis: {} })));

defineScene('calculate-long-names', async ({ page, app, t }) => {
  await app.open({ samples: [longNamedSample] });
  await page.getByRole('tab', { name: t('common.tabs.calculate') }).click();
});

defineScene('sample-detail-long-names', (context) =>
  openDetail(context, longNamedSample, longNamedHistory),
);

defineScene('sample-detail-loading', async (context) => {
  await openDetailWithFault(context, 'slowLoading');
  await context.page.getByText(context.t('common.loading')).waitFor();
});

defineScene('sample-detail-failure', async (context) => {
  await openDetailWithFault(context, 'failedReads');
  await context.page.getByText(context.t('common.loadError.title')).waitFor();
});

defineScene('history', async (context) => {
  await openHistory(context);
  await context.page.getByTestId('history-list').waitFor();
});

defineScene('history-loading', async (context) => {
  await openHistory(context, ['slowLoading']);
  await context.page.getByText(context.t('common.loading')).waitFor();
});

defineScene('history-failure', async (context) => {
  await openHistory(context, ['failedReads']);
  await context.page.getByText(context.t('common.loadError.title')).waitFor();
});
