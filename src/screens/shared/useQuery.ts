import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

type QueryState<Data> =
  { status: 'loading' } | { status: 'failed' } | { status: 'loaded'; data: Data };

/**
 * Loads data each time the screen gains focus, keeping the previous data on screen meanwhile.
 * Wrap `loadData` in `useCallback`.
 */
export function useQuery<Data>(loadData: () => Promise<Data>) {
  const [state, setState] = useState<QueryState<Data>>({ status: 'loading' });
  const latestRequestRef = useRef<Promise<Data>>(null);

  const reload = useCallback(() => {
    setState((current) => (current.status === 'failed' ? { status: 'loading' } : current));
    const request = loadData();
    latestRequestRef.current = request;
    const setStateIfLatest = (nextState: QueryState<Data>) => {
      if (latestRequestRef.current === request) setState(nextState);
    };
    request.then(
      (data) => setStateIfLatest({ status: 'loaded', data }),
      () => setStateIfLatest({ status: 'failed' }),
    );
  }, [loadData]);

  useFocusEffect(reload);
  return { ...state, reload };
}
