import type { Order } from '@campus-market/core/orders';
import { api, apiReply } from './api';
import { isApiError } from './api-error';

/** Never run: the type check fails if any of these mistakes compiles. */
export async function mistakes(id: string, error: unknown): Promise<unknown[]> {
  const placed = await apiReply('POST /orders', { body: { checkoutId: id } });
  return [
    (await api('GET /orders/:id', { params: { id } })) satisfies Order,
    await api('GET /listings', { query: { category: 'books' } }),
    placed.status === 201 && (placed.body satisfies Order),
    isApiError(error, 'open_orders') && error.details.openOrders.length,

    // @ts-expect-error: no such path
    api('GET /order'),
    // @ts-expect-error: the id is missing
    api('GET /orders/:id'),
    // @ts-expect-error: no such field
    api('POST /orders', { body: { checkoutId: id, listing: id } }),
    // @ts-expect-error: no such category
    api('GET /listings', { query: { category: 'cars' } }),
    // @ts-expect-error: another endpoint's reply
    (await api('GET /me')) satisfies Order,
    // @ts-expect-error: another status's reply
    placed.status === 202 && (placed.body satisfies Order),
    // @ts-expect-error: no such code
    isApiError(error, 'sold_out'),
  ];
}
