export interface SlotPickerProps {
  /** An ISO instant, or empty while what is typed is no date. */
  value: string;
  onChange: (value: string) => void;
  /** The picker shows this zone's clock, wherever the phone is. */
  timeZone: string;
  earliest: Date;
  latest: Date;
}
