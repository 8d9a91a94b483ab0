import { StyleSheet } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { getMaxFontScale, TEXT_VARIANTS } from './theme/typography';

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
  // Nested text shares the line, so the unit takes the number's line height and scaling limit.
  const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
  return (
    <Text variant={variant} color={color} style={styles.value}>
      {text}{' '}
      <Text
        variant={isLarge ? 'body' : 'small'}
        color="textSecondaryOnInverse"
        style={{ lineHeight }}
        maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      >
        {unit}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 1 } });
