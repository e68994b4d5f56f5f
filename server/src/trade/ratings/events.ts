import type { MarketEvent } from '../../notices/event';
import type { Order } from '../../platform/generated/client';

export function ratedFirst(
  { id, title }: Order,
  rater: { id: string; username: string },
  ratedId: string,
): MarketEvent {
  return {
    type: 'order',
    orderId: id,
    students: [rater.id],
    notices: [
      {
        to: ratedId,
        topic: 'orders',
        kind: 'rated',
        title: `${rater.username} rated your hand-off`,
        body: `Rate them for “${title}” to see what they said.`,
        mail: 'never',
      },
    ],
  };
}

export function bothRated({ id, buyerId, sellerId }: Order): MarketEvent {
  return { type: 'order', orderId: id, students: [buyerId, sellerId] };
}
