import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { FertigramMiniature } from '../../components/fertigram/FertigramMiniature';
import { Text } from '../../components/Text';
import { SPACING } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { getLimingStatus } from '../../services/records/getLimingStatus';
import type { Sample } from '../../services/records/sample';
import { useSamples } from '../../store/hooks';
import { useLocale } from '../../utils/i18n/useLocale';
import { LimingBadge } from './LimingBadge';

interface SampleCardProps {
  sample: Sample;
  onOpen(): void;
  /** Called by the screen reader's delete action. */
  onDelete(): void;
}

export function SampleCard({ sample, onOpen, onDelete }: SampleCardProps) {
  const { t, formatDate } = useLocale();
  const currentLiming = useSamples(({ currentLimings }) => currentLimings[sample.id]);
  return (
    <Card isFlush>
      <Touchable
        role="button"
        accessibilityActions={[{ name: 'delete', label: t('samples.deletion.action') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
        onPress={() => onOpen()}
        style={styles.content}
      >
        <View style={styles.overview}>
          <View style={styles.labels}>
            <Text variant="heading">{sample.code}</Text>

            {sample.customerName !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {sample.customerName}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {formatDate(sample.sampledAt)}
            </Text>
          </View>
          <FertigramMiniature analysis={sample.analysis} />
        </View>
        <LimingBadge status={getLimingStatus(sample.analysis, currentLiming)} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg },
  overview: { flexDirection: 'row', gap: SPACING.md },
  labels: { flex: 1 },
});
