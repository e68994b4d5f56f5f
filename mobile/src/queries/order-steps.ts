import type { CancelItems, ConfirmItems } from '@campus-market/core/hand-offs';
import type { AcceptMeetup, ProposeMeetup } from '@campus-market/core/meetups';
import type { Order, ReturnOrder } from '@campus-market/core/orders';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { haptics } from '@/platform/haptics';
import { queryClient } from '@/platform/query-client';
import { refreshOrders, storeOrder } from './orders';

interface StepBodies {
  confirm: ConfirmItems;
  cancel: CancelItems;
  return: ReturnOrder;
  propose: ProposeMeetup;
  accept: AcceptMeetup;
  noShow: void;
  contest: void;
}

type Step = keyof StepBodies;

const STEPS: {
  [Name in Step]: (params: { id: string }, body: StepBodies[Name]) => Promise<Order | { orders: Order[] }>;
} = {
  confirm: (params, body) => api('POST /orders/:id/hand-off/confirm', { params, body }),
  cancel: (params, body) => api('POST /orders/:id/hand-off/cancel', { params, body }),
  return: (params, body) => api('POST /orders/:id/return', { params, body }),
  propose: (params, body) => api('PUT /orders/:id/meetup', { params, body }),
  accept: (params, body) => api('POST /orders/:id/meetup/accept', { params, body }),
  noShow: (params) => api('POST /orders/:id/no-show', { params }),
  contest: (params) => api('POST /orders/:id/no-show/contest', { params }),
};

/** One change to an order. A refusal usually means that the other side moved first, so it reloads the order. */
export function useOrderStep<Name extends Step>(
  orderId: string,
  step: Name,
): UseMutationResult<void, Error, StepBodies[Name]> {
  const mutationKey = ['order-step', orderId, step];
  const mutation = useMutation({
    mutationKey,
    mutationFn: async (body: StepBodies[Name]) => {
      const reply = await STEPS[step]({ id: orderId }, body);
      haptics.success();
      await storeOrder(...('orders' in reply ? reply.orders : [reply]));
    },
    onError: () => {
      haptics.warning();
      void refreshOrders();
    },
  });
  return {
    ...mutation,
    // A second tap can land before the button has been drawn as busy.
    mutate: (...call) => {
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...call);
    },
  };
}
