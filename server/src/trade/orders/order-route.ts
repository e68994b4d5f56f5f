import type { EndpointKey, Received, Reply } from '@campus-market/core/api/types';
import type { Order } from '@campus-market/core/orders';
import { endpointAt } from '../../platform/http/endpoints';
import type { Route, Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import type { OrderRecord } from './order-record';
import { orderView } from './order-view';

type OrderKey = { [Key in EndpointKey]: Reply<Key> extends Order ? Key : never }[EndpointKey] &
  `${string} /orders/:id${string}`;

interface OrderCall<Key extends OrderKey> {
  services: Services;
  student: Student;
  body: Received<Key, 'body'>;
}

/** A route under /orders/:id that answers with the order as the caller sees it. */
export function orderRoute<Key extends OrderKey>(
  key: Key,
  act: (call: OrderCall<Key> & { orderId: string }) => Promise<OrderRecord>,
): Route {
  return {
    ...endpointAt(key),
    async handle(call) {
      const { services, student, params, body } = call as OrderCall<Key> & { params: { id: string } };
      return orderView(
        await act({ services, student, orderId: params.id, body }),
        student.id,
        services.clock.now(),
      );
    },
  };
}
