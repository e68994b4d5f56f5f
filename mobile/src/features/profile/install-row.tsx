import type { ReactElement } from 'react';
import { useInstaller } from '@/platform/home-screen';
import { SettingsRow } from '@/ui/row';

export function InstallRow(): ReactElement | null {
  const installer = useInstaller();
  if (!installer) return null;
  const way = 'prompt' in installer ? { onPress: installer.prompt } : { detail: installer.steps };
  return <SettingsRow icon="phone-portrait-outline" label="Add to your home screen" {...way} />;
}
