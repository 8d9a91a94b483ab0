import { useStore } from 'zustand';

import type { Preferences } from '../services/records/preferences';
import type { Sample } from '../services/records/sample';
import type { Settings } from '../services/records/settings';
import { createRequiredContext } from '../utils/createRequiredContext';
import type { SamplesState } from './createSamplesStore';
import type { Stores } from './loadStores';

export const [StoresContext, useStores] = createRequiredContext<Stores>('StoresContext');

export function useSamples<Selection>(select: (state: SamplesState) => Selection): Selection {
  return useStore(useStores().samples.store, select);
}

export function useSample(sampleId: string | undefined): Sample | undefined {
  return useSamples(({ samples }) => samples.find(({ id }) => id === sampleId));
}

export function useSampleActions() {
  return useStores().samples.actions;
}

export function useSettings<Selection>(select: (settings: Settings) => Selection): Selection {
  return useStore(useStores().settings.store, select);
}

export function useSettingsActions() {
  return useStores().settings.actions;
}

export function usePreferences<Selection>(select: (state: Preferences) => Selection): Selection {
  return useStore(useStores().preferences.store, select);
}

export function usePreferenceActions() {
  return useStores().preferences.actions;
}

export function useRepository() {
  return useStores().repository;
}
