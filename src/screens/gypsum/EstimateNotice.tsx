import { useNavigation } from '@react-navigation/native';

import { LinkButton } from '../../components/LinkButton';
import { Notice } from '../../components/Notice';
import { SUBSOIL_ATTRIBUTES } from '../../services/soil/analysis';
import { useLocale } from '../../utils/i18n/useLocale';

export function EstimateNotice({ sampleId }: { sampleId: string }) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const openSubsoilFields = () =>
    navigation.navigate('SampleEditor', {
      sampleId,
      focusField: { layer: 'subsoil', attribute: SUBSOIL_ATTRIBUTES[0] },
    });
  return (
    <Notice tone="info" message={t('gypsum.estimateNotice')}>
      <LinkButton label={t('gypsum.addSubsoil')} onPress={openSubsoilFields} />
    </Notice>
  );
}
