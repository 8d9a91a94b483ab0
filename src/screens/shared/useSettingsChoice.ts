import { useState } from 'react';

import type { SettingsChanges } from '../../store/createSettingsStore';
import { useSettingsActions } from '../../store/hooks';

/** Saves each choice of a selector, also one that is made while the previous one is being saved. */
export function useSettingsChoice() {
  const { saveSettings } = useSettingsActions();
  const [hasFailed, setHasFailed] = useState(false);

  function saveChoice(changes: SettingsChanges): void {
    saveSettings(changes).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }

  return { saveChoice, hasFailed };
}
