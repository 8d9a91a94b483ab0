import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/overlays/Sheet';
import { ResultCard } from '../../components/ResultCard';
import { ResultValue } from '../../components/ResultValue';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { ValueRow } from '../../components/ValueRow';
import { getCropName, type Crop } from '../../services/crops/crops';
import { getUnitLabel } from '../../services/soil/units';
import { useLocale } from '../../utils/i18n/useLocale';

interface CropSheetProps {
  crop: Crop;
  onUseAsTarget(): void;
  onClose(): void;
}

export function CropSheet({ crop, onUseAsTarget, onClose }: CropSheetProps) {
  const { t, language, formatNumber, formatFixed } = useLocale();
  return (
    <Sheet
      title={getCropName(crop, language)}
      onClose={onClose}
      footer={<Button icon={Target} label={t('crops.useAsTarget')} onPress={onUseAsTarget} />}
    >
      <ResultCard hasBands>
        <Text variant="caption" color="textSecondaryOnInverse">
          {t('crops.value.requiredV')}
        </Text>
        <ResultValue variant="resultSmall" text={formatNumber(crop.requiredV)} unit="%" />
      </ResultCard>
      <View style={styles.values}>
        <ValueRow
          label={t('crops.value.caMgSum')}
          value={formatFixed(crop.caMgSum, 1)}
          unit={getUnitLabel('cmolc/dm3')}
        />
        <ValueRow label={t('crops.value.maxV')} value={formatNumber(crop.maxV)} unit="%" />
        <ValueRow
          label={t('crops.value.maxAlSaturation')}
          value={formatNumber(crop.maxAlSaturation)}
          unit="%"
        />
      </View>
      {crop.maxLimePerApplicationTha !== undefined && (
        <Notice
          tone="info"
          message={t('crops.maxLimePerApplication', {
            dose: formatNumber(crop.maxLimePerApplicationTha),
          })}
        />
      )}
      <Section title={t('crops.sources')}>
        <View style={styles.values}>
          <Text variant="caption" color="textSecondary">
            {t(`crops.source.${crop.source}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${t('crops.maxVSource')} ${t(`crops.maxVBasis.${crop.maxVBasis}`)}`}
          </Text>
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({ values: { gap: SPACING.md, paddingHorizontal: SPACING.xs } });
