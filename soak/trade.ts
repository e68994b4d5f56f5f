import { randomUUID } from 'node:crypto';
import type { Checkout } from '@campus-market/core/checkout';
import type { Listing } from '@campus-market/core/listings';
import type { Order } from '@campus-market/core/orders';
import { until, type Client } from './client';
import type { Story, TradePlan } from './plan';
import type { Student } from './students';

/** What the servers told the students. Afterwards, all of it must still be true. */
export interface Acknowledged {
  order: Order;
  receiver: string;
  outcome: 'completed' | 'cancelled';
  messageIds: string[];
}

async function list({ call }: Client, { token, photoId }: Student, priceCents: number): Promise<string> {
  const details = { title: 'Oak desk', description: 'Sturdy, with two drawers.', condition: 'good' };
  const body = { ...details, category: 'furniture', priceCents, photos: [photoId], draftId: randomUUID() };
  return (await call<Listing>('/listings', { token, body })).body.id;
}

async function answerCardPage({ approveUrl }: Checkout, outcome: 'approve' | 'decline'): Promise<void> {
  if (!approveUrl) return;
  await (
    await fetch(approveUrl, { method: 'POST', body: new URLSearchParams({ outcome }), redirect: 'manual' })
  ).text();
}

/** Null when another buyer got the item. A declined card or spent credit starts a fresh checkout. */
async function buy(client: Client, buyer: Student, listingId: string, story: Story): Promise<Order | null> {
  const { call } = client;
  const { token } = buyer;
  await call('/points/redeem', {
    token,
    body: {},
    headers: { 'Idempotency-Key': randomUUID() },
    expected: [422],
  });
  const body = { listingId, useCredit: story !== 'app_closed' };
  const { status, body: checkout } = await call<Checkout>('/checkouts', { token, body, expected: [409] });
  if (status === 409) return null;
  await answerCardPage(checkout, story === 'declined_first' ? 'decline' : 'approve');

  // With the app closed, only a webhook or the sweeper can finish the checkout.
  if (story === 'app_closed') {
    await until(async () => (await call<Checkout>(`/checkouts/${checkout.id}`, { token })).body.orderId);
  }
  const placed = await until(async () => {
    const reply = await call<Order>('/orders', {
      token,
      body: { checkoutId: checkout.id },
      expected: [402, 409, 412],
    });
    return reply.status === 202 ? null : reply;
  });
  if (placed.status < 300) return placed.body;
  return placed.status === 409 ? null : buy(client, buyer, listingId, 'both_confirm');
}

async function finish(
  { call }: Client,
  story: Story,
  { order, buyer, seller }: { order: Order; buyer: Student; seller: Student },
): Promise<Acknowledged['outcome']> {
  const act = async ({ token }: Student, action: string, body = {}): Promise<boolean> =>
    (await call(`/orders/${order.id}/${action}`, { token, body, expected: [422] })).status === 200;
  const must = async (...steps: Promise<boolean>[]): Promise<void> => {
    if ((await Promise.all(steps)).includes(false))
      throw new Error(`Order ${order.id} refused a step of "${story}"`);
  };

  if (story === 'cancelled') {
    await must(act(seller, 'cancel'));
    return 'cancelled';
  }
  if (story === 'cancel_races_confirm') {
    const [cancelled, confirmed] = await Promise.all([act(seller, 'cancel'), act(buyer, 'confirm')]);
    if (cancelled === confirmed)
      throw new Error(`Order ${order.id}: cancel and confirm both gave ${cancelled}`);
    if (cancelled) return 'cancelled';
  }
  if (story === 'handoff_code') await must(act(seller, 'confirm', { code: order.handoffCode }));
  else await must(act(seller, 'confirm'), act(buyer, 'confirm'));
  return 'completed';
}

/** One trade from listing to hand-off or cancel, with a chat message each way. */
export async function trade(client: Client, students: Student[], plan: TradePlan): Promise<Acknowledged> {
  const { story } = plan;
  const [seller, ...shoppers] = plan.cast.map((place) => students[place]) as [Student, Student, Student];
  const listingId = await list(client, seller, plan.priceCents);

  const attempts = shoppers.slice(0, story === 'two_buyers' ? 2 : 1).map(async (buyer) => {
    const order = await buy(client, buyer, listingId, story);
    return order ? [{ order, buyer }] : [];
  });
  const [sale, second] = (await Promise.all(attempts)).flat();
  if (!sale || second) throw new Error(`Listing ${listingId} was sold ${sale ? 'twice' : 'to nobody'}`);

  const { order, buyer } = sale;
  const messageIds = [
    await client.say(buyer.token, order.id, 'Library steps at noon?', randomUUID()),
    await client.say(seller.token, order.id, 'See you there.', randomUUID()),
  ];
  const outcome = await finish(client, story, { order, buyer, seller });
  return { order, receiver: seller.paypalEmail, outcome, messageIds };
}
