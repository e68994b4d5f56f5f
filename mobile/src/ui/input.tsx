import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Field, type FieldProps, useInputStyles } from './field';
import { useColors } from './theme';

export interface InputProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function Input({ label, hint, error, style, ...props }: InputProps): ReactElement {
  const colors = useColors();
  const inputStyles = useInputStyles();
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondary}
        // iOS brings a focused field above the keyboard only if the field does not scroll by itself.
        scrollEnabled={!props.multiline}
        {...props}
        style={[
          inputStyles.box,
          props.multiline && styles.multiline,
          error ? inputStyles.invalid : null,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
