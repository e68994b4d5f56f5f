import type { Sale } from './buying';
import type { Client } from './client';
import type { Buyer } from './students';

/** What the students were told, or must come to be. Afterwards, all of it has to be true. */
export interface Ended extends Sale {
  status: 'completed' | 'cancelled';
  /** Where the money must be: with the seller, or back with the buyer. */
  sellerPaid: boolean;
}

export const completed = (sale: Sale): Ended => ({ ...sale, status: 'completed', sellerPaid: true });
export const cancelled = (sale: Sale): Ended => ({ ...sale, status: 'cancelled', sellerPaid: false });

/** Whether the order allowed the step. */
async function act(
  { call }: Client,
  { order }: Sale,
  { token }: Buyer,
  action: string,
  body = {},
): Promise<boolean> {
  return (await call(`/orders/${order.id}/${action}`, { token, body, expected: [422] })).status === 200;
}

function must(allowed: boolean, { order }: Sale, step: string): void {
  if (!allowed) throw new Error(`Order ${order.id} refused ${step}`);
}

/** False if the order was on hold. */
export async function bothConfirm(client: Client, sale: Sale): Promise<boolean> {
  const steps = [sale.seller, sale.buyer].map((student) => act(client, sale, student, 'confirm'));
  return !(await Promise.all(steps)).includes(false);
}

export async function handOff(client: Client, sale: Sale): Promise<Ended> {
  must(await bothConfirm(client, sale), sale, 'a confirmation');
  return completed(sale);
}

export async function handOffByCode(client: Client, sale: Sale): Promise<Ended> {
  must(await act(client, sale, sale.seller, 'confirm', { code: sale.order.handoffCode }), sale, 'its code');
  return completed(sale);
}

export async function cancel(client: Client, sale: Sale, by: Buyer = sale.seller): Promise<Ended> {
  must(await act(client, sale, by, 'cancel'), sale, 'a cancel');
  return cancelled(sale);
}

export async function raceCancelAndConfirm(client: Client, sale: Sale): Promise<Ended> {
  const [isCancelled, isConfirmed] = await Promise.all([
    act(client, sale, sale.seller, 'cancel'),
    act(client, sale, sale.buyer, 'confirm'),
  ]);
  must(isCancelled !== isConfirmed, sale, 'to choose between a cancel and a confirmation');
  return isCancelled ? cancelled(sale) : handOff(client, sale);
}
