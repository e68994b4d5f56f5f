export interface CalendarEvent {
  title: string;
  place: string;
  startsAt: Date;
  minutes: number;
  timeZone: string;
  /** The same event as an iCalendar file, for browsers. */
  file: () => Promise<string>;
}
