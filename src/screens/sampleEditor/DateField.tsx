import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import type { FieldProps } from '../../components/fields/Field';
import { SelectField } from '../../components/fields/SelectField';
import { Sheet } from '../../components/overlays/Sheet';
import { PAGE_MARGIN } from '../../components/theme/metrics';
import { useColors } from '../../components/theme/useColors';
import { useServices } from '../../services/platform/useServices';
import { getToday, type CalendarDate } from '../../utils/calendarDate';
import { LANGUAGE_TAGS } from '../../utils/i18n/language';
import { useLocale } from '../../utils/i18n/useLocale';

interface DateFieldProps extends FieldProps {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** Picks today or an earlier day with the system's date picker. */
export function DateField({ value, onChange, ...field }: DateFieldProps) {
  const { t, language, formatDate } = useLocale();
  const { presentation, Picker } = useServices().datePicker;
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = () => setIsOpen(false);

  function selectDate(date: CalendarDate): void {
    onChange(date);
    if (presentation === 'dialog') closePicker();
  }

  const picker = (
    <Picker
      value={value}
      maxDate={getToday()}
      languageTag={LANGUAGE_TAGS[language]}
      accentColor={colors.primary}
      onSelect={selectDate}
      onCancel={closePicker}
    />
  );
  return (
    <>
      <SelectField
        {...field}
        icon={Calendar}
        value={formatDate(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && presentation === 'dialog' && picker}
      {isOpen && presentation === 'inline' && (
        <Sheet
          title={field.label}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={closePicker} />}
        >
          <View style={styles.fullWidth}>{picker}</View>
        </Sheet>
      )}
    </>
  );
}

// The iOS calendar is as wide as the narrowest phone.
const styles = StyleSheet.create({ fullWidth: { marginHorizontal: -PAGE_MARGIN } });
