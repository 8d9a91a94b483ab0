import { StyleSheet, View } from 'react-native';

import type { Calculation } from '../../services/records/recommendation';
import { formatWarnings } from '../../services/text/formatWarnings';
import { useLocale } from '../../utils/i18n/useLocale';
import { Notice } from '../Notice';
import { SPACING } from '../theme/metrics';

interface WarningListProps {
  calculation: Calculation;
  /** The calculation is unsaved, so a warning also says what to change. */
  isEditable?: boolean;
}

export function WarningList({ calculation, isEditable }: WarningListProps) {
  const messages = formatWarnings(calculation, useLocale(), { isEditable });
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
