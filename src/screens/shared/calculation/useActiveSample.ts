import { useEffect } from 'react';

import { usePreferenceActions, useSample } from '../../../store/hooks';

/** Returns the sample of a calculation screen, and makes it the Calculate tab's default. */
export function useActiveSample(sampleId: string) {
  const { updatePreferences } = usePreferenceActions();
  useEffect(() => updatePreferences({ lastSampleId: sampleId }), [updatePreferences, sampleId]);
  return useSample(sampleId);
}
