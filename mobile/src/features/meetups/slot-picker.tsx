import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { formatSlot } from '@/platform/campus-time';
import { SettingsRow } from '@/ui/row';
import { useColors } from '@/ui/theme';
import type { SlotPickerProps } from './slot-picker-props';

export function SlotPicker({ value, onChange, timeZone, earliest, latest }: SlotPickerProps): ReactElement {
  const colors = useColors();
  const range = {
    timeZoneName: timeZone,
    minimumDate: earliest,
    maximumDate: latest,
    minuteInterval: 5 as const,
  };

  function take({ type }: DateTimePickerEvent, chosen?: Date): void {
    if (type === 'set' && chosen) onChange(chosen.toISOString());
  }

  // Android has no picker for both at once, so the clock follows the calendar.
  function askDayThenTime(): void {
    DateTimePickerAndroid.open({
      ...range,
      mode: 'date',
      value: new Date(value),
      onChange: ({ type }, day) => {
        if (type === 'set' && day)
          DateTimePickerAndroid.open({ ...range, mode: 'time', value: day, onChange: take });
      },
    });
  }

  if (Platform.OS === 'android') {
    return (
      <SettingsRow
        icon="calendar-outline"
        label={formatSlot(value, timeZone, earliest)}
        onPress={askDayThenTime}
      />
    );
  }
  return (
    <DateTimePicker
      {...range}
      accessibilityLabel="Date and time"
      mode="datetime"
      display="inline"
      accentColor={colors.accent}
      value={new Date(value)}
      onChange={take}
    />
  );
}
