import { createStore } from 'zustand/vanilla';

import type { FileStorage } from '../services/platform/files';
import type { Repository } from '../services/platform/repository';
import type { Calculation, LimingRecommendation } from '../services/records/recommendation';
import type { Sample } from '../services/records/sample';
import { createId } from '../utils/createId';

export interface SamplesState {
  /** Newest first. */
  samples: Sample[];
  /** By sample id, the newest liming recommendation made from the sample's current values. */
  currentLimings: Record<string, LimingRecommendation | undefined>;
}

async function readSamplesState(repository: Repository): Promise<SamplesState> {
  const samples = await repository.listSamples();
  const entries = await Promise.all(
    samples.map(async (sample) => [sample.id, await repository.findCurrentLiming(sample)] as const),
  );
  return { samples, currentLimings: Object.fromEntries(entries) };
}

/** Each action rejects, leaving the state as it was, when its write fails. */
export async function createSamplesStore(repository: Repository, fileStorage: FileStorage) {
  const initialState = await readSamplesState(repository);
  const store = createStore<SamplesState>(() => initialState);

  async function reloadSamples(): Promise<void> {
    store.setState(await readSamplesState(repository));
  }

  async function saveSample(sample: Sample): Promise<void> {
    await repository.saveSample(sample);
    await reloadSamples();
  }

  async function deleteSample(sampleId: string): Promise<void> {
    // Files go first: a report whose PDF is missing recreates it, but a PDF without its row
    // could never be found and deleted again.
    const reports = await repository.listReports(sampleId);
    await Promise.all(reports.map((report) => fileStorage.deleteFile(report.pdfUri)));
    await repository.deleteSample(sampleId);
    await reloadSamples();
  }

  /** Resolves the id of the new recommendation. */
  async function saveRecommendation(calculation: Calculation): Promise<string> {
    const id = createId();
    const sampleId = calculation.inputs.sample.id;
    const createdAt = new Date().toISOString();
    await repository.insertRecommendation({ ...calculation, id, sampleId, createdAt });
    await reloadSamples();
    return id;
  }

  return { store, actions: { saveSample, deleteSample, saveRecommendation } };
}
