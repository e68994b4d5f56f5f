import type { Order } from '@campus-market/core/orders';
import { format } from 'date-fns/format';
import type { ReactElement, ReactNode } from 'react';
import { ItemSummary } from '@/parts/item-summary';
import { StatusBadges } from './status-badges';

export function OrderItem({ order, trailing }: { order: Order; trailing?: ReactNode }): ReactElement {
  const { title, photos, coverThumbhash } = order.listing;
  return (
    <ItemSummary
      title={title}
      caption={`${order.role === 'buyer' ? 'From' : 'To'} ${order.otherUsername} · ${format(order.createdAt, 'MMM\u00a0d')}`}
      photo={photos[0]}
      thumbhash={coverThumbhash}
      trailing={trailing}
    >
      <StatusBadges order={order} />
    </ItemSummary>
  );
}
