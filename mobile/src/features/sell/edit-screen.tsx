import type { Listing, ValidListing } from '@campus-market/core/listings';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { ListingUnavailable } from '@/parts/listing-unavailable';
import { haptics } from '@/platform/haptics';
import { goBack } from '@/platform/navigation';
import { changeListing, useListing } from '@/queries/listings';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useAskBeforeLeaving } from '@/ui/use-ask-before-leaving';
import { valuesOf } from './form-values';
import { ListingFields } from './listing-fields';
import { useListingForm } from './use-listing-form';

const TITLE = 'Edit listing';

function EditForm({ listing }: { listing: Listing }): ReactElement {
  const initial = valuesOf(listing);
  const listingForm = useListingForm(initial);
  const { values, submit, uploading } = listingForm;
  const save = useMutation({
    mutationFn: (input: ValidListing) => changeListing(listing.id, input),
    onSuccess: () => {
      haptics.success();
      toast('Changes saved');
    },
    onError: listingForm.showRefusal,
  });
  useAskBeforeLeaving(!save.isSuccess && JSON.stringify(values) !== JSON.stringify(initial), {
    title: 'Discard your changes?',
    message: 'The listing stays as it was.',
  });
  // Leaving waits for the render in which there is nothing left to ask about.
  useEffect(() => {
    if (save.isSuccess) goBack();
  }, [save.isSuccess]);

  return (
    <Screen
      title={TITLE}
      back
      scrollRef={listingForm.scrollRef}
      footer={
        <>
          <ErrorBanner error={save.error} />
          <Button
            label={uploading ? 'Uploading photos…' : 'Save changes'}
            needsNetwork
            loading={uploading || save.isPending}
            onPress={() => submit((changed) => save.mutate(changed))}
          />
        </>
      }
    >
      <ListingFields {...listingForm} />
    </Screen>
  );
}

export function EditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isFetchedAfterMount, refetch } = useListing(id);
  // The form starts from a fresh copy, and no later one takes it away from under the typing.
  const [listing, setListing] = useState<Listing>();
  if (!listing && data && isFetchedAfterMount) setListing(data);

  if (listing?.mine && listing.status === 'active') return <EditForm listing={listing} />;
  return (
    <Screen title={TITLE} back>
      {listing ? (
        <EmptyState
          icon="lock-closed-outline"
          title="This listing can't be edited"
          message="You can change your own listings until someone buys them."
        />
      ) : (
        <ListingUnavailable error={error} onRetry={() => void refetch()} />
      )}
    </Screen>
  );
}
