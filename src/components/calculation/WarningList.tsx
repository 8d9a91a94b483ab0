import { StyleSheet, View } from 'react-native';

import type { GypsumNeed } from '../../services/gypsum/gypsumResult';
import type { LimingNeed } from '../../services/liming/limingResult';
import { formatWarnings } from '../../services/text/formatWarnings';
import { useLocale } from '../../utils/i18n/useLocale';
import { Notice } from '../Notice';
import { SPACING } from '../theme/metrics';

interface WarningListProps {
  need: LimingNeed | GypsumNeed;
  sampleDepthCm: number;
}

export function WarningList({ need, sampleDepthCm }: WarningListProps) {
  const messages = formatWarnings(need, sampleDepthCm, useLocale());
  if (messages.length === 0) return null;
  return (
    <View style={styles.list}>
      {messages.map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
