import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { InboxButton } from '@/features/notices/inbox-button';
import { NameCard } from '@/features/students/name-card';
import { SiteLinks } from '@/parts/site-links';
import { StandingBanner } from '@/parts/standing';
import { useMe } from '@/platform/me';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { SettingsRow } from '@/ui/row';
import { RowGroup } from '@/ui/row-group';
import { Screen } from '@/ui/screen';
import { Touchable } from '@/ui/touchable';
import { DeleteAccountSheet } from './delete-account-sheet';
import { InstallRow } from './install-row';
import { confirmSignOut } from './sign-out';

export function ProfileScreen(): ReactElement {
  const me = useMe();
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title="Profile" subtitle="Others see only your username" actions={<InboxButton />}>
      <Touchable role="link" onPress={() => router.push(`/student/${me.username}`)}>
        <NameCard
          username={me.username}
          icon="school"
          line={me.campus.name}
          trailing={<Icon name="chevron-forward" size={18} color="mutedOnHero" />}
        />
      </Touchable>
      <StandingBanner />
      <RowGroup>
        <SettingsRow icon="pricetags-outline" label="My listings" onPress={() => router.push('/listings')} />
        <SettingsRow icon="heart-outline" label="Saved" onPress={() => router.push('/saved')} />
      </RowGroup>
      <RowGroup>
        <SettingsRow
          icon="logo-paypal"
          label="PayPal"
          detail={me.paypalEmail ?? 'Needed before you can sell'}
          trailing={
            <View>
              <Badge
                label={me.paypalEmail ? 'Linked' : 'Not linked'}
                tone={me.paypalEmail ? 'success' : 'warning'}
              />
            </View>
          }
          onPress={() => router.push('/paypal')}
        />
        <SettingsRow
          icon="location-outline"
          label="Pick-up details"
          detail={me.pickup?.area}
          onPress={() => router.push('/pickup')}
        />
        <SettingsRow
          icon="notifications-outline"
          label="Notifications"
          onPress={() => router.push('/notifications')}
        />
        <SettingsRow
          icon="shield-checkmark-outline"
          label="Safety"
          detail="Blocked students, other devices"
          onPress={() => router.push('/safety')}
        />
        <InstallRow />
      </RowGroup>
      <RowGroup>
        <SettingsRow icon="log-out-outline" label="Sign out" detail={me.email} onPress={confirmSignOut} />
        <SettingsRow icon="trash-outline" label="Delete account" danger onPress={() => setDeleting(true)} />
      </RowGroup>
      <SiteLinks />
      <DeleteAccountSheet visible={deleting} onClose={() => setDeleting(false)} />
    </Screen>
  );
}
