import type { Listing, ListingChanges, ValidListing } from '@campus-market/core/listings';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useRef, useState } from 'react';
import { ListingUnavailable } from '@/parts/listing-unavailable';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { changeListing, useListing } from '@/queries/listings';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useAskBeforeLeaving } from '@/ui/use-ask-before-leaving';
import { useLeaveOnceSaved } from '@/ui/use-leave-once-saved';
import { useDrafts } from './drafts';
import { type FormValues, valuesOf } from './form-values';
import { ListingFields } from './listing-fields';
import { useListingForm } from './use-listing-form';

const TITLE = 'Edit listing';
const QUESTION = { title: 'Discard your changes?', message: 'The listing stays as it was.' };

function differingFields<Values extends object>(before: Partial<Values>, after: Values): (keyof Values)[] {
  const fields = Object.keys(after) as (keyof Values)[];
  return fields.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
}

function EditForm({ listing }: { listing: Listing }): ReactElement {
  const initial = valuesOf(listing);
  const listingForm = useListingForm(initial);
  const { values, submit, uploading } = listingForm;
  const sentBefore = useRef<(keyof ValidListing)[]>([]);
  const save = useMutation({
    mutationFn: (changes: ListingChanges) => changeListing(listing.id, changes),
    onSuccess: () => {
      haptics.success();
      toast('Changes saved');
    },
    onError: listingForm.showRefusal,
  });
  const edited = differingFields<FormValues>(initial, values).some((field) => field !== 'suggested');
  useAskBeforeLeaving(edited && !save.isSuccess, QUESTION);
  useLeaveOnceSaved(save.isSuccess);

  /** Sends only what was changed here, so that a change made on another device stays. */
  function handleSave(input: ValidListing): void {
    const opened = { ...listing, photos: listing.photos.map(({ id }) => id) };
    // A try whose reply was lost may have gone through, so its fields go again even if they were changed back.
    sentBefore.current = [...sentBefore.current, ...differingFields(opened, input)];
    save.mutate(Object.fromEntries(sentBefore.current.map((field) => [field, input[field]])));
  }

  return (
    <Screen
      title={TITLE}
      back
      scrollRef={listingForm.scrollRef}
      footer={
        <>
          {!isApiError(save.error, 'photo_not_found') && <ErrorBanner error={save.error} />}
          <Button
            label={uploading ? 'Uploading photos…' : 'Save changes'}
            needsNetwork
            loading={uploading || save.isPending}
            onPress={() => submit(handleSave)}
          />
        </>
      }
    >
      <ListingFields listingForm={listingForm} listingId={listing.id} />
    </Screen>
  );
}

export function EditScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, isFetchedAfterMount, refetch } = useListing(id);
  // Reading the drafts starts the uploads afresh, so it comes before any photo is picked here.
  const drafts = useDrafts();
  // The form starts from a fresh copy, and no later one takes it away from under the typing.
  const [listing, setListing] = useState<Listing>();
  if (!listing && data && isFetchedAfterMount && drafts) setListing(data);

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
