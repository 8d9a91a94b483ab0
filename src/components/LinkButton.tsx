import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from './Text';
import type { ColorName } from './theme/colors';
import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A small text action inside a card or a row. */
export function LinkButton({ label, onPress, color = 'primary', style }: LinkButtonProps) {
  return (
    <Touchable role="button" onPress={() => onPress()} style={[styles.button, style]}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
