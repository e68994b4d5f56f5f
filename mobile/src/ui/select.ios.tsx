import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from './button';
import { Field, useInputStyles } from './field';
import { Icon } from './icon';
import { NONE_CHOSEN, type SelectProps } from './select-props';
import { Sheet } from './sheet';
import { Text } from './text';
import { useColors } from './theme';
import { Touchable } from './touchable';

/** iOS's picker is a wheel, which would turn as the form scrolls. So it opens in a sheet. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectProps<Value>): ReactElement {
  const { ink } = useColors();
  const { box, invalid } = useInputStyles();
  const [open, setOpen] = useState(false);
  const [turnedTo, setTurnedTo] = useState<Value>();
  const chosen = options.find((option) => option.value === value);

  function handleOpen(): void {
    Keyboard.dismiss();
    setTurnedTo((chosen ?? options[0])?.value);
    setOpen(true);
  }

  function handleDone(): void {
    if (turnedTo) onChange(turnedTo);
    setOpen(false);
  }

  return (
    <Field {...field}>
      <Touchable
        aria-label={field.label}
        aria-valuetext={chosen?.label ?? NONE_CHOSEN}
        onPress={handleOpen}
        style={[box, styles.box, field.error ? invalid : null]}
      >
        <Text color={chosen ? 'ink' : 'secondary'} style={styles.value}>
          {chosen?.label ?? NONE_CHOSEN}
        </Text>
        <Icon name="chevron-expand" size={18} color="secondary" />
      </Touchable>
      <Sheet
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
        scroll={false}
        footer={<Button label="Done" onPress={handleDone} />}
      >
        <Picker
          selectedValue={turnedTo}
          onValueChange={(turned) => setTurnedTo(turned)}
          itemStyle={{ color: ink }}
          style={styles.wheel}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </Sheet>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  // Within a thumb's reach of Done.
  wheel: { marginTop: 'auto' },
});
