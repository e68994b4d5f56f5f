import type { AcceptMeetup, ProposeMeetup } from '@campus-market/core/meetups';
import type { ConfirmOrder, Order, ReturnOrder } from '@campus-market/core/orders';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { haptics } from '@/platform/haptics';
import { http } from '@/platform/http';
import { refreshOrders, storeOrder } from './queries';

interface StepBodies {
  confirm: ConfirmOrder;
  cancel: undefined;
  return: ReturnOrder;
  meetup: ProposeMeetup;
  'meetup/accept': AcceptMeetup;
}

/** One change to an order. A refusal usually means that the other side moved first, so it reloads the order. */
export function useOrderStep<Step extends keyof StepBodies>(
  orderId: string,
  step: Step,
): UseMutationResult<Order, Error, StepBodies[Step]> {
  return useMutation({
    mutationFn: async (data) => {
      const method = step === 'meetup' ? 'put' : 'post';
      return (await http.request<Order>({ method, url: `/orders/${orderId}/${step}`, data })).data;
    },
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
