import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useCallback } from 'react';

import { Card } from '../../components/Card';
import { DividedCard } from '../../components/DividedCard';
import { InfoRow } from '../../components/InfoRow';
import { ListRow } from '../../components/ListRow';
import { LoadErrorNotice } from '../../components/LoadErrorNotice';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import type { HistoryEntry } from '../../services/platform/repository';
import type { Sample } from '../../services/records/sample';
import { useRepository } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { HistoryRow } from '../shared/HistoryRow';
import { useQuery } from '../shared/useQuery';

const RECENT_ENTRY_COUNT = 3;
/** The additional entry tells whether the history has more than is shown. */
const RECENT_PAGE = { offset: 0, limit: RECENT_ENTRY_COUNT + 1 };

function NoEntries() {
  const { t } = useLocale();
  return (
    <Card>
      <InfoRow
        icon={ClipboardList}
        title={t('samples.history.emptyTitle')}
        message={t('samples.history.emptyMessage')}
      />
    </Card>
  );
}

function RecentEntries({ entries, sample }: { entries: HistoryEntry[]; sample: Sample }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (entries.length === 0) return <NoEntries />;
  return (
    <DividedCard>
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <HistoryRow key={entry.recommendation.id} entry={entry} sample={sample} />
      ))}
      {entries.length > RECENT_ENTRY_COUNT && (
        <ListRow
          title={t('samples.history.showAll')}
          onPress={() => navigation.navigate('History', { sampleId: sample.id })}
        />
      )}
    </DividedCard>
  );
}

export function RecentHistory({ sample }: { sample: Sample }) {
  const { t } = useLocale();
  const repository = useRepository();
  const history = useQuery(
    useCallback(() => repository.listHistory(sample.id, RECENT_PAGE), [repository, sample.id]),
  );
  return (
    <Section title={t('samples.history.title')}>
      {history.status === 'loading' && (
        <Card isFlush>
          <LoadingState />
        </Card>
      )}
      {history.status === 'failed' && <LoadErrorNotice onRetry={history.reload} />}
      {history.status === 'loaded' && <RecentEntries entries={history.data} sample={sample} />}
    </Section>
  );
}
