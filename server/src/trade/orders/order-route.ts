import { idParams } from '@campus-market/core/common';
import { orderSchema } from '@campus-market/core/orders';
import type * as z from 'zod';
import { route, type Route, type Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import type { OrderRecord } from './order-record';
import { orderView } from './order-view';

interface OrderRoute<Body> extends Pick<Route, 'method' | 'path' | 'summary'> {
  body?: z.ZodType<Body>;
  act(call: { services: Services; student: Student; orderId: string; body: Body }): Promise<OrderRecord>;
}

/** A route under /orders/:id that answers with the order as the caller sees it. */
export function orderRoute<Body>({ act, ...shape }: OrderRoute<Body>): Route {
  return route({
    ...shape,
    params: idParams,
    reply: orderSchema,
    handle: async ({ services, student, params, body }) =>
      orderView(await act({ services, student, orderId: params.id, body }), student.id, services.clock.now()),
  });
}
