import type { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toCalendarDate, toLocalNoon } from '../../utils/calendarDate';
import type { Services } from '../platform/services';
import type { DatePickerProps } from '../platform/views';

/**
 * Android's dialog takes its language from the system and its colour from the app's theme.
 * The library's component is not used: it resets the open dialog whenever a callback prop changes.
 */
export function createDialogDatePicker(
  dialog: typeof DateTimePickerAndroid,
): Services['datePicker'] {
  function DialogDatePicker({ value, maxDate, onSelect, onCancel }: DatePickerProps) {
    const selectDate = useEffectEvent((date: Date) => onSelect(toCalendarDate(date)));
    const cancelSelection = useEffectEvent(() => onCancel());

    useEffect(() => {
      dialog.open({
        mode: 'date',
        value: toLocalNoon(value),
        maximumDate: toLocalNoon(maxDate),
        onValueChange: (_event, date) => selectDate(date),
        onDismiss: () => cancelSelection(),
        onError: () => cancelSelection(),
      });
      return () => void dialog.dismiss('date');
    }, [value, maxDate]);

    return null;
  }

  return { presentation: 'dialog', Picker: DialogDatePicker };
}
