import type { Listing, ValidListing } from '@campus-market/core/listings';
import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { ListingUnavailable } from '@/features/listing/listing-unavailable';
import { storeListing, useListing } from '@/features/listing/queries';
import { haptics } from '@/platform/haptics';
import { http } from '@/platform/http';
import { goBack } from '@/platform/navigation';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { toast } from '@/ui/toast';
import { valuesOf } from './form-values';
import { ListingFields } from './listing-fields';
import { useListingForm } from './use-listing-form';

const TITLE = 'Edit listing';

function useAskBeforeLeaving(unsaved: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const agreed = await confirm({
      title: 'Discard your changes?',
      message: 'The listing stays as it was.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      danger: true,
    });
    if (agreed) navigation.dispatch(data.action);
  });
}

function EditForm({ listing }: { listing: Listing }): ReactElement {
  const initial = valuesOf(listing);
  const listingForm = useListingForm(initial);
  const { values, submit, uploading } = listingForm;
  const save = useMutation({
    mutationFn: async (input: ValidListing) =>
      (await http.patch<Listing>(`/listings/${listing.id}`, input)).data,
    onSuccess: (saved) => {
      storeListing(saved);
      haptics.success();
      toast('Changes saved');
    },
    onError: listingForm.showRefusal,
  });
  useAskBeforeLeaving(!save.isSuccess && JSON.stringify(values) !== JSON.stringify(initial));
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
