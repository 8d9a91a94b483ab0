import { useEffect } from 'react';

import { usePreferenceActions, useSample } from '../../../store/hooks';

/** Returns the sample of a calculation screen, and makes it the Calculate tab's default. */
export function useCalculatedSample(sampleId: string) {
  const { rememberPreferences } = usePreferenceActions();
  useEffect(() => rememberPreferences({ lastSampleId: sampleId }), [rememberPreferences, sampleId]);
  return useSample(sampleId);
}
