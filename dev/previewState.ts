import { create } from 'zustand';

import type { Fault } from './faults';

interface PreviewState {
  faults: readonly Fault[];
  /** Incrementing it remounts the app, which then reads its stored data again. */
  restartCount: number;
  /** A failure of the preview itself, such as a missing Chromium. */
  errorMessage?: string;
}

export const usePreviewState = create<PreviewState>(() => ({ faults: [], restartCount: 0 }));

export function isFaultActive(fault: Fault): boolean {
  return usePreviewState.getState().faults.includes(fault);
}
