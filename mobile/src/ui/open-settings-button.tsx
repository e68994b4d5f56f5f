import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import { Button } from './button';

/** Goes beside a permission that was denied. A page cannot open its browser's settings. */
export function OpenSettingsButton(): ReactElement | null {
  if (Platform.OS === 'web') return null;
  return (
    <Button label="Open Settings" variant="secondary" small onPress={() => void Linking.openSettings()} />
  );
}
