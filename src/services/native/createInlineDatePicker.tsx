import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { toCalendarDate, toLocalNoon } from '../../utils/calendarDate';
import type { Services } from '../platform/services';
import type { DatePickerProps } from '../platform/views';

/** iOS's calendar. It also calls `onSelect` while the user turns its month and year wheels. */
export function createInlineDatePicker(
  DateTimePicker: ComponentType<IOSNativeProps>,
): Services['datePicker'] {
  function InlineDatePicker(props: DatePickerProps) {
    return (
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalNoon(props.value)}
        maximumDate={toLocalNoon(props.maxDate)}
        locale={props.languageTag}
        accentColor={props.accentColor}
        onValueChange={(_event, date) => props.onSelect(toCalendarDate(date))}
        style={styles.calendar}
      />
    );
  }

  return { presentation: 'inline', Picker: InlineDatePicker };
}

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });
