import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useMe } from '@/platform/me';
import { updateMe } from '@/queries/me';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ErrorBanner } from '@/ui/error-banner';
import { FactCard } from '@/ui/fact-card';

/** Asks a seller for pick-up details until they have given or skipped them, on any device. */
export function PickupPrompt(): ReactElement | null {
  const { pickupAsked } = useMe();
  const skip = useMutation({ mutationFn: () => updateMe({ pickupAsked: true }) });
  if (pickupAsked) return null;
  return (
    <FactCard
      icon="location-outline"
      title="Where and when can you meet?"
      detail="Say it once, for all your listings."
    >
      <ErrorBanner error={skip.error} />
      <ButtonRow>
        <Button
          label="Skip"
          variant="plain"
          small
          needsNetwork
          loading={skip.isPending}
          onPress={skip.mutate}
        />
        <Button
          label="Add pick-up details"
          variant="secondary"
          small
          onPress={() => router.push('/pickup')}
        />
      </ButtonRow>
    </FactCard>
  );
}
