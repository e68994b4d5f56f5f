import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useListing } from '@/features/listing/queries';
import { isApiError } from '@/platform/api-error';
import { haptics } from '@/platform/haptics';
import { Screen } from '@/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { CheckoutForm } from './checkout-form';
import { ItemGone } from './item-gone';
import { isUnknownCheckout, usePaymentOutcome, useStartPayment } from './payment';
import { PaymentProgress } from './payment-progress';
import { showOrder } from './show-order';

function useShowOrderOnce(orderId: string | undefined): void {
  // Android also delivers the return link, which can put a second checkout above this one.
  const focused = useIsFocused();
  useEffect(() => {
    if (!orderId || !focused) return;
    haptics.success();
    showOrder(orderId);
  }, [orderId, focused]);
}

export function CheckoutScreen(): ReactElement {
  const { listingId, checkoutId } = useLocalSearchParams<{ listingId: string; checkoutId?: string }>();
  const listingQuery = useListing(listingId);
  const start = useStartPayment();
  const { data: outcome, error, errorUpdateCount } = usePaymentOutcome(checkoutId);
  useShowOrderOnce(outcome?.kind === 'ordered' ? outcome.order.id : undefined);

  if (checkoutId && outcome?.kind !== 'no_order' && !isUnknownCheckout(error)) {
    if (outcome?.kind === 'pending') return <PaymentProgress stage="pending" />;
    return <PaymentProgress stage={!outcome && errorUpdateCount > 0 ? 'unreachable' : 'checking'} />;
  }

  const previous = outcome?.kind === 'no_order' ? outcome.checkout : undefined;
  const listing = listingQuery.data;
  const missing = isApiError(listingQuery.error) && listingQuery.error.status === 404;
  if (missing || (listing && listing.status !== 'active')) {
    const reason = missing || listing?.status === 'removed' ? 'removed' : 'sold';
    return <ItemGone listingId={listingId} reason={reason} checkout={previous} />;
  }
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
      {!listing &&
        (listingQuery.error ? (
          <ErrorState error={listingQuery.error} onRetry={listingQuery.refetch} />
        ) : (
          <LoadingState />
        ))}
    </Screen>
  );
}
