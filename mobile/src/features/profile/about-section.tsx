import { SITE_PAGES } from '@campus-market/core/site-pages';
import type { ReactElement } from 'react';
import { useInstaller } from '@/platform/home-screen';
import { openSitePage } from '@/platform/site-pages';
import { SettingsRow } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';

function InstallRow(): ReactElement | null {
  const installer = useInstaller();
  if (!installer) return null;
  const way = 'prompt' in installer ? { onPress: installer.prompt } : { detail: installer.steps };
  return <SettingsRow icon="phone-portrait-outline" label="Add to your home screen" {...way} />;
}

export function AboutSection(): ReactElement {
  return (
    <RowGroup>
      <InstallRow />
      <SettingsRow icon="help-circle-outline" label={SITE_PAGES.help} onPress={() => openSitePage('help')} />
      <SettingsRow
        icon="document-text-outline"
        label={SITE_PAGES.terms}
        onPress={() => openSitePage('terms')}
      />
      <SettingsRow
        icon="lock-closed-outline"
        label={SITE_PAGES.privacy}
        onPress={() => openSitePage('privacy')}
      />
    </RowGroup>
  );
}
