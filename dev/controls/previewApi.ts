import type { EditorDraft } from '../../src/services/records/editorDraft';
import { DEFAULT_PREFERENCES, type Preferences } from '../../src/services/records/preferences';
import type { Recommendation } from '../../src/services/records/recommendation';
import type { Report } from '../../src/services/records/report';
import type { Sample } from '../../src/services/records/sample';
import { DEFAULT_SETTINGS, type Settings } from '../../src/services/records/settings';
import type { Fault } from '../faults';
import { usePreviewState } from '../previewState';
import { openSharedRepository } from '../services/openSharedRepository';
import { listFiles } from '../services/pdfFiles';
import { previewServices } from '../services/previewServices';

export interface SeedData {
  samples?: Sample[];
  recommendations?: Recommendation[];
  /** A seeded report has no PDF file, so sharing it makes one from its `html`. */
  reports?: Report[];
  settings?: Partial<Settings>;
  preferences?: Partial<Preferences>;
  editorDraft?: EditorDraft;
}

/** The app sees the new data after `restartApp`. */
async function seedData(data: SeedData): Promise<void> {
  const { samples = [], recommendations = [], reports = [] } = data;
  const repository = await openSharedRepository();
  for (const sample of samples) await repository.saveSample(sample);
  for (const recommendation of recommendations) {
    await repository.insertRecommendation(recommendation);
  }
  for (const report of reports) await repository.insertReport(report);

  const { settings, preferences, editorDraft } = previewServices.settingsStorage;
  if (data.settings) await settings.write({ ...DEFAULT_SETTINGS, ...data.settings });
  if (data.preferences) await preferences.write({ ...DEFAULT_PREFERENCES, ...data.preferences });
  if (data.editorDraft) await editorDraft.write(data.editorDraft);
}

function setFaults(faults: readonly Fault[]): void {
  usePreviewState.setState({ faults });
}

function restartApp(): void {
  usePreviewState.setState(({ restartCount }) => ({ restartCount: restartCount + 1 }));
}

/** Serves the control panel, and the end-to-end tests as `window.previewApi`. */
export const previewApi = { seedData, setFaults, restartApp, listFiles };

declare global {
  interface Window {
    previewApi: typeof previewApi;
  }
}
