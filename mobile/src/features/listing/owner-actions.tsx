import type { Listing, ListingCard } from '@campus-market/core/listings';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { goBack } from '@/platform/navigation';
import { refreshListing } from '@/queries/listings';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { canResume, useBulkAction } from './use-bulk-action';
import { useDeleteListing } from './use-delete-listing';

export function OwnerActions({ listing }: { listing: ListingCard & Partial<Listing> }): ReactElement {
  const { id } = listing;
  const { published } = useLocalSearchParams<{ published?: string }>();
  const removal = useDeleteListing(listing, goBack);
  const change = useBulkAction(() => void refreshListing(id));
  const paused = canResume(listing);
  const hasNextStep = paused || Boolean(published);

  return (
    <>
      <ButtonRow>
        <Button
          label="Edit"
          icon="create-outline"
          variant={hasNextStep ? 'secondary' : 'primary'}
          small={hasNextStep}
          needsNetwork
          onPress={() => router.push(`/edit/${id}`)}
        />
        <Button
          label="Delete"
          icon="trash-outline"
          variant="secondary"
          small={hasNextStep}
          needsNetwork
          loading={removal.deleting}
          onPress={removal.ask}
        />
      </ButtonRow>
      {paused && (
        <Button
          label="List again"
          needsNetwork
          loading={change.isPending}
          onPress={() => change.mutate({ action: 'resume', ids: [id] })}
        />
      )}
      {hasNextStep && !paused && (
        <Button
          label="List another"
          icon="add"
          onPress={() => router.dismissTo({ pathname: '/sell', params: { like: id } })}
        />
      )}
    </>
  );
}
