import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../components/theme/createStyles';
import { SPACING } from '../../components/theme/metrics';
import { MAX_SAMPLE_COUNT } from '../../services/records/sample';
import { useLocale } from '../../utils/i18n/useLocale';

/** "3/10", over one marker for each slot of the sample bank. */
export function SampleCounter({ sampleCount }: { sampleCount: number }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('samples.counterLabel', { sampleCount, max: MAX_SAMPLE_COUNT })}
      style={styles.counter}
    >
      <Text variant="metric" color="accent">{`${sampleCount}/${MAX_SAMPLE_COUNT}`}</Text>
      <View style={styles.markers}>
        {Array.from({ length: MAX_SAMPLE_COUNT }, (_, index) => (
          <View key={index} style={[styles.marker, index < sampleCount && styles.filledMarker]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  counter: { alignItems: 'flex-end', gap: 2, paddingBottom: SPACING.sm },
  markers: { flexDirection: 'row', gap: 3 },
  marker: { width: 6, height: 12, borderRadius: 2, backgroundColor: colors.trackOnInverse },
  filledMarker: { backgroundColor: colors.accent },
}));
