import type { Checkout } from '@campus-market/core/checkout';
import type { Listing } from '@campus-market/core/listings';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { showOrder } from '@/parts/show-order';
import { isApiError } from '@/platform/api-error';
import { useListing } from '@/queries/listings';
import { Screen } from '@/ui/screen';
import { EmptyState, NotLoaded } from '@/ui/states';
import { CheckoutForm } from './checkout-form';
import { type GoneReason, ItemGone } from './item-gone';
import { useLeaveWhenPaid, usePaymentOutcome, useStartPayment } from './payment';
import { PaymentProgress } from './payment-progress';

function whyGone(
  { data, error }: UseQueryResult<Listing>,
  previous: Checkout | undefined,
): GoneReason | null {
  if (previous?.currentItemCents === null && (previous.ending === 'sold' || previous.ending === 'removed')) {
    return previous.ending;
  }
  if (data?.status === 'removed') return 'removed';
  if (isApiError(error, 'not_found')) return 'seller_unavailable';
  if (data && data.status !== 'active') return 'sold';
  return data?.available === false ? 'seller_unavailable' : null;
}

export function CheckoutScreen(): ReactElement {
  const { listingId, checkoutId } = useLocalSearchParams<{ listingId: string; checkoutId?: string }>();
  const listingQuery = useListing(listingId);
  const start = useStartPayment();
  const { outcome, waiting } = usePaymentOutcome(checkoutId);
  const order = outcome?.kind === 'ordered' ? outcome.order : undefined;
  useLeaveWhenPaid(order, showOrder);
  if (waiting || order) return <PaymentProgress stage={waiting ?? 'checking'} />;

  const previous = outcome?.kind === 'no_order' ? outcome.checkout : undefined;
  const listing = listingQuery.data;
  const gone = whyGone(listingQuery, previous);
  if (gone) return <ItemGone listingId={listingId} reason={gone} checkout={previous} />;
  if (listing && !listing.mine) {
    return (
      <CheckoutForm
        listing={listing}
        updatedAt={listingQuery.dataUpdatedAt}
        previous={previous}
        start={start}
      />
    );
  }
  return (
    <Screen title="Checkout" back>
      {listing && (
        <EmptyState
          icon="pricetag-outline"
          title="This is your own listing"
          message="Only other students can buy it."
        />
      )}
      {!listing && <NotLoaded error={listingQuery.error} onRetry={listingQuery.refetch} />}
    </Screen>
  );
}
