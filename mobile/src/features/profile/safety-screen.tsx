import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { UnblockButton } from '@/features/students/block-button';
import { Avatar } from '@/parts/avatar';
import { signOutOthers } from '@/queries/sign-in';
import { useBlocks } from '@/queries/students';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ErrorBanner } from '@/ui/error-banner';
import { FactCard } from '@/ui/fact-card';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { toast } from '@/ui/toast';

export function SafetyScreen(): ReactElement {
  const blocks = useBlocks();
  const signOut = useMutation({
    mutationFn: signOutOthers,
    onSuccess: () => toast('Only this device is signed in now'),
  });
  return (
    <Screen title="Safety" back updatedAt={blocks.dataUpdatedAt}>
      <FactCard icon="phone-portrait-outline" title="Lost a phone?" detail="End every sign-in but this one.">
        <Button
          label="Sign out other devices"
          variant="secondary"
          small
          needsNetwork
          loading={signOut.isPending}
          onPress={signOut.mutate}
        />
        <ErrorBanner error={signOut.error} />
      </FactCard>
      <Section title="Blocked students">
        {blocks.isPending && <LoadingState />}
        <ErrorBanner error={!blocks.data && blocks.error} onRetry={() => void blocks.refetch()} />
        {blocks.data?.items.length === 0 && (
          <Text variant="subtitle">Nobody. You can block a student from their page or from an order.</Text>
        )}
        {blocks.data?.items.map(({ username }) => (
          <Card key={username} style={styles.student}>
            <Avatar username={username} />
            <Text variant="strong" style={styles.name}>
              {username}
            </Text>
            <UnblockButton username={username} />
          </Card>
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  student: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 1 },
});
