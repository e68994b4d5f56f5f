import { Platform, type ScrollViewProps, type TextInputProps } from 'react-native';

/** The keyboard and autofill of an email field. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'send',
} as const satisfies TextInputProps;

/** Where the phone's region writes 1,5 its number pad has no point, which dollars and cents need. */
export const amountInputMode = (): TextInputProps['inputMode'] =>
  (1.5).toLocaleString().includes('.') ? 'decimal' : 'text';

/** For every vertical list: a drag puts the keyboard away, and a tap on a control works at once. */
export const DISMISS_KEYBOARD = {
  // A browser would also do it for the scroll that brings a focused field into view.
  keyboardDismissMode: Platform.OS === 'web' ? 'none' : 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const satisfies ScrollViewProps;
