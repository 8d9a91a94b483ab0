import { CardList } from '../../components/CardList';
import { LoadErrorNotice } from '../../components/LoadErrorNotice';
import { LoadErrorState } from '../../components/LoadErrorState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { useSample } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { DeletedSampleScreen } from '../shared/DeletedSampleScreen';
import { HistoryRow } from '../shared/HistoryRow';
import { useHistoryPages } from './useHistoryPages';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { t } = useLocale();
  const sample = useSample(route.params.sampleId);
  const { entries, status, loadNextPage, reload } = useHistoryPages(route.params.sampleId);
  if (!sample) return <DeletedSampleScreen />;

  const isEmpty = entries.length === 0;
  return (
    <Screen
      isScrollable={isEmpty}
      header={<ScreenHeader title={t('samples.history.title')} subtitle={sample.code} />}
    >
      {isEmpty ? (
        <>
          {status === 'loading' && <LoadingState />}
          {status === 'failed' && <LoadErrorState onRetry={reload} />}
        </>
      ) : (
        <CardList
          testID="history-list"
          data={entries}
          initialNumToRender={7}
          keyExtractor={(entry) => entry.recommendation.id}
          renderRow={(entry) => <HistoryRow entry={entry} sample={sample} />}
          onEndReached={loadNextPage}
          ListFooterComponent={
            <>
              {status === 'loading' && <LoadingState />}
              {status === 'failed' && <LoadErrorNotice onRetry={reload} />}
            </>
          }
        />
      )}
    </Screen>
  );
}
