import { createSamplesStore } from '../../src/store/createSamplesStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildLimingRecommendation, buildReport } from '../fixtures/history';
import { ACID_ANALYSIS, buildSample } from '../fixtures/samples';

const sample = buildSample();
const liming = buildLimingRecommendation(sample);
const report = buildReport();

async function createSeededStore() {
  const { repository, fileStorage, files } = createFakeServices();
  await repository.saveSample(sample);
  await repository.insertRecommendation(liming);
  await repository.insertReport(report);
  files.set(report.pdfUri, report.html);
  return { repository, fileStorage, files, ...(await createSamplesStore(repository, fileStorage)) };
}

test('starts with the stored samples and their current limings', async () => {
  const { store } = await createSeededStore();
  expect(store.getState()).toEqual({ samples: [sample], currentLimings: { [sample.id]: liming } });
});

test('shows a saved sample first', async () => {
  const { store, actions } = await createSeededStore();
  const newSample = buildSample({ id: 'new' });
  await actions.saveSample(newSample);
  expect(store.getState().samples).toEqual([newSample, sample]);
});

test('keeps its state when a save fails', async () => {
  const { store, actions, repository } = await createSeededStore();
  jest.spyOn(repository, 'saveSample').mockRejectedValue(new Error('Disk full.'));
  await expect(actions.saveSample({ ...sample, code: 'Edited' })).rejects.toThrow('Disk full.');
  expect(store.getState().samples).toEqual([sample]);
});

test('drops the current liming when a value of its sample changes', async () => {
  const { store, actions } = await createSeededStore();
  await actions.saveSample(buildSample({ analysis: { ...ACID_ANALYSIS, Ca: 3 } }));
  expect(store.getState().currentLimings[sample.id]).toBeUndefined();
});

test('makes a saved liming the current one', async () => {
  const { store, actions } = await createSeededStore();
  const id = await actions.saveRecommendation(liming);
  expect(store.getState().currentLimings[sample.id]?.id).toBe(id);
});

test('deletes the PDF files of a deleted sample', async () => {
  const { actions, files } = await createSeededStore();
  await actions.deleteSample(sample.id);
  expect(files.size).toBe(0);
});

test('keeps a sample whose PDF file cannot be deleted', async () => {
  const { actions, fileStorage, repository } = await createSeededStore();
  fileStorage.deleteFile.mockRejectedValue(new Error('I/O error.'));
  await expect(actions.deleteSample(sample.id)).rejects.toThrow('I/O error.');
  expect(await repository.listSamples()).toEqual([sample]);
});

test('updates the current liming without reading the repository', async () => {
  const { store, actions, repository } = await createSeededStore();
  jest.spyOn(repository, 'listSamples').mockRejectedValue(new Error('I/O error.'));
  jest.spyOn(repository, 'findCurrentLiming').mockRejectedValue(new Error('I/O error.'));
  const id = await actions.saveRecommendation(liming);
  expect(store.getState().currentLimings[sample.id]?.id).toBe(id);
});

test('stores nothing when the read before a save fails', async () => {
  const { actions, repository } = await createSeededStore();
  jest.spyOn(repository, 'findCurrentLiming').mockRejectedValue(new Error('I/O error.'));
  await expect(actions.saveSample(buildSample({ id: 'new' }))).rejects.toThrow('I/O error.');
  expect(await repository.listSamples()).toEqual([sample]);
});
