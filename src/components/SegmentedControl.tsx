import { View } from 'react-native';

import type { Option } from './option';
import { Text } from './Text';
import { createStyles } from './theme/createStyles';
import { RADII, SPACING } from './theme/metrics';
import { Touchable } from './Touchable';
import { useStackedLayout } from './useStackedLayout';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for a screen reader. Wrap the control in a `Field` to show a label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  isInvalid?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isInvalid = false,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { isStacked, onItemLayout } = useStackedLayout();
  const isEmpty = value === undefined;
  const unselectedColor = isEmpty ? 'textPrimary' : 'textSecondary';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isEmpty && styles.emptyTrack, isInvalid && styles.invalidTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            onLayout={onItemLayout}
            style={[
              styles.segment,
              isStacked && styles.stackedSegment,
              isEmpty && styles.emptySegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text
              variant={options.length > 2 ? 'captionStrong' : 'bodyStrong'}
              color={isSelected ? 'primary' : unselectedColor}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    overflow: 'hidden',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  // The background shows through the gaps as dividers.
  emptyTrack: { borderColor: colors.inputBorder, backgroundColor: colors.inputBorder },
  invalidTrack: { borderWidth: 2, borderColor: colors.ratings.critical.bar },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.input - 1,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  stackedSegment: { width: '100%' },
  emptySegment: { borderRadius: 0, backgroundColor: colors.surface },
  selectedSegment: { borderColor: colors.primary, backgroundColor: colors.surface },
  label: { textAlign: 'center' },
}));
