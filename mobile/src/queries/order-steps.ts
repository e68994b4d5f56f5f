import type { AcceptMeetup, ProposeMeetup } from '@campus-market/core/meetups';
import type { ConfirmOrder, Order, ReturnOrder } from '@campus-market/core/orders';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { haptics } from '@/platform/haptics';
import { refreshOrders, storeOrder } from './orders';

interface StepBodies {
  confirm: ConfirmOrder;
  cancel: undefined;
  return: ReturnOrder;
  meetup: ProposeMeetup;
  'meetup/accept': AcceptMeetup;
}

const STEPS: {
  [Step in keyof StepBodies]: (params: { id: string }, body: StepBodies[Step]) => Promise<Order>;
} = {
  confirm: (params, body) => api('POST /orders/:id/confirm', { params, body }),
  cancel: (params) => api('POST /orders/:id/cancel', { params }),
  return: (params, body) => api('POST /orders/:id/return', { params, body }),
  meetup: (params, body) => api('PUT /orders/:id/meetup', { params, body }),
  'meetup/accept': (params, body) => api('POST /orders/:id/meetup/accept', { params, body }),
};

/** One change to an order. A refusal usually means that the other side moved first, so it reloads the order. */
export function useOrderStep<Step extends keyof StepBodies>(
  orderId: string,
  step: Step,
): UseMutationResult<Order, Error, StepBodies[Step]> {
  return useMutation({
    mutationFn: (body) => STEPS[step]({ id: orderId }, body),
    onSuccess: async (order) => {
      haptics.success();
      await storeOrder(order);
    },
    onError: () => {
      haptics.warning();
      void refreshOrders();
    },
  });
}
