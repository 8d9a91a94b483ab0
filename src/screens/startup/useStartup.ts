import { useEffect, useState } from 'react';

import { NewerDataError } from '../../services/platform/NewerDataError';
import type { Services } from '../../services/platform/services';
import { loadStores, type Stores } from '../../store/loadStores';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; failure: 'unreadableData' | 'newerData' }
  | { status: 'ready'; stores: Stores };

/** Loads the stores, and holds the splash screen until they are ready or have failed. */
export function useStartup(services: Services) {
  const [state, setState] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') {
      services.hideSplashScreen();
      return;
    }
    loadStores(services).then(
      (stores) => setState({ status: 'ready', stores }),
      (error: unknown) => {
        const failure = error instanceof NewerDataError ? 'newerData' : 'unreadableData';
        setState({ status: 'failed', failure });
      },
    );
  }, [services, state.status]);

  return { ...state, retryStartup: () => setState({ status: 'loading' }) };
}
