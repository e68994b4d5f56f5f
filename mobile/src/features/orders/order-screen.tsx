import type { Order } from '@campus-market/core/orders';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useRef } from 'react';
import { OrderChat } from '@/features/chat/order-chat';
import { isApiError } from '@/platform/api-error';
import { refreshListing } from '@/queries/listings';
import { refreshOrders, useOrder } from '@/queries/orders';
import { refreshRewards } from '@/queries/points';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { OrderDetails } from './order-details';
import { reportOrder } from './report-order';

/** Whoever moved the order, the badge, the balances and the listing follow it. */
function useSpreadChanges(order: Order | undefined): void {
  const state = order && `${order.status} ${order.nextStep}`;
  const listingId = order?.listingId;
  const seen = useRef(state);
  useEffect(() => {
    if (seen.current && seen.current !== state && listingId) {
      void Promise.all([refreshOrders(), refreshRewards(), refreshListing(listingId)]);
    }
    seen.current = state;
  }, [state, listingId]);
}

function OrderPage({ id }: { id: string }): ReactElement {
  const { order, updatedAt, query } = useOrder(id);
  useSpreadChanges(order);

  if (!order) {
    const { error } = query;
    const missing = isApiError(error) && (error.status === 404 || error.status === 422);
    return (
      <Screen title="Order" back>
        {missing && (
          <EmptyState
            icon="receipt-outline"
            title="Order not found"
            message="It may belong to another account."
          >
            <Button label="See my orders" onPress={() => router.dismissTo('/orders')} />
          </EmptyState>
        )}
        {!missing &&
          (error ? (
            <ErrorState error={error} onRetry={query.refetch} />
          ) : (
            <LoadingState label="Loading order" />
          ))}
      </Screen>
    );
  }
  return (
    <Screen
      title={order.type === 'rent' ? 'Rental' : 'Order'}
      back
      scroll={false}
      updatedAt={updatedAt}
      actions={<Button label="Report" variant="plain" small onPress={() => reportOrder(id)} />}
    >
      <OrderChat order={order} header={<OrderDetails order={order} />} />
    </Screen>
  );
}

export function OrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderPage key={id} id={id} />;
}
