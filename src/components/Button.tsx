import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import type { Colors } from './theme/colors';
import { RADII, SPACING } from './theme/metrics';
import { useColors } from './theme/useColors';
import { Touchable } from './Touchable';

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant | 'disabled', colors: Colors) {
  switch (variant) {
    case 'primary':
      return { fill: colors.primary, text: colors.onPrimary };
    case 'secondary':
      return { fill: colors.primaryContainer, text: colors.primary };
    case 'destructive':
      return { fill: colors.error, text: colors.surface };
    case 'plain':
      return { fill: 'transparent', text: colors.primary };
    case 'disabled':
      return { fill: colors.surfaceMuted, text: colors.textSecondary };
  }
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { fill, text } = getButtonColors(isDisabled ? 'disabled' : variant, useColors());
  return (
    <Touchable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: fill }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        icon && <Icon icon={icon} colorValue={text} />
      )}
      <Text variant="bodyStrong" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
