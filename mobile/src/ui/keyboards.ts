import type { TextInputProps } from 'react-native';

/** The keyboard and autofill of an email field. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'send',
} as const satisfies TextInputProps;

/** Where the phone's region writes 1,5 its number pad has no point, which dollars and cents need. */
export const AMOUNT_INPUT = {
  inputMode: (1.5).toLocaleString().includes('.') ? 'decimal' : 'text',
} as const satisfies TextInputProps;
