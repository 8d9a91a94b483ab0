import { View } from 'react-native';

import type { Option } from './option';
import { RadioMark } from './RadioMark';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { RADII, SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

interface RadioListProps<Value extends string> {
  label: string;
  options: readonly (Option<Value> & { description?: string })[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function RadioList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: RadioListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.row, option.value === value && styles.selected]}
        >
          <RadioMark isSelected={option.value === value} />
          <View style={styles.content}>
            <Text variant="bodyStrong">{option.label}</Text>
            {option.description !== undefined && (
              <Text variant="caption" color="textSecondary">
                {option.description}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.input,
  },
  selected: { backgroundColor: colors.primaryContainer },
  content: { flex: 1 },
}));
