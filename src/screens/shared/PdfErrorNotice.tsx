import { Notice } from '../../components/Notice';
import { useLocale } from '../../utils/i18n/useLocale';

export function PdfErrorNotice() {
  const { t } = useLocale();
  return (
    <Notice
      tone="error"
      title={t('report.pdfError.title')}
      message={t('report.pdfError.message')}
    />
  );
}
