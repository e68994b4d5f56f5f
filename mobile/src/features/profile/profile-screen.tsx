import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { InboxButton } from '@/features/notices/inbox-button';
import { useMe } from '@/platform/me';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { HeroCard } from '@/ui/hero-card';
import { Icon } from '@/ui/icon';
import { SettingsRow } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { AboutSection } from './about-section';
import { DeleteAccountSheet } from './delete-account-sheet';
import { confirmSignOut } from './sign-out';

export function ProfileScreen(): ReactElement {
  const me = useMe();
  const [deleting, setDeleting] = useState(false);
  return (
    <Screen title="Profile" subtitle="Others see only your username" actions={<InboxButton />}>
      <HeroCard label="Username">
        <Text variant="title" color="onHero" selectable>
          {me.username}
        </Text>
        <View style={styles.campus}>
          <Icon name="school" size={18} color="accentOnHero" />
          <Text variant="strong" color="accentOnHero" style={styles.campusName}>
            {me.campus.name}
          </Text>
        </View>
      </HeroCard>
      {(me.suspended || me.campus.status !== 'active') && (
        <Banner
          tone="warning"
          title={me.suspended ? 'Your account is suspended' : 'Trading is paused on your campus'}
          message="You can finish your open orders, but not list or buy."
        />
      )}
      <View style={styles.rows}>
        <SettingsRow
          icon="pricetags-outline"
          label="My listings"
          detail="Edit or delete what you have listed"
          onPress={() => router.push('/listings')}
        />
        <SettingsRow
          icon="heart-outline"
          label="Saved"
          detail="Items you like, and search alerts"
          onPress={() => router.push('/saved')}
        />
      </View>
      <Section title="Settings">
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
          icon="notifications-outline"
          label="Notifications"
          onPress={() => router.push('/notifications')}
        />
      </Section>
      <AboutSection />
      <Section title="Account">
        <SettingsRow icon="log-out-outline" label="Sign out" detail={me.email} onPress={confirmSignOut} />
        <SettingsRow icon="trash-outline" label="Delete account" danger onPress={() => setDeleting(true)} />
      </Section>
      <DeleteAccountSheet visible={deleting} onClose={() => setDeleting(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  campus: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  campusName: { flex: 1 },
  rows: { gap: 10 },
});
