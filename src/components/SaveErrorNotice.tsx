import { useLocale } from '../utils/i18n/useLocale';
import { Notice } from './Notice';

export function SaveErrorNotice() {
  const { t } = useLocale();
  return (
    <Notice
      tone="error"
      title={t('common.saveError.title')}
      message={t('common.saveError.message')}
    />
  );
}
