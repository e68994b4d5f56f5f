import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Refreshes what is on screen when the app comes back to the front. Returns its stop. */
export function watchAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
  });
  return () => subscription.remove();
}
