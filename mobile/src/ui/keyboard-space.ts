import { useKeyboardState } from 'react-native-keyboard-controller';

// React Native's own view misses a keyboard that changes height, as Android's does for emoji.
export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
