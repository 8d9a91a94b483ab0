import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Rating } from '../services/fertility/rating';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADII, SPACING } from './theme/metrics';
import { useColors } from './theme/useColors';

interface ChipProps {
  label: string;
  /** Without a rating the chip is neutral. */
  rating?: Rating;
  icon?: LucideIcon;
}

export function Chip({ label, rating, icon }: ChipProps) {
  const colors = useColors();
  const { fill, text } = rating
    ? colors.ratings[rating]
    : { fill: colors.surfaceMuted, text: colors.textSecondary };
  return (
    <View style={[styles.chip, { backgroundColor: fill }]}>
      {icon && <Icon icon={icon} size={14} colorValue={text} />}
      <Text variant="smallStrong" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.input,
  },
  label: { flexShrink: 1 },
});
