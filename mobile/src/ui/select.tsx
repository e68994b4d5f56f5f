import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { Field, type FieldProps, useInputStyles } from './field';
import { themedStyles, useColors } from './theme';

interface SelectProps<Value extends string> extends FieldProps {
  options: readonly { value: Value; label: string }[];
  value: Value | '' | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
}

/** The platform's own picker: a wheel on iOS, a menu on Android and the web. */
export function Select<Value extends string>(props: SelectProps<Value>): ReactElement {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const styles = useStyles();
  const { label, hint, error, options, value, onChange, placeholder = 'Choose…' } = props;
  return (
    <Field label={label} hint={hint} error={error}>
      <Picker<Value | ''>
        accessibilityLabel={label}
        selectedValue={value ?? ''}
        onValueChange={(chosen) => chosen !== '' && onChange(chosen)}
        style={[inputStyles.box, error ? inputStyles.invalid : null]}
        dropdownIconColor={colors.secondary}
        itemStyle={styles.wheel}
      >
        {/* Taking a row out of iOS's wheel would make it jump. */}
        {(!value || Platform.OS === 'ios') && <Picker.Item value="" label={placeholder} />}
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={option.label} />
        ))}
      </Picker>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  wheel: { height: 120, fontSize: 16, color: colors.ink },
}));
