import type { ReactElement } from 'react';
import type { DateFieldProps } from './date-field-props';
import { Field } from './field';
import { useBrowserInputStyle } from './use-browser-input-style';

export function DateField({ value, onChange, earliest, latest, ...field }: DateFieldProps): ReactElement {
  const style = useBrowserInputStyle();
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value}
        min={earliest}
        max={latest}
        onChange={(event) => onChange(event.target.value)}
        style={style}
      />
    </Field>
  );
}
