import type { KeyValueStore } from '../../src/db/keyValueStore';
import type { Repository } from '../../src/services/platform/repository';
import type { Fault } from '../faults';
import { isFaultActive } from '../previewState';

const SLOW_OPERATION_DELAY_MS = 5000;

export function throwIfFaultActive(fault: Fault): void {
  if (isFaultActive(fault)) throw new Error(`Simulated fault: ${fault}.`);
}

export async function delayIfFaultActive(fault: Fault): Promise<void> {
  if (isFaultActive(fault)) {
    await new Promise((resolve) => setTimeout(resolve, SLOW_OPERATION_DELAY_MS));
  }
}

type Operation<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

function wrapRead<Args extends unknown[], Result>(read: Operation<Args, Result>) {
  return async (...args: Args) => {
    await delayIfFaultActive('slowLoading');
    throwIfFaultActive('failedReads');
    return read(...args);
  };
}

function wrapWrite<Args extends unknown[]>(write: Operation<Args, void>) {
  return async (...args: Args) => {
    throwIfFaultActive('fullStorage');
    return write(...args);
  };
}

export function addRepositoryFaults(repository: Repository): Repository {
  return {
    listSamples: wrapRead(repository.listSamples),
    saveSample: wrapWrite(repository.saveSample),
    deleteSample: wrapWrite(repository.deleteSample),
    insertRecommendation: wrapWrite(repository.insertRecommendation),
    findCurrentLiming: wrapRead(repository.findCurrentLiming),
    findHistoryEntry: wrapRead(repository.findHistoryEntry),
    listHistory: wrapRead(repository.listHistory),
    countHistory: wrapRead(repository.countHistory),
    insertReport: wrapWrite(repository.insertReport),
    findReport: wrapRead(repository.findReport),
    listReports: wrapRead(repository.listReports),
  };
}

export function addKeyValueFaults(keyValueStore: KeyValueStore): KeyValueStore {
  return { ...keyValueStore, setItem: wrapWrite(keyValueStore.setItem) };
}
