import { Notice } from '../../components/Notice';
import { SUBSOIL_ATTRIBUTES } from '../../services/soil/analysis';
import { useLocale } from '../../utils/i18n/useLocale';
import { EditorButton } from '../shared/calculation/EditorButton';

export function EstimateNotice({ sampleId }: { sampleId: string }) {
  const { t } = useLocale();
  return (
    <Notice tone="info" message={t('gypsum.estimateNotice')}>
      <EditorButton
        label={t('gypsum.addSubsoil')}
        sampleId={sampleId}
        focusField={{ layer: 'subsoil', attribute: SUBSOIL_ATTRIBUTES[0] }}
      />
    </Notice>
  );
}
