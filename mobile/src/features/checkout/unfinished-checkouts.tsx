import type { Checkout } from '@campus-market/core/checkout';
import type { Page } from '@campus-market/core/common';
import { useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '@/features/orders/button-row';
import { ItemSummary } from '@/features/orders/item-summary';
import { refreshOrders } from '@/features/orders/queries';
import { http } from '@/platform/http';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ErrorBanner } from '@/ui/error-banner';
import { space } from '@/ui/theme';
import { checkoutPath } from './pending-checkout';

function UnfinishedCheckout({ checkout }: { checkout: Checkout }): ReactElement {
  const discard = useMutation({
    mutationFn: () => http.delete(`/checkouts/${checkout.id}`),
    onSuccess: refreshOrders,
  });
  const open = checkout.status === 'open';
  return (
    <Card style={styles.card}>
      <ItemSummary
        title={checkout.title}
        caption={open ? 'Not held for you until you pay' : 'No need to pay again'}
        photo={checkout.photo}
      >
        <Badge tone="warning" label={open ? 'Not paid yet' : 'Payment processing'} />
      </ItemSummary>
      <ButtonRow>
        <Button
          label={open ? 'Finish checkout' : 'Check payment'}
          small
          needsNetwork
          onPress={() => router.push(checkoutPath(checkout))}
        />
        {open && (
          <Button
            label="Discard"
            variant="secondary"
            small
            needsNetwork
            loading={discard.isPending}
            onPress={discard.mutate}
          />
        )}
      </ButtonRow>
      <ErrorBanner error={discard.error} />
    </Card>
  );
}

/** Payments that are not yet orders, whichever device began them. */
export function UnfinishedCheckouts(): ReactElement {
  const { data } = useQuery({
    queryKey: ['orders', 'checkouts'],
    queryFn: async ({ signal }) => (await http.get<Page<Checkout>>('/checkouts', { signal })).data,
    subscribed: useIsFocused(),
  });
  return (
    <>
      {data?.items.map((checkout) => (
        <UnfinishedCheckout key={checkout.id} checkout={checkout} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
