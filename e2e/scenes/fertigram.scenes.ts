import { EXAMPLE_SAMPLES } from '../../dev/exampleSamples';
import type { Sample } from '../../src/services/records/sample';
import { buildSample } from '../../test/fixtures/samples';
import { pressButton } from '../support/locators';
import { defineScene, type SceneContext } from './support/defineScene';
import { openSample } from './support/openSample';

const [acidSample, limedSample, mmolcSample, incompleteSample] = EXAMPLE_SAMPLES;

async function openFertigram(context: SceneContext, sample: Sample) {
  const { page, t } = context;
  await openSample(context, sample);
  await pressButton(page, t('fertigram.title'));
  await page.getByRole('heading', { name: t('fertigram.title') }).waitFor();
}

const expandBar = ({ page }: SceneContext, name: string) =>
  page.getByRole('button', { name: new RegExp(`^${name}`), expanded: false }).click();

defineScene('fertigram', (context) => openFertigram(context, acidSample));

defineScene('fertigram-class-limits', async (context) => {
  await openFertigram(context, acidSample);
  await expandBar(context, context.t('soil.name.P'));
});

defineScene('fertigram-cacl2-resin-mmolc', async (context) => {
  await openFertigram(context, mmolcSample);
  await expandBar(context, 'pH');
  await expandBar(context, context.t('soil.name.K'));
});

defineScene('fertigram-none-limiting', (context) => openFertigram(context, limedSample));

defineScene('fertigram-missing-data', (context) => openFertigram(context, incompleteSample));

defineScene('fertigram-no-classes', (context) =>
  openFertigram(context, buildSample({ analysis: { pExtractor: 'mehlich1', P: 9.1 } })),
);

defineScene('fertigram-extreme-values', async (context) => {
  const analysis = { pHMethod: 'cacl2', pH: 9, K: 40_000, Ca: 200, Mg: 0, Al: 0, HAl: 0 };
  await openFertigram(context, buildSample({ code: 'W'.repeat(30), analysis }));
});

defineScene('fertigram-empty', (context) => openFertigram(context, buildSample({ analysis: {} })));
