import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { SPACING } from './theme/metrics';

interface ValueRowProps {
  label: string;
  /** Muted text after `label`, such as the name of a symbol. */
  description?: string;
  value: string;
  unit?: string;
}

/** A read-only label and value, which a screen reader speaks together. */
export function ValueRow({ label, description, value, unit }: ValueRowProps) {
  return (
    <View accessible style={styles.row}>
      <Text style={styles.label}>
        {label}
        {description ? (
          <Text variant="caption" color="textSecondary">{` ${description}`}</Text>
        ) : null}
      </Text>
      <Text variant="bodyStrong" style={styles.value}>
        {value}
        {unit ? <Text variant="caption" color="textSecondary">{` ${unit}`}</Text> : null}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
