import { StyleSheet, View } from 'react-native';

import type { Fertility } from '../../services/fertility/classifyFertility';
import { SCALES } from '../../services/fertility/classTables';
import { useLocale } from '../../utils/i18n/useLocale';
import { Card } from '../Card';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { ClassScale } from './ClassScale';
import { HatchedTrack } from './HatchedTrack';

/** Explains the colour scales that `fertility` uses, and the hatched track. */
export function FertigramLegend({ fertility }: { fertility: Fertility }) {
  const { t } = useLocale();
  const scalesInUse = SCALES.filter((scale) =>
    Object.values(fertility).some(
      (entry) => entry.status === 'classified' && entry.table.scale === scale,
    ),
  );
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('fertigram.legend.title')}
      </Text>
      {scalesInUse.map((scale) => (
        <View key={scale} style={styles.scale}>
          <Text variant="captionStrong">{t(`fertigram.legend.${scale}`)}</Text>
          <ClassScale scale={scale} />
        </View>
      ))}
      <View style={styles.hatchedEntry}>
        <View style={styles.hatchedSample}>
          <HatchedTrack />
        </View>
        <Text variant="caption" color="textSecondary" style={styles.hatchedLabel}>
          {t('fertigram.legend.hatched')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: { gap: 6 },
  hatchedEntry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  hatchedSample: { width: '19%' },
  hatchedLabel: { flex: 1 },
});
