import { Field, type FieldProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { useDebouncedError } from './useDebouncedError';

export type TextFieldProps = FieldProps &
  Omit<InputBoxProps, 'isInvalid' | 'style'> & {
    /** For a label that repeats on the screen. */
    accessibilityLabel?: string;
  };

/** A labelled input. For a number, set `inputMode` to `decimal` or `numeric`. */
export function TextField({
  label,
  accessibilityLabel = label,
  hint,
  error,
  style,
  ...inputProps
}: TextFieldProps) {
  const debouncedError = useDebouncedError(error);
  return (
    <Field label={label} hint={hint} error={debouncedError} style={style}>
      <InputBox
        label={accessibilityLabel}
        isInvalid={debouncedError !== undefined}
        {...inputProps}
      />
    </Field>
  );
}
