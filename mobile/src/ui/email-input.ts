import type { TextInputProps } from 'react-native';

/** The keyboard and autofill of an email field. */
export const EMAIL_INPUT = {
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  enterKeyHint: 'send',
} as const satisfies TextInputProps;
