import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { isMissing } from '@/parts/listing-unavailable';
import { useOrder } from '@/queries/orders';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState, NotLoaded } from '@/ui/states';
import { Conversation } from './conversation';
import { leadingOrder } from './leading-order';

function OrderPage({ id }: { id: string }): ReactElement {
  const { handOff, updatedAt, query } = useOrder(id);
  const order = handOff && leadingOrder(handOff.orders);

  if (!handOff || !order) {
    const { error } = query;
    const missing = isMissing(error);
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
        {!missing && <NotLoaded error={error} onRetry={query.refetch} />}
      </Screen>
    );
  }
  return <Conversation handOff={handOff} order={order} updatedAt={updatedAt} />;
}

export function OrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <OrderPage key={id} id={id} />;
}
