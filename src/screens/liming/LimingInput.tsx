import { memo } from 'react';

import { TextField } from '../../components/fields/TextField';
import {
  getFieldText,
  validateLimingField,
  type LimingField,
} from '../../services/liming/limingForm';
import { usePreferences } from '../../store/hooks';
import { formatNumberError } from '../../utils/i18n/formatNumberError';
import { useLocale } from '../../utils/i18n/useLocale';
import { useLimingFormActions } from '../shared/useLimingFormActions';
import { useFieldFocusProps } from './fieldFocusContext';

interface LimingInputProps {
  field: LimingField;
  label: string;
  accessibilityLabel?: string;
  unit?: string;
  /** Below this width the field moves to the next line of its `InputRow`. */
  minWidth: number;
}

/** One number of the liming form. It subscribes to its own text, so other keystrokes skip it. */
export const LimingInput = memo(function LimingInput({
  field,
  minWidth,
  ...textFieldProps
}: LimingInputProps) {
  const locale = useLocale();
  const { setText } = useLimingFormActions();
  const focusProps = useFieldFocusProps()[field];
  const text = usePreferences(({ limingForm }) =>
    getFieldText(limingForm, field, locale.formatInput),
  );
  return (
    <TextField
      {...textFieldProps}
      {...focusProps}
      inputMode="decimal"
      value={text}
      error={formatNumberError(validateLimingField(field, text), locale)}
      onChangeText={(typedText) => setText(field, typedText)}
      style={{ flexGrow: 1, flexBasis: minWidth }}
    />
  );
});
