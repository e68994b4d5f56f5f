import type { FieldProps } from './field';

export interface SelectProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | '' | undefined;
  onChange: (value: Value) => void;
}

export const NONE_CHOSEN = 'Choose…';
