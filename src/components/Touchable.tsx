import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from './theme/metrics';

interface TouchableProps extends Omit<PressableProps, 'style' | 'role'> {
  role: Role;
  style?: StyleProp<ViewStyle>;
}

/** The base of everything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
