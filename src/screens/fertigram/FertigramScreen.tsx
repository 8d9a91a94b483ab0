import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FertigramChart } from '../../components/fertigram/FertigramChart';
import { FertigramLegend } from '../../components/fertigram/FertigramLegend';
import { FertigramSummary } from '../../components/fertigram/FertigramSummary';
import { Screen } from '../../components/screen/Screen';
import { ScreenHeader } from '../../components/screen/ScreenHeader';
import { Text } from '../../components/Text';
import { classifyFertility } from '../../services/fertility/classifyFertility';
import { countClassifiedAttributes } from '../../services/fertility/findLimitingAttributes';
import type { SoilAttribute } from '../../services/soil/analysis';
import { formatLayer } from '../../services/text/formatAmounts';
import { useSample } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import type { ScreenProps } from '../navigation/routes';
import { DeletedSampleScreen } from '../shared/DeletedSampleScreen';

export function FertigramScreen({ navigation, route }: ScreenProps<'Fertigram'>) {
  const locale = useLocale();
  const { t } = locale;
  const { sampleId } = route.params;
  const sample = useSample(sampleId);
  if (!sample) return <DeletedSampleScreen />;

  const fertility = classifyFertility(sample.analysis);
  const subtitle = `${sample.code} · ${formatLayer(sample.depthCm, locale)}`;
  const openEditor = (attribute: SoilAttribute) =>
    navigation.navigate('SampleEditor', { sampleId, focusField: { layer: 'topsoil', attribute } });

  return (
    <Screen header={<ScreenHeader title={t('fertigram.title')} subtitle={subtitle} />}>
      {Object.values(fertility).every(({ status }) => status === 'noData') ? (
        <EmptyState
          icon={FlaskConical}
          title={t('fertigram.empty.title')}
          message={t('fertigram.empty.message')}
        >
          <Button
            icon={Plus}
            label={t('fertigram.empty.action')}
            onPress={() => openEditor('pH')}
          />
        </EmptyState>
      ) : (
        <>
          <FertigramSummary fertility={fertility} />
          {countClassifiedAttributes(fertility) > 0 && (
            <Text variant="small" color="textSecondary" style={styles.hint}>
              {t('fertigram.tapHint')}
            </Text>
          )}
          <FertigramChart sample={sample} onAddValue={openEditor} />
          <FertigramLegend fertility={fertility} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' } });
