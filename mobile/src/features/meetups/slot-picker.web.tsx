import { TZDate } from '@date-fns/tz/date';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useBrowserInputStyle } from '@/ui/use-browser-input-style';
import type { SlotPickerProps } from './slot-picker-props';

/** The browser's own date and time picker. */
export function SlotPicker({ value, onChange, timeZone, earliest, latest }: SlotPickerProps): ReactElement {
  const style = useBrowserInputStyle();
  const onCampusClock = (moment: Date): string => format(new TZDate(moment, timeZone), "yyyy-MM-dd'T'HH:mm");

  function take(typed: string): void {
    const [year = NaN, month = NaN, day = NaN, hour = NaN, minute = NaN] = typed.split(/\D/).map(Number);
    const time = typed ? new TZDate(year, month - 1, day, hour, minute, timeZone).getTime() : NaN;
    onChange(Number.isNaN(time) ? '' : new Date(time).toISOString());
  }

  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      // Left to the browser, since setting it while a year is half typed would wipe the field.
      defaultValue={value ? onCampusClock(new Date(value)) : undefined}
      min={onCampusClock(earliest)}
      max={onCampusClock(latest)}
      onChange={(event) => take(event.target.value)}
      style={style}
    />
  );
}
