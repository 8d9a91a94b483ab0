import { useCallback } from 'react';

import { useRepository } from '../../store/hooks';

/** Returns the `findRecord` of a `RecordQueryScreen` that shows one recommendation. */
export function useHistoryEntryLoader(recommendationId: string) {
  const repository = useRepository();
  return useCallback(
    () => repository.findHistoryEntry(recommendationId),
    [repository, recommendationId],
  );
}
