import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Field, useInputStyles } from './field';
import { NONE_CHOSEN, type SelectProps } from './select-props';
import { useColors } from './theme';

/** The platform's own menu, on Android and the web. */
export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const { label, hint, error, options, value, onChange } = props;
  return (
    <Field label={label} hint={hint} error={error}>
      <Picker<Value | ''>
        accessibilityLabel={label}
        selectedValue={value ?? ''}
        onValueChange={(chosen) => chosen !== '' && onChange(chosen)}
        style={[inputStyles.box, !value && { color: colors.secondary }, error ? inputStyles.invalid : null]}
        dropdownIconColor={colors.secondary}
      >
        {!value && <Picker.Item value="" label={NONE_CHOSEN} />}
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </Field>
  );
}
