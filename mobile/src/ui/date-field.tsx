import { formatDueDate } from '@campus-market/core/rentals';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DateFieldProps } from './date-field-props';
import { Field } from './field';
import { SettingsRow } from './row';
import { useColors } from './theme';

const atNoon = (date: string): Date => new Date(`${date}T12:00:00`);

export function DateField({ value, onChange, earliest, latest, ...field }: DateFieldProps): ReactElement {
  const colors = useColors();
  const picker = {
    mode: 'date' as const,
    value: atNoon(value),
    minimumDate: atNoon(earliest),
    maximumDate: latest ? atNoon(latest) : undefined,
    onChange({ type }: DateTimePickerEvent, day?: Date): void {
      if (type === 'set' && day) onChange(format(day, 'yyyy-MM-dd'));
    },
  };
  return (
    <Field {...field}>
      {Platform.OS === 'android' ? (
        <SettingsRow
          icon="calendar-outline"
          label={formatDueDate(value)}
          onPress={() => DateTimePickerAndroid.open(picker)}
        />
      ) : (
        <DateTimePicker
          {...picker}
          accessibilityLabel={field.label}
          display="compact"
          accentColor={colors.accent}
          style={styles.compact}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  compact: { alignSelf: 'flex-start' },
});
