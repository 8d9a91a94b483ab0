import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { SPACING } from '../theme/metrics';
import { Touchable } from '../Touchable';
import { Field, type FieldProps } from './Field';
import { useBoxStyles } from './useBoxStyles';

interface SelectFieldProps extends FieldProps {
  value: string;
  /** `value` is a prompt, because nothing is chosen yet. */
  isPlaceholder?: boolean;
  onPress(): void;
  icon?: LucideIcon;
}

/** A field whose value is chosen on a sheet, in a picker or on another screen. */
export function SelectField({
  value,
  isPlaceholder = false,
  onPress,
  icon = ChevronDown,
  ...field
}: SelectFieldProps) {
  const boxStyles = useBoxStyles();
  return (
    <Field {...field}>
      <Touchable
        role="button"
        aria-label={`${field.label}: ${value}`}
        onPress={() => onPress()}
        style={[boxStyles.box, field.error !== undefined && boxStyles.invalid, styles.button]}
      >
        <Text
          variant={isPlaceholder ? 'body' : 'bodyStrong'}
          color={isPlaceholder ? 'textSecondary' : 'textPrimary'}
          style={styles.value}
        >
          {value}
        </Text>
        <Icon icon={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  value: { flexShrink: 1 },
});
