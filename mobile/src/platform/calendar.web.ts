import type { CalendarEvent } from './calendar-event';

export async function addToCalendar({ file }: CalendarEvent): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:text/calendar;charset=utf-8,${encodeURIComponent(await file())}`;
  link.download = 'meet-up.ics';
  link.click();
}
