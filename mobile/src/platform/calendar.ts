import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar';
import { Alert, Linking, Platform } from 'react-native';
import type { CalendarEvent } from './calendar-event';

/** Opens the system's new-event form. Only iOS 16 and earlier want a permission for that. */
export async function addToCalendar({
  title,
  place,
  startsAt,
  minutes,
  timeZone,
}: CalendarEvent): Promise<void> {
  const mustAsk = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (mustAsk && !(await requestCalendarPermissionsAsync()).granted) {
    return Alert.alert('Calendar access is off', 'Allow it in Settings to add this meet-up.', [
      { text: 'Not now', style: 'cancel' },
      { text: 'Open Settings', onPress: () => void Linking.openSettings() },
    ]);
  }
  const endDate = new Date(startsAt.getTime() + minutes * 60_000);
  await createEventInCalendarAsync({ title, location: place, startDate: startsAt, endDate, timeZone });
}
