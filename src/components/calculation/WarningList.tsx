import { StyleSheet, View } from 'react-native';

import type { Calculation } from '../../services/records/recommendation';
import { formatWarnings } from '../../services/text/formatWarnings';
import { useLocale } from '../../utils/i18n/useLocale';
import { Notice } from '../Notice';
import { SPACING } from '../theme/metrics';

export function WarningList({ calculation }: { calculation: Calculation }) {
  const messages = formatWarnings(calculation, useLocale());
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
