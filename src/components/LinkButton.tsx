import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  /** For a label that repeats on the screen, such as "Add value". */
  accessibilityLabel?: string;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A small text action inside a card or a row. */
export function LinkButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'primary',
  style,
}: LinkButtonProps) {
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
