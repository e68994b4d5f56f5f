import type { Checkout } from '@campus-market/core/checkout';
import { checkoutPath } from '@campus-market/core/purchase';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ItemSummary } from '@/parts/item-summary';
import { discardCheckout, useKnownUnpaid } from '@/queries/checkouts';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/card';
import { ErrorBanner } from '@/ui/error-banner';
import { space } from '@/ui/theme';

/** A payment that is not yet an order, whichever device began it. */
export function UnfinishedCheckout({ checkout }: { checkout: Checkout }): ReactElement {
  const discard = useMutation({ mutationFn: () => discardCheckout(checkout.id) });
  const unpaid = useKnownUnpaid(checkout);
  return (
    <Card style={styles.card}>
      <ItemSummary
        title={checkout.title}
        caption={unpaid ? 'Not held for you until you pay' : 'If you paid, don’t pay again'}
        photo={checkout.photo}
      >
        <Badge tone="warning" label={unpaid ? 'Not paid yet' : 'Checking your payment'} />
      </ItemSummary>
      <ButtonRow>
        <Button
          label={unpaid ? 'Finish checkout' : 'Check payment'}
          small
          needsNetwork
          onPress={() => router.push(checkoutPath(checkout))}
        />
        {unpaid && (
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

const styles = StyleSheet.create({
  card: { gap: space.md },
});
