import { randomUUID } from 'node:crypto';
import type { Checkout } from '@campus-market/core/checkout';
import type { Listing } from '@campus-market/core/listings';
import type { Order } from '@campus-market/core/orders';
import { until, type Client } from './client';
import type { Buyer, Student } from './students';

export interface Item {
  listingId: string;
  seller: Student;
}

export interface Sale {
  order: Order;
  buyer: Buyer;
  seller: Student;
}

export interface Manner {
  cardOnly?: boolean;
  declinedFirst?: boolean;
  closesApp?: boolean;
}

export async function list({ call }: Client, seller: Student, priceCents: number): Promise<Item> {
  const details = { title: 'Oak desk', description: 'Sturdy, with two drawers.', condition: 'good' };
  const body = {
    ...details,
    category: 'furniture',
    priceCents,
    photos: [seller.photoId],
    draftId: randomUUID(),
  };
  return { listingId: (await call<Listing>('/listings', { token: seller.token, body })).body.id, seller };
}

/** An offer, a counter and its acceptance. */
export async function haggle({ call }: Client, buyer: Buyer, item: Item, agreedCents: number): Promise<void> {
  const body = { listingId: item.listingId, cents: agreedCents - 50 };
  const { id } = (await call<{ id: string }>('/offers', { token: buyer.token, body })).body;
  await call(`/offers/${id}/counter`, { token: item.seller.token, body: { cents: agreedCents } });
  await call(`/offers/${id}/accept`, { token: buyer.token, body: { cents: agreedCents } });
}

async function answerCardPage({ approveUrl }: Checkout, outcome: 'approve' | 'decline'): Promise<void> {
  if (!approveUrl) return;
  await (
    await fetch(approveUrl, { method: 'POST', body: new URLSearchParams({ outcome }), redirect: 'manual' })
  ).text();
}

/** One payment, and the items that no other buyer got. A declined card or spent credit starts a fresh checkout. */
export async function buy(client: Client, buyer: Buyer, items: Item[], manner: Manner = {}): Promise<Sale[]> {
  const { call } = client;
  const { token } = buyer;
  await call('/points/redeem', {
    token,
    body: {},
    headers: { 'Idempotency-Key': randomUUID() },
    expected: [422],
  });
  const listingIds = items.map(({ listingId }) => listingId);
  const body = {
    ...(items.length > 1 ? { listingIds } : { listingId: listingIds[0] }),
    useCredit: !manner.cardOnly,
  };
  const opened = await call<Checkout>('/checkouts', { token, body, expected: [409] });
  // Only the first item is ever contested.
  if (opened.status === 409) return items.length > 1 ? buy(client, buyer, items.slice(1)) : [];
  await answerCardPage(opened.body, manner.declinedFirst ? 'decline' : 'approve');

  const checkoutId = opened.body.id;
  const readCheckout = async (): Promise<Checkout> =>
    (await call<Checkout>(`/checkouts/${checkoutId}`, { token })).body;
  // With the app closed, only a webhook or the sweeper can finish the checkout.
  if (manner.closesApp) await until(async () => (await readCheckout()).orderId);
  const status = await until(async () => {
    const reply = await call('/orders', { token, body: { checkoutId }, expected: [402, 409, 412] });
    return reply.status === 202 ? null : reply.status;
  });
  if (status >= 400) return status === 409 ? [] : buy(client, buyer, items);

  return Promise.all(
    (await readCheckout()).orderIds.map(async (id) => {
      const { body: order } = await call<Order>(`/orders/${id}`, { token });
      return { order, buyer, seller: items[listingIds.indexOf(order.listingId)]!.seller };
    }),
  );
}
