import { useLocale } from '../utils/i18n/useLocale';
import { Notice } from './Notice';

/** The default `message` is for a form, which keeps what was typed. */
export function SaveErrorNotice({ message }: { message?: string }) {
  const { t } = useLocale();
  return (
    <Notice
      tone="error"
      title={t('common.saveError.title')}
      message={message ?? t('common.saveError.message')}
    />
  );
}
