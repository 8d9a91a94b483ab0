import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { Fragment, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LoadErrorNotice } from '../../components/LoadErrorNotice';
import { LoadingState } from '../../components/LoadingState';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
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
    <Card style={styles.empty}>
      <IconTile icon={ClipboardList} />
      <View style={styles.emptyText}>
        <Text variant="bodyStrong">{t('samples.history.emptyTitle')}</Text>
        <Text variant="caption" color="textSecondary">
          {t('samples.history.emptyMessage')}
        </Text>
      </View>
    </Card>
  );
}

function RecentEntries({ entries, sample }: { entries: HistoryEntry[]; sample: Sample }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  if (entries.length === 0) return <NoEntries />;
  return (
    <Card isFlush>
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry, index) => (
        <Fragment key={entry.recommendation.id}>
          {index > 0 && <Divider />}
          <HistoryRow entry={entry} sample={sample} />
        </Fragment>
      ))}
      {entries.length > RECENT_ENTRY_COUNT && (
        <>
          <Divider />
          <ListRow
            title={t('samples.history.showAll')}
            onPress={() => navigation.navigate('History', { sampleId: sample.id })}
          />
        </>
      )}
    </Card>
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

const styles = StyleSheet.create({
  empty: { flexDirection: 'row', alignItems: 'center' },
  emptyText: { flex: 1 },
});
