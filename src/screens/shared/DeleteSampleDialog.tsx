import { useCallback } from 'react';

import { Notice } from '../../components/Notice';
import { Dialog } from '../../components/overlays/Dialog';
import type { HistoryCounts } from '../../services/platform/repository';
import type { Sample } from '../../services/records/sample';
import { useRepository, useSampleActions } from '../../store/hooks';
import type { Locale } from '../../utils/i18n/locale';
import { useLocale } from '../../utils/i18n/useLocale';
import { useAsyncAction } from './useAsyncAction';
import { useQuery } from './useQuery';

interface DeleteSampleDialogProps {
  sample: Sample;
  onDeleted(): void;
  onCancel(): void;
}

function formatConsequence(counts: HistoryCounts | undefined, { t }: Locale): string {
  if (!counts) return t('samples.deletion.uncountedHistory');
  if (counts.recommendationCount === 0) return t('samples.deletion.noHistory');
  return t('samples.deletion.history', {
    recommendations: t('samples.deletion.recommendationCount', {
      count: counts.recommendationCount,
    }),
    reports: t('samples.deletion.reportCount', { count: counts.reportCount }),
  });
}

/** Asks for confirmation and deletes the sample. It stays open, with the error, after a failure. */
export function DeleteSampleDialog({ sample, onDeleted, onCancel }: DeleteSampleDialogProps) {
  const locale = useLocale();
  const { t } = locale;
  const repository = useRepository();
  const { deleteSample } = useSampleActions();
  const counts = useQuery(
    useCallback(() => repository.countHistory(sample.id), [repository, sample.id]),
  );
  const { runAction, isRunning, hasFailed } = useAsyncAction(async () => {
    await deleteSample(sample.id);
    onDeleted();
  });
  return (
    <Dialog
      title={t('samples.deletion.title', { code: sample.code })}
      message={formatConsequence(counts.status === 'loaded' ? counts.data : undefined, locale)}
      actions={[
        {
          label: t('common.delete'),
          variant: 'destructive',
          isBusy: isRunning || counts.status === 'loading',
          onPress: runAction,
        },
      ]}
      onCancel={onCancel}
    >
      {hasFailed && (
        <Notice
          tone="error"
          title={t('samples.deletion.errorTitle')}
          message={t('samples.deletion.errorMessage')}
        />
      )}
    </Dialog>
  );
}
