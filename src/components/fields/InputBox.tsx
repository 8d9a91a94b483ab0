import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { Text } from '../Text';
import { createStyles } from '../theme/createStyles';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { FONTS, getMaxFontScale } from '../theme/typography';
import { useColors } from '../theme/useColors';
import { useBoxStyles } from './useBoxStyles';

const FONT_SIZE = 17;

export interface InputBoxProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'autoCapitalize' | 'editable' | 'enterKeyHint' | 'onSubmitEditing'
> {
  ref?: Ref<TextInput>;
  /** The accessible name. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  inputMode?: 'text' | 'search' | 'decimal' | 'numeric';
  textAlign?: 'left' | 'right';
  isInvalid?: boolean;
  /** A fixed unit, shown after the text. */
  unit?: string;
  leading?: ReactNode;
  /** A `UnitSelector` or an `IconButton`. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function InputBox({
  label,
  inputMode = 'text',
  textAlign = 'left',
  isInvalid = false,
  unit,
  leading,
  trailing,
  style,
  enterKeyHint = 'done',
  ...inputProps
}: InputBoxProps) {
  const colors = useColors();
  const boxStyles = useBoxStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isNumeric = inputMode === 'decimal' || inputMode === 'numeric';
  // Given a return key, iOS adds its own bar to a number pad. `KeyboardBar` does that job.
  const hasReturnKey = !(isNumeric && Platform.OS === 'ios');
  return (
    <View
      style={[
        boxStyles.box,
        isFocused && boxStyles.focused,
        isInvalid && boxStyles.invalid,
        inputProps.editable === false && styles.readOnly,
        style,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <View style={styles.inputArea}>
        <TextInput
          aria-label={label}
          accessibilityHint={unit}
          inputMode={inputMode}
          enterKeyHint={hasReturnKey ? enterKeyHint : undefined}
          submitBehavior={enterKeyHint === 'next' ? 'submit' : 'blurAndSubmit'}
          autoComplete="off"
          autoCorrect={false}
          maxFontSizeMultiplier={getMaxFontScale(FONT_SIZE)}
          placeholderTextColor={colors.textSecondary}
          selectionColor={Platform.select({ ios: colors.primary })}
          underlineColorAndroid="transparent"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isNumeric && styles.numericInput,
            textAlign === 'right' && styles.rightAligned,
          ]}
          {...inputProps}
        />
      </View>
      {unit !== undefined && (
        <Text aria-hidden variant="caption" color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      )}
      {trailing}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // Tall enough for one line at the largest font scale.
  inputArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignSelf: 'stretch' },
  input: {
    // With an exact size, the layout does not measure the text after each keystroke.
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: FONT_SIZE,
    color: colors.textPrimary,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numericInput: {
    fontFamily: FONTS.semiBold,
    fontVariant: ['tabular-nums'],
    paddingRight: SPACING.sm,
  },
  rightAligned: { textAlign: 'right', paddingLeft: SPACING.xs },
  readOnly: { backgroundColor: colors.surfaceMuted },
  leading: { paddingLeft: SPACING.md },
  unit: { paddingRight: SPACING.md },
}));
