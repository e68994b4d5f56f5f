import { formatCents } from '@campus-market/core/money';
import type { Order } from '@campus-market/core/orders';
import { sumOf } from '@campus-market/core/purchase';
import type { ReactElement } from 'react';
import { ItemSummary } from '@/parts/item-summary';
import { useMe } from '@/platform/me';
import { Text } from '@/ui/text';
import { handOffTitle } from './leading-order';
import { StatusBadges } from './status-badges';

interface OrderItemProps {
  order: Order;
  /** The hand-off that the order stands for. */
  among?: Order[];
}

export function OrderItem({ order, among = [order] }: OrderItemProps): ReactElement {
  const { timeZone } = useMe().campus;
  const { photos, coverThumbhash } = order.listing;
  const day = new Date(order.createdAt).toLocaleDateString('en-US', {
    timeZone,
    month: 'short',
    day: 'numeric',
  });
  const cents = sumOf(
    among.filter(({ cancelledAt }) => !cancelledAt || order.cancelledAt),
    'itemCents',
  );
  return (
    <ItemSummary
      title={handOffTitle(among, order)}
      caption={`${order.role === 'buyer' ? 'From' : 'To'} ${order.otherUsername} · ${day.replace(' ', '\u00a0')}`}
      photo={photos[0]}
      thumbhash={coverThumbhash}
      trailing={
        <Text variant="price" color={order.cancelledAt ? 'secondary' : 'success'}>
          {formatCents(cents, { compact: true })}
        </Text>
      }
    >
      <StatusBadges order={order} />
    </ItemSummary>
  );
}
