import { createStore } from 'zustand/vanilla';

import type { FileStorage } from '../services/platform/files';
import type { Repository } from '../services/platform/repository';
import { isBasedOnEarlierValues } from '../services/records/getAnalysisFingerprint';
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

/** Replaces or adds `sample`, in the order of `Repository.listSamples`. */
function upsertSample(samples: readonly Sample[], sample: Sample): Sample[] {
  const isNew = samples.every(({ id }) => id !== sample.id);
  const nextSamples = isNew
    ? [sample, ...samples]
    : samples.map((current) => (current.id === sample.id ? sample : current));
  return nextSamples.sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}

/**
 * Each action rejects, leaving the state as it was, when its write fails. None reads after its
 * write, because a failed read would report a stored change as lost.
 */
export async function createSamplesStore(repository: Repository, fileStorage: FileStorage) {
  const initialState = await readSamplesState(repository);
  const store = createStore<SamplesState>(() => initialState);

  async function saveSample(sample: Sample): Promise<void> {
    const currentLiming = await repository.findCurrentLiming(sample);
    await repository.saveSample(sample);
    store.setState(({ samples, currentLimings }) => ({
      samples: upsertSample(samples, sample),
      currentLimings: { ...currentLimings, [sample.id]: currentLiming },
    }));
  }

  async function deleteSample(sampleId: string): Promise<void> {
    // Files go first: a report whose PDF is missing recreates it, but a PDF without its row
    // could never be found and deleted again.
    const reports = await repository.listReports(sampleId);
    await Promise.all(reports.map((report) => fileStorage.deleteFile(report.pdfUri)));
    await repository.deleteSample(sampleId);
    store.setState(({ samples, currentLimings }) => ({
      samples: samples.filter(({ id }) => id !== sampleId),
      currentLimings: { ...currentLimings, [sampleId]: undefined },
    }));
  }

  /** Resolves the id of the new recommendation. */
  async function saveRecommendation(calculation: Calculation): Promise<string> {
    const id = createId();
    const sampleId = calculation.inputs.sample.id;
    const createdAt = new Date().toISOString();
    const recommendation = { ...calculation, id, sampleId, createdAt };
    await repository.insertRecommendation(recommendation);
    const { samples, currentLimings } = store.getState();
    const sample = samples.find((candidate) => candidate.id === sampleId);
    if (
      sample &&
      recommendation.kind === 'liming' &&
      !isBasedOnEarlierValues(recommendation, sample)
    ) {
      store.setState({ currentLimings: { ...currentLimings, [sampleId]: recommendation } });
    }
    return id;
  }

  return { store, actions: { saveSample, deleteSample, saveRecommendation } };
}
