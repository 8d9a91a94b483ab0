import type { ReactNode } from 'react';

import { LoadErrorState } from '../../components/LoadErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { DeletedSampleScreen } from './DeletedSampleScreen';
import { useQuery } from './useQuery';

interface RecordQueryScreenProps<Data> {
  /** The header's title until the record has loaded. */
  title: string;
  /** Resolves `undefined` for a deleted record. Wrap it in `useCallback`. */
  findRecord(): Promise<Data | undefined>;
  children(data: Data): ReactNode;
}

/** Loads a record for the screen in `children`, and shows the loading, failed and deleted states. */
export function RecordQueryScreen<Data>({
  title,
  findRecord,
  children,
}: RecordQueryScreenProps<Data>) {
  const query = useQuery(findRecord);
  if (query.status === 'loaded') {
    return query.data === undefined ? <DeletedSampleScreen /> : children(query.data);
  }
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.status === 'loading' ? <LoadingState /> : <LoadErrorState onRetry={query.reload} />}
    </Screen>
  );
}
