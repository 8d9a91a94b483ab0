import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { SPACING } from './theme/metrics';

interface ResultValueProps {
  text: string;
  unit: string;
  variant?: 'result' | 'resultSmall' | 'title' | 'metric';
  color?: ColorName;
}

/** A large number with its small, muted unit, on an inverse surface. */
export function ResultValue({
  text,
  unit,
  variant = 'result',
  color = 'textOnInverse',
}: ResultValueProps) {
  const isLarge = variant === 'result' || variant === 'resultSmall';
  return (
    <View accessible style={[styles.row, { columnGap: isLarge ? SPACING.sm : SPACING.xs }]}>
      <Text variant={variant} color={color} style={styles.number}>
        {text}
      </Text>
      <Text variant={isLarge ? 'body' : 'small'} color="textSecondaryOnInverse">
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline' },
  number: { flexShrink: 1 },
});
