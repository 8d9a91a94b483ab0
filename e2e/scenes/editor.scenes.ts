import { buildSample } from '../../test/fixtures/samples';
import { fillAnalysis } from '../support/editor';
import { getButton, getTextbox, pressButton } from '../support/locators';
import { expect } from '../support/test';
import { defineScene, type SceneContext } from './support/defineScene';

const CMOLC_TEXTS = {
  pH: '5,3',
  P: '2,8',
  K: '26',
  Ca: '1,8',
  Mg: '0,9',
  Al: '0,6',
  HAl: '7,6',
  organicMatter: '3,9',
  clayPct: '55',
};
const MMOLC_TEXTS = {
  K: '2,2',
  Ca: '21',
  Mg: '12',
  Al: '0',
  HAl: '38',
  organicMatter: '28',
  clayPct: '126',
};

async function openNewSample({ page, app, t }: SceneContext, texts = {}) {
  await app.open({ preferences: { pHMethod: 'water', pExtractor: 'mehlich1' } });
  await getButton(page, t('common.addSample')).click();
  await getTextbox(page, t('editor.code')).fill('Talhão 4');
  await fillAnalysis(page, texts, t);
}

defineScene('editor-empty', async ({ page, app, t }) => {
  await app.open();
  await getButton(page, t('common.addSample')).click();
  await expect(page.getByText(t('editor.newTitle'))).toBeVisible();
});

defineScene('editor-filled', (scene) => openNewSample(scene, CMOLC_TEXTS));

defineScene('editor-longest-classes', async ({ page, app, t }) => {
  await app.open({ preferences: { pHMethod: 'cacl2' } });
  await pressButton(page, t('common.addSample'));
  await fillAnalysis(
    page,
    { K: '150', Ca: '12,28', Mg: '4', Al: '0', HAl: '0', clayPct: '70', pH: '6,8' },
    t,
  );
});

defineScene('editor-subsoil', async ({ page, app, t }) => {
  const subsoil = { K: 39.1, Ca: 0.4, Mg: 0.2, Al: 0.8, HAl: 4.3, clayPct: 62 };
  await app.open({ samples: [buildSample({ subsoil })] });
  await pressButton(page, /Talhão 4/);
  await getButton(page, t('samples.edit')).click();
  await getTextbox(page, t('editor.subsoilField', { name: t('soil.name.clayPct') })).focus();
});

defineScene('editor-invalid', async ({ page, app, t }) => {
  await app.open();
  await getButton(page, t('common.addSample')).click();
  await fillAnalysis(page, { pH: '12', P: '4', Ca: '2,5x', Mg: '1,2,3', Al: '<0,1' }, t);
  await getButton(page, t('common.save')).click();
  await expect(page.getByText(t('editor.error.codeRequired'))).toBeVisible();
});

defineScene('editor-unit-change', async (scene) => {
  await openNewSample(scene, MMOLC_TEXTS);
  await scene.page.getByRole('radio', { name: 'mmolc/dm³' }).click();
  await expect(scene.page.getByRole('dialog')).toBeVisible();
});

defineScene('editor-unit-mismatch', async (scene) => {
  await openNewSample(scene, MMOLC_TEXTS);
  await getButton(scene.page, scene.t('common.save')).click();
  await expect(scene.page.getByRole('dialog')).toBeVisible();
});

defineScene('editor-unit-ambiguous', async (scene) => {
  await openNewSample(scene, { K: '0,8', Ca: '7', Mg: '3', HAl: '19', clayPct: '110' });
  await getButton(scene.page, scene.t('common.save')).click();
  await expect(scene.page.getByRole('dialog')).toBeVisible();
});

defineScene('editor-al-above-acidity', async (scene) => {
  await openNewSample(scene, { Al: '1,4', HAl: '1,1' });
  await getButton(scene.page, scene.t('common.save')).click();
  await expect(scene.page.getByRole('dialog')).toBeVisible();
});

defineScene('editor-discard', async (scene) => {
  await openNewSample(scene);
  await getButton(scene.page, scene.t('common.cancel')).click();
  await expect(scene.page.getByRole('dialog')).toBeVisible();
});

defineScene('editor-save-failed', async (scene) => {
  await openNewSample(scene, CMOLC_TEXTS);
  await scene.app.setFaults(['fullStorage']);
  await getButton(scene.page, scene.t('common.save')).click();
  await expect(scene.page.getByText(scene.t('common.saveError.title'))).toBeVisible();
});

defineScene('editor-add-next', async (scene) => {
  const { page, t } = scene;
  await openNewSample(scene, CMOLC_TEXTS);
  await getButton(page, t('editor.saveAndAddNext')).click();
  await expect(page.getByText(t('editor.savedPrevious', { code: 'Talhão 4' }))).toBeVisible();
});

defineScene('editor-draft-restored', async (scene) => {
  await openNewSample(scene, CMOLC_TEXTS);
  await scene.page.reload();
  await expect(scene.page.getByText(scene.t('editor.draftRestored'))).toBeVisible();
});

defineScene('editor-render-error', async (scene) => {
  const { page, app, t } = scene;
  await openNewSample(scene);
  await app.setFaults(['renderError']);
  await pressButton(page, t('editor.sampledAt'));
  await expect(page.getByText(t('common.failure.renderError.title'))).toBeVisible();
});
