import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../../services/platform/services';
import { matchLanguage } from '../../utils/i18n/language';
import { getLocale, type Locale } from '../../utils/i18n/locale';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Android keeps the app running when the language changes, so it is read again on each return. */
export function usePhoneLocale(services: Services): Locale {
  return getLocale(
    useSyncExternalStore(subscribeToAppState, () => matchLanguage(services.getLanguageTags())),
  );
}
