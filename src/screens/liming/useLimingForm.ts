import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import type { LimingForm } from '../../services/liming/limingForm';
import { useStores } from '../../store/hooks';

function subscribeToNothing(): () => void {
  return () => undefined;
}

/**
 * Follows the form only while the screen has the focus. The Calculate tab stays mounted under the
 * Liming screen, and would otherwise double the work of each keystroke there.
 */
export function useLimingForm(): LimingForm {
  const { store } = useStores().preferences;
  const isFocused = useIsFocused();
  return useSyncExternalStore(
    isFocused ? store.subscribe : subscribeToNothing,
    () => store.getState().limingForm,
  );
}
