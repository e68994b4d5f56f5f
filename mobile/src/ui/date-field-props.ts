import type { FieldProps } from './field';

/** Dates are YYYY-MM-DD. */
export interface DateFieldProps extends FieldProps {
  value: string;
  /** In a browser, given an empty string while the date is half typed. */
  onChange: (value: string) => void;
  earliest: string;
  latest?: string;
}
