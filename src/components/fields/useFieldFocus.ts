import { useMemo } from 'react';
import type { TextInput } from 'react-native';

import { createRecord } from '../../utils/createRecord';

export interface FieldFocusProps {
  ref(input: TextInput | null): void;
  autoFocus: boolean;
  enterKeyHint: 'next' | 'done';
  onSubmitEditing(): void;
}

/**
 * Moves the focus down the mounted fields of a form with the keyboard's Next key.
 * `fieldNames` lists them from top to bottom and must keep its identity between renders.
 */
export function useFieldFocus<Name extends string>(
  fieldNames: readonly Name[],
  initialName?: Name,
) {
  return useMemo(() => {
    const inputs = new Map<Name, TextInput | null>();

    /** Focusing a field also scrolls it into view. */
    function focusField(name: Name): void {
      inputs.get(name)?.focus();
    }

    function focusNextField(name: Name): void {
      const laterNames = fieldNames.slice(fieldNames.indexOf(name) + 1);
      const nextName = laterNames.find((laterName) => inputs.get(laterName));
      if (nextName) focusField(nextName);
      else inputs.get(name)?.blur();
    }

    /** Spread `fieldProps[name]` on that field's input. */
    const fieldProps = createRecord(fieldNames, (name): FieldFocusProps => ({
      ref: (input) => void inputs.set(name, input),
      // A native screen attaches after its first effects run, so `focusField` would be too early.
      autoFocus: name === initialName,
      enterKeyHint: name === fieldNames.at(-1) ? 'done' : 'next',
      onSubmitEditing: () => focusNextField(name),
    }));

    return { fieldProps, focusField };
  }, [fieldNames, initialName]);
}
