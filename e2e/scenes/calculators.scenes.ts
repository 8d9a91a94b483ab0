import { EXAMPLE_SAMPLES } from '../../dev/exampleSamples';
import { DEFAULT_LIMING_FORM, type LimingForm } from '../../src/services/liming/limingForm';
import type { Sample } from '../../src/services/records/sample';
import { ACID_ANALYSIS, buildSample } from '../../test/fixtures/samples';
import { openCalculator } from '../support/calculators';
import { pressButton } from '../support/locators';
import type { OpenOptions } from '../support/PreviewApp';
import { expect } from '../support/test';
import { defineScene, type SceneContext } from './support/defineScene';

const [ACID_SAMPLE, LIMED_SAMPLE, MMOLC_SAMPLE, INCOMPLETE_SAMPLE] = EXAMPLE_SAMPLES;
const COFFEE_FORM: LimingForm = { ...DEFAULT_LIMING_FORM, cropId: 'coffee', texts: { prnt: '85' } };
const LIMESTONE_TEXTS = {
  firstCaoPct: '48',
  firstMgoPct: '3',
  firstPrnt: '90',
  secondCaoPct: '30',
  secondMgoPct: '18',
  secondPrnt: '85',
};

async function openLiming(
  { page, app, t }: SceneContext,
  sample: Sample,
  changes: Partial<LimingForm> = {},
) {
  await app.open({
    samples: [sample],
    preferences: { limingForm: { ...COFFEE_FORM, ...changes } },
  });
  await openCalculator(page, sample, t('liming.title'));
  await expect(page.getByTestId('liming-result')).toBeVisible();
}

async function openGypsum({ page, app, t }: SceneContext, sample: Sample, options?: OpenOptions) {
  await app.open({ samples: [sample], ...options });
  await openCalculator(page, sample, t('gypsum.title'));
  await expect(page.getByTestId('gypsum-result')).toBeVisible();
}

async function openCalculateTab({ page, app, t }: SceneContext, options: OpenOptions) {
  await app.open(options);
  await page.getByRole('tab', { name: t('common.tabs.calculate') }).click();
}

defineScene('liming', (context) => openLiming(context, ACID_SAMPLE));

defineScene('liming-no-target', (context) =>
  openLiming(context, ACID_SAMPLE, { cropId: undefined }),
);

defineScene('liming-edited-target-warnings', (context) =>
  openLiming(context, { ...ACID_SAMPLE, depthCm: 30 }, { texts: { requiredV: '80' } }),
);

defineScene('liming-invalid-field', (context) =>
  openLiming(context, ACID_SAMPLE, { methodId: 'guarconi2007', texts: { prnt: '850' } }),
);

defineScene('liming-missing-inputs', (context) =>
  openLiming(context, INCOMPLETE_SAMPLE, { methodId: 'aluminium1999' }),
);

defineScene('liming-cacl2-ph', (context) =>
  openLiming(context, MMOLC_SAMPLE, { methodId: 'teixeira2020' }),
);

defineScene('liming-invalid-cec', (context) =>
  openLiming(context, buildSample({ analysis: { ...ACID_ANALYSIS, Ca: 0, Mg: 0, K: 0, HAl: 0 } })),
);

defineScene('liming-not-required', (context) => openLiming(context, LIMED_SAMPLE));

defineScene('liming-save-failure', async (context) => {
  await openLiming(context, LIMED_SAMPLE);
  await context.app.setFaults(['fullStorage']);
  await pressButton(context.page, context.t('calculator.save'));
  await expect(context.page.getByText(context.t('common.saveError.title'))).toBeVisible();
});

defineScene('liming-depth', (context) =>
  openLiming(context, ACID_SAMPLE, { methodId: 'incaper2013', layerDepthCm: 30 }),
);

defineScene('liming-balance', (context) =>
  openLiming(context, ACID_SAMPLE, { methodId: 'caMgBalance', texts: LIMESTONE_TEXTS }),
);

defineScene('liming-balance-unreachable', (context) =>
  openLiming(context, ACID_SAMPLE, {
    methodId: 'caMgBalance',
    texts: { ...LIMESTONE_TEXTS, firstMgoPct: '15' },
  }),
);

defineScene('liming-steps', async (context) => {
  await openLiming(context, ACID_SAMPLE);
  await pressButton(context.page, context.t('calculation.showSteps'));
});

defineScene('liming-method-sheet', async (context) => {
  await openLiming(context, ACID_SAMPLE, { methodId: 'aluminium1999' });
  await pressButton(context.page, context.t('calculator.info.title'));
});

defineScene('gypsum-indicated', (context) =>
  openGypsum(context, ACID_SAMPLE, { preferences: { gypsumMethodId: 'sousaLobato2004' } }),
);

defineScene('gypsum-not-indicated', (context) =>
  openGypsum(context, { ...LIMED_SAMPLE, subsoil: { K: 40, Ca: 2.4, Mg: 0.8, Al: 0.1, HAl: 2.5 } }),
);

defineScene('gypsum-missing-subsoil-inputs', (context) =>
  openGypsum(context, { ...LIMED_SAMPLE, subsoil: { Ca: 2.4, Mg: 0.8 } }),
);

defineScene('gypsum-estimate', (context) => openGypsum(context, MMOLC_SAMPLE));

defineScene('gypsum-estimate-dialog', async (context) => {
  await openGypsum(context, MMOLC_SAMPLE);
  await pressButton(context.page, context.t('calculator.save'));
});

defineScene('gypsum-method-sheet', async (context) => {
  await openGypsum(context, ACID_SAMPLE);
  await pressButton(context.page, context.t('calculator.info.title'));
});

defineScene('calculate-liming', (context) =>
  openCalculateTab(context, { samples: EXAMPLE_SAMPLES, preferences: { limingForm: COFFEE_FORM } }),
);

defineScene('calculate-gypsum', (context) =>
  openCalculateTab(context, {
    samples: EXAMPLE_SAMPLES,
    preferences: { calculationKind: 'gypsum' },
  }),
);

defineScene('calculate-sample-sheet', async (context) => {
  await openCalculateTab(context, { samples: EXAMPLE_SAMPLES });
  await pressButton(context.page, `${context.t('calculator.sample')}:`);
});

defineScene('calculate-no-sample-liming', (context) =>
  openCalculateTab(context, { preferences: { limingForm: COFFEE_FORM } }),
);

defineScene('calculate-no-sample-gypsum', (context) =>
  openCalculateTab(context, { preferences: { calculationKind: 'gypsum' } }),
);
