import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { SPACING } from './theme/metrics';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  description: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ label, description, isChecked, onChange }: CheckboxProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.mark, isChecked && styles.checked]}>
        {isChecked && <Icon icon={Check} size={16} color="onPrimary" />}
      </View>
      <View style={styles.content}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  content: { flex: 1 },
}));
