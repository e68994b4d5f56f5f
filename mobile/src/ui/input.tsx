import { type ReactElement, type Ref, use, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle, View } from 'react-native';
import { Field, type FieldProps, useInputStyles } from './field';
import { SheetShown } from './sheet-shown';
import { useColors } from './theme';

export interface InputProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
  /** An icon button at the end of the box. */
  trailing?: ReactElement;
}

export function Input({
  label,
  hint,
  error,
  style,
  ref,
  autoFocus,
  trailing,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  // A field that takes the focus while its sheet is still sliding in raises no keyboard.
  const sheetShown = use(SheetShown);
  useEffect(() => {
    if (autoFocus && sheetShown) input.current?.focus();
  }, [autoFocus, sheetShown]);
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.frame}>
        <TextInput
          ref={input}
          autoFocus={autoFocus && sheetShown === null}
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
            trailing && styles.shortened,
            style,
          ]}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </Field>
  );
}

/** For a field that takes a six-digit code. */
export const CODE_STYLE: TextStyle = {
  minHeight: 68,
  fontSize: 30,
  fontWeight: '700',
  letterSpacing: 12,
  textAlign: 'center',
};

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  shortened: { paddingRight: 52 },
  trailing: { position: 'absolute', right: 4 },
  multiline: { minHeight: 120, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
