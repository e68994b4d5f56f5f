import type { Me } from '@campus-market/core/accounts';
import type { Checkout } from '@campus-market/core/checkout';
import type { Order } from '@campus-market/core/orders';
import { backstageAt, type Stage } from '../../../../server/src/testing/backstage-client';

export const server = JSON.parse(process.env.JOURNEY_SERVER ?? '') as Omit<Stage, 'stop'>;
export const backstage = backstageAt(() => server.backstageUrl);

/** A student of state.edu with PayPal linked, who acts through the API. */
export async function newStudent() {
  const token = await backstage('enrol');

  async function call<Reply>(method: string, path: string, body?: object): Promise<Reply> {
    const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) };
    const reply = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
    return JSON.parse(text || 'null') as Reply;
  }

  async function buy(listingId: string): Promise<Order> {
    const checkout = await call<Checkout>('POST', '/checkouts', { listingId });
    await payOnCardPage(checkout.approveUrl ?? '');
    return call('POST', '/orders', { checkoutId: checkout.id });
  }

  const list = (fields: object = {}) => backstage('list', token, fields);
  return { token, user: await call<Me>('GET', '/me'), call, list, buy };
}

/** Gives the address that the card page leads back to. */
export async function payOnCardPage(url: string): Promise<string> {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  const reply = await fetch(url, { method: 'POST', headers, body: 'outcome=approve', redirect: 'manual' });
  return reply.headers.get('location') ?? '';
}

export async function latestMail(to: string): Promise<string> {
  const inbox = await fetch(`${server.sandboxUrl}/inbox.json?to=${encodeURIComponent(to)}`);
  return ((await inbox.json()) as { text: string }[])[0]?.text ?? '';
}
