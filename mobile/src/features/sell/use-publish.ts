import type { ListingStatus } from '@campus-market/core/listing-labels';
import type { Listing, ValidListing } from '@campus-market/core/listings';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { shortPrice } from '@/parts/listing-wording';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { publishListing } from '@/queries/listings';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { finishDraft, renewDraft } from './drafts';
import type { FormValues } from './form-values';
import type { ListingForm } from './use-listing-form';

async function promptForPaypal(): Promise<void> {
  const agreed = await confirm({
    title: 'Link PayPal to publish',
    message: "That's where your money goes after the hand-off. Your listing is kept here as a draft.",
    confirmLabel: 'Link PayPal',
    cancelLabel: 'Not now',
  });
  if (agreed) router.push('/paypal');
}

/** An earlier try went through although its reply was lost, and that listing has since left the feed. */
async function tellOfEarlierTry(
  values: FormValues,
  { id, status, priceCents }: { id: string; status: ListingStatus; priceCents: number },
): Promise<void> {
  const removed = status === 'removed';
  const done = await confirm({
    title: removed ? 'This was listed, then removed' : 'This has already sold',
    message: `Your earlier try went through at ${shortPrice(priceCents)}${removed ? '' : ', and someone has paid for it'}.`,
    confirmLabel: 'See the listing',
    cancelLabel: 'Keep as a new draft',
  });
  if (!done) return renewDraft(values);
  finishDraft(values);
  router.push(`/listing/${id}`);
}

/** Refusals that get a question or a mark of their own, and so no banner. */
export function isShownElsewhere(error: unknown): boolean {
  return (
    isApiError(error) && ['paypal_required', 'already_published', 'photo_not_found'].includes(error.code)
  );
}

export function usePublish({
  values,
  showRefusal,
}: ListingForm): UseMutationResult<Listing, Error, ValidListing> {
  return useMutation({
    mutationFn: publishListing,
    onSuccess(listing): void {
      if (listing.status !== 'active') return void tellOfEarlierTry(values, listing);
      haptics.success();
      toast(listing.available ? 'Your listing is live' : 'Listed, and paused for now');
      if (!finishDraft(values))
        router.push({ pathname: '/listing/[id]', params: { id: listing.id, published: 'now' } });
    },
    onError(error): void {
      if (isApiError(error, 'already_published')) void tellOfEarlierTry(values, error.details.listing);
      else if (isApiError(error, 'paypal_required')) void promptForPaypal();
      else showRefusal(error);
    },
  });
}
