import { UNIT_PRESETS } from '../../src/services/soil/units';
import { SIGNATURE_IMAGE } from '../../test/fixtures/signature';
import { pressButton } from '../support/locators';
import type { OpenOptions } from '../support/PreviewApp';
import { expect } from '../support/test';
import { defineScene, type SceneContext } from './support/defineScene';

const TECHNICIAN = {
  technicianName: 'Tech B',
  technicianReg: 'CREA-MG 123456/D',
  signatureDataUri: SIGNATURE_IMAGE,
};
const LONG_NAME = 'Cooperativa Agropecuária dos Produtores Rurais do Alto Paranaíba, '.repeat(2);

/** Opens Settings, then each of `rowTitles` in turn. */
async function openSettings(
  { page, app, t }: SceneContext,
  rowTitles: string[],
  options?: OpenOptions,
) {
  await app.open(options);
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  for (const name of rowTitles) await page.getByRole('button', { name }).click();
}

function openTechnician(scene: SceneContext, options?: OpenOptions) {
  return openSettings(scene, [scene.t('settings.technician.add')], options);
}

function fillName({ page, t }: SceneContext, name: string) {
  return page.getByRole('textbox', { name: t('settings.technician.name') }).fill(name);
}

async function waitForSaveError({ page, t }: SceneContext) {
  await expect(page.getByText(t('common.saveError.title'))).toBeVisible();
}

defineScene('settings-empty', (scene) => openSettings(scene, []));

defineScene('settings-filled', (scene) => openSettings(scene, [], { settings: TECHNICIAN }));

defineScene('settings-long-text', (scene) => {
  const defaultUnits = { ...UNIT_PRESETS['mmolc/dm3'], K: 'mg/dm3' } as const;
  const settings = { technicianName: LONG_NAME.slice(0, 120), defaultUnits };
  return openSettings(scene, [], { settings });
});

defineScene('settings-save-error', async (scene) => {
  await openSettings(scene, [], { faults: ['fullStorage'] });
  await scene.page.getByRole('radio', { name: 'English' }).click();
  await waitForSaveError(scene);
});

defineScene('technician-empty', (scene) => openTechnician(scene));

defineScene('technician-filled', (scene) =>
  openSettings(scene, [TECHNICIAN.technicianName], { settings: TECHNICIAN }),
);

defineScene('technician-renamed', async (scene) => {
  await openSettings(scene, [TECHNICIAN.technicianName], { settings: TECHNICIAN });
  await fillName(scene, 'Tech C');
});

defineScene('technician-invalid', async (scene) => {
  const { page, t } = scene;
  await openTechnician(scene, { faults: ['deniedPhotoPermission'] });
  await fillName(scene, LONG_NAME);
  await pressButton(page, t('report.signature.chooseImage'));
  await expect(page.getByText('120')).toBeVisible();
});

defineScene('technician-save-error', async (scene) => {
  await openTechnician(scene, { faults: ['fullStorage'] });
  await fillName(scene, TECHNICIAN.technicianName);
  await pressButton(scene.page, scene.t('common.save'));
  await waitForSaveError(scene);
});

defineScene('technician-discard', async (scene) => {
  await openTechnician(scene);
  await fillName(scene, TECHNICIAN.technicianName);
  await pressButton(scene.page, scene.t('common.cancel'));
});

defineScene('default-units', (scene) => openSettings(scene, [scene.t('settings.units.title')]));

defineScene('default-units-save-error', async (scene) => {
  await openSettings(scene, [scene.t('settings.units.title')], { faults: ['fullStorage'] });
  await scene.page.getByRole('radio', { name: /^mmolc/ }).click();
  await waitForSaveError(scene);
});

async function openConverter(scene: SceneContext, attributeName: string, value: string) {
  const { page, t } = scene;
  await openSettings(scene, [t('converter.title')]);
  await page.getByRole('radio', { name: attributeName }).click();
  await page.getByRole('textbox', { name: t('converter.value') }).fill(value);
}

defineScene('converter-empty', (scene) => openSettings(scene, [scene.t('converter.title')]));

defineScene('converter-filled', (scene) => openConverter(scene, scene.t('soil.name.K'), '2,2'));

defineScene('converter-density-note', async (scene) => {
  await openConverter(scene, scene.t('soil.name.organicMatter'), '32,47');
  await scene.page.getByRole('radio', { name: 'g/dm³' }).first().click();
});

defineScene('converter-invalid', async (scene) => {
  await openConverter(scene, scene.t('soil.name.Al'), '<0,1');
  await expect(scene.page.getByText(scene.t('common.numberError.detectionLimit'))).toBeVisible();
});

defineScene('about', (scene) => openSettings(scene, [scene.t('settings.aboutHint')]));

defineScene('licences', (scene) =>
  openSettings(scene, [scene.t('settings.aboutHint'), scene.t('about.licences.hint')]),
);

defineScene('licence-text', (scene) =>
  openSettings(scene, [scene.t('settings.aboutHint'), scene.t('about.licences.hint'), 'Inter OFL']),
);
