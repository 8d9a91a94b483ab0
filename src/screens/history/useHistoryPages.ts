import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import type { HistoryEntry } from '../../services/platform/repository';
import { useRepository } from '../../store/hooks';

const PAGE_SIZE = 20;

/** `partial` has more pages to load; `complete` has none. */
type HistoryStatus = 'loading' | 'failed' | 'partial' | 'complete';

/** Loads a sample's history a page at a time, and reloads the loaded pages on each focus. */
export function useHistoryPages(sampleId: string) {
  const repository = useRepository();
  const [entries, setEntries] = useState<HistoryEntry[]>([]);
  const [status, setStatus] = useState<HistoryStatus>('loading');
  const lastRangeRef = useRef({ offset: 0, limit: PAGE_SIZE });

  /** Replaces the entries from `offset` on. A later call discards the result of an earlier one. */
  const loadRange = useCallback(
    async (offset: number, limit: number) => {
      const range = { offset, limit };
      lastRangeRef.current = range;
      setStatus('loading');
      try {
        const page = await repository.listHistory(sampleId, range);
        if (lastRangeRef.current !== range) return;
        setEntries((previousEntries) => [...previousEntries.slice(0, offset), ...page]);
        setStatus(page.length < limit ? 'complete' : 'partial');
      } catch {
        if (lastRangeRef.current === range) setStatus('failed');
      }
    },
    [repository, sampleId],
  );

  const reload = useCallback(() => {
    const { offset, limit } = lastRangeRef.current;
    void loadRange(0, offset + limit);
  }, [loadRange]);

  useFocusEffect(reload);

  function loadNextPage(): void {
    if (status === 'partial') void loadRange(entries.length, PAGE_SIZE);
  }

  return { entries, status, loadNextPage, reload };
}
