import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLocale } from '../../utils/i18n/useLocale';
import { Button } from '../Button';
import { Icon } from '../Icon';
import type { Option } from '../option';
import { Sheet } from '../overlays/Sheet';
import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/metrics';
import { FONTS } from '../theme/typography';
import { Touchable } from '../Touchable';

interface UnitSelectorProps<Value extends string> {
  /** The accessible name, and the title of the iOS sheet: "Unit of Calcium". */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

/** The unit at the end of an `InputBox`. */
export function UnitSelector<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: UnitSelectorProps<Value>) {
  const { t } = useLocale();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const hasChoice = options.length > 1;
  const closeSheet = () => setIsSheetOpen(false);

  const selectedUnit = (
    <View aria-hidden={hasChoice} style={styles.selectedUnit}>
      <Text
        variant="caption"
        color={hasChoice ? 'textPrimary' : 'textSecondary'}
        maxFontSizeMultiplier={1.5}
      >
        {selectedLabel}
      </Text>
      {hasChoice && <Icon icon={ChevronDown} size={14} color="textSecondary" />}
    </View>
  );
  const pickerProps = {
    selectedValue: value,
    onValueChange: (selectedValue: Value) => onChange(selectedValue),
    children: options.map((option) => <Picker.Item key={option.value} {...option} />),
  };

  if (!hasChoice) return <View style={[styles.selector, style]}>{selectedUnit}</View>;
  // On iOS the picker is a tall wheel, so it opens in a sheet.
  if (Platform.OS === 'ios') {
    return (
      <>
        <Touchable
          role="button"
          aria-label={label}
          aria-valuetext={selectedLabel}
          onPress={() => setIsSheetOpen(true)}
          style={[styles.selector, style]}
        >
          {selectedUnit}
        </Touchable>
        {isSheetOpen && (
          <Sheet
            title={label}
            onClose={closeSheet}
            footer={<Button label={t('common.done')} onPress={closeSheet} />}
          >
            <Picker testID="unit-picker" itemStyle={styles.wheelItem} {...pickerProps} />
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View style={[styles.selector, style]}>
      {selectedUnit}
      <Picker accessibilityLabel={label} mode="dropdown" style={styles.dropdown} {...pickerProps} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  selector: {
    minWidth: 54,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    justifyContent: 'center',
    borderTopRightRadius: RADII.input - 1,
    borderBottomRightRadius: RADII.input - 1,
    backgroundColor: colors.background,
  },
  selectedUnit: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
  },
  wheelItem: { color: colors.textPrimary, fontFamily: FONTS.regular },
  // The system's dropdown cannot be styled, so it is a transparent overlay that receives the tap.
  // Its opacity is above 0 because TalkBack skips fully transparent views.
  dropdown: { ...StyleSheet.absoluteFill, width: '100%', height: '100%', opacity: 0.01 },
}));
