// A browser makes room for its keyboard by itself, which keeps the library out of the first load.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';

export function useKeyboardHeight(): number {
  return 0;
}
