import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { shortPrice } from '@/parts/listing-wording';
import { timeAgo } from '@/platform/time-ago';
import { useOrders } from '@/queries/orders';
import { Button } from '@/ui/button';
import { SettingsRow } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { startDrafts } from './drafts';
import { valuesOfPurchase } from './form-values';

interface Purchases {
  owned: Order[];
  loadMore: (() => void) | undefined;
}

/** What the student has bought and kept. */
export function usePurchases(): Purchases {
  const { data, hasNextPage, fetchNextPage } = useOrders('buying');
  const orders = data?.pages.flatMap((page) => page.items) ?? [];
  return {
    owned: orders.filter(
      ({ type, handedOffAt, cancelledAt }) => type === 'sale' && handedOffAt && !cancelledAt,
    ),
    loadMore: hasNextPage ? () => void fetchNextPage() : undefined,
  };
}

export function PurchasesSheet({
  owned,
  loadMore,
  onClose,
}: Purchases & { onClose: () => void }): ReactElement {
  function start(order: Order): void {
    onClose();
    startDrafts(valuesOfPurchase(order));
  }

  return (
    <Sheet visible title="Sell it again" onClose={onClose}>
      {owned.map((order) => (
        <SettingsRow
          key={order.id}
          label={order.listing.title}
          detail={`Bought for ${shortPrice(order.itemCents)}, ${timeAgo(order.createdAt)}`}
          onPress={() => start(order)}
        />
      ))}
      {loadMore && <Button label="Show older" variant="secondary" small onPress={loadMore} />}
    </Sheet>
  );
}
