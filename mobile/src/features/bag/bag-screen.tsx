import type { Order } from '@campus-market/core/orders';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useLeaveWhenPaid, usePaymentOutcome, useStartPayment } from '@/features/checkout/payment';
import { PaymentProgress } from '@/features/checkout/payment-progress';
import { PurchaseForm } from '@/features/checkout/purchase-form';
import { setbackOf } from '@/features/checkout/setbacks';
import { showOrder, showPurchases } from '@/parts/show-order';
import { refreshBag, useBag } from '@/queries/bag';
import { useCheckout } from '@/queries/checkouts';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState, ErrorState, NotLoaded } from '@/ui/states';
import { BagItems } from './bag-items';
import { PartlyBought } from './partly-bought';

const TITLE = 'Your bag';

function lookAgain(): void {
  void refreshBag();
}

/** Leads on to the orders, unless the buyer has to be told that some of the bag was lost. */
function PaidBag({ checkoutId, first }: { checkoutId: string; first: Order }): ReactElement {
  const { data: checkout, error, refetch } = useCheckout(checkoutId);
  const whole = checkout?.lines.every(({ orderId }) => orderId);
  useLeaveWhenPaid(whole ? first : undefined, checkout?.lines.length === 1 ? showOrder : showPurchases);
  if (checkout && !whole) return <PartlyBought checkout={checkout} />;
  if (!error) return <PaymentProgress stage="checking" />;
  return (
    <Screen title={TITLE} back>
      <ErrorState error={error} onRetry={refetch} />
    </Screen>
  );
}

/** The bag is its own checkout. */
export function BagScreen(): ReactElement {
  const { checkoutId } = useLocalSearchParams<{ checkoutId?: string }>();
  const { data: bag, error, refetch, dataUpdatedAt } = useBag();
  const start = useStartPayment();
  const { outcome, waiting } = usePaymentOutcome(checkoutId);
  useFocusEffect(lookAgain);

  if (waiting) return <PaymentProgress stage={waiting} />;
  if (checkoutId && outcome?.kind === 'ordered')
    return <PaidBag checkoutId={checkoutId} first={outcome.order} />;

  const previous = outcome?.kind === 'no_order' ? outcome.checkout : undefined;
  const available = bag?.items.filter(({ gone }) => !gone) ?? [];
  if (bag && available.length > 0) {
    const naming = { listingIds: available.map(({ listingId }) => listingId) };
    return (
      <PurchaseForm
        title={TITLE}
        items={available}
        updatedAt={dataUpdatedAt}
        {...{ naming, previous, start }}
      >
        <BagItems items={bag.items} />
      </PurchaseForm>
    );
  }
  return (
    <Screen
      title={TITLE}
      back
      updatedAt={dataUpdatedAt}
      footer={bag && <Button label="Keep browsing" onPress={() => router.dismissTo('/')} />}
    >
      {previous && <Banner {...setbackOf(previous)} />}
      {bag && <BagItems items={bag.items} />}
      {bag?.items.length === 0 && (
        <EmptyState
          icon="bag-handle-outline"
          title="Your bag is empty"
          message="Add things from any sellers, and pay for them all at once."
        />
      )}
      {!bag && <NotLoaded error={error} onRetry={refetch} />}
    </Screen>
  );
}
