import type { AndroidNativeProps, IOSNativeProps } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';

import { createDialogDatePicker } from '../../../src/services/native/createDialogDatePicker';
import { createInlineDatePicker } from '../../../src/services/native/createInlineDatePicker';

const LATE_EVENING = new Date(2026, 2, 5, 23, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: LATE_EVENING.getTime(), utcOffset: 0 } };

function createDatePickerProps() {
  return {
    value: '2026-03-01',
    maxDate: '2026-03-10',
    languageTag: 'pt-BR',
    accentColor: '#1D5B3E',
    onSelect: jest.fn(),
    onCancel: jest.fn(),
  };
}

describe('dialog date picker', () => {
  function renderDialog() {
    const dialog = { open: jest.fn<void, [AndroidNativeProps]>(), dismiss: jest.fn() };
    const { Picker } = createDialogDatePicker(dialog);
    const props = createDatePickerProps();
    const view = render(<Picker {...props} />);
    return { dialog, options: dialog.open.mock.lastCall?.[0], props, view, Picker };
  }

  test('opens at local noon of the value, up to the maximum date', () => {
    expect(renderDialog().options).toMatchObject({
      mode: 'date',
      value: new Date(2026, 2, 1, 12),
      maximumDate: new Date(2026, 2, 10, 12),
    });
  });

  test('selects the local day', () => {
    const { options, props } = renderDialog();

    options?.onValueChange?.(CHANGE_EVENT, LATE_EVENING);

    expect(props.onSelect).toHaveBeenCalledWith('2026-03-05');
  });

  test('cancels when the dialog is dismissed', () => {
    const { options, props } = renderDialog();

    options?.onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen when its callbacks change', () => {
    const { dialog, view, Picker } = renderDialog();

    view.rerender(<Picker {...createDatePickerProps()} />);

    expect(dialog.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog when it unmounts', () => {
    const { dialog, view } = renderDialog();

    view.unmount();

    expect(dialog.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('inline date picker', () => {
  function renderCalendar() {
    const DateTimePicker = jest.fn<null, [IOSNativeProps]>(() => null);
    const { Picker } = createInlineDatePicker(DateTimePicker);
    const props = createDatePickerProps();
    render(<Picker {...props} />);
    return { calendarProps: DateTimePicker.mock.lastCall?.[0], props };
  }

  test("shows a calendar in the app's language and colour", () => {
    expect(renderCalendar().calendarProps).toMatchObject({
      display: 'inline',
      value: new Date(2026, 2, 1, 12),
      maximumDate: new Date(2026, 2, 10, 12),
      locale: 'pt-BR',
      accentColor: '#1D5B3E',
    });
  });

  test('selects the local day', () => {
    const { calendarProps, props } = renderCalendar();

    calendarProps?.onValueChange?.(CHANGE_EVENT, LATE_EVENING);

    expect(props.onSelect).toHaveBeenCalledWith('2026-03-05');
  });
});
