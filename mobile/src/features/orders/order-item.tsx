import type { Order } from '@campus-market/core/orders';
import type { ReactElement, ReactNode } from 'react';
import { ItemSummary } from './item-summary';
import { StatusBadges } from './status-badges';

export function OrderItem({ order, trailing }: { order: Order; trailing: ReactNode }): ReactElement {
  const { title, photos, coverThumbhash } = order.listing;
  return (
    <ItemSummary
      title={title}
      caption={`${order.role === 'buyer' ? 'From' : 'To'} ${order.otherUsername}`}
      photo={photos[0]}
      thumbhash={coverThumbhash}
      trailing={trailing}
    >
      <StatusBadges order={order} />
    </ItemSummary>
  );
}
