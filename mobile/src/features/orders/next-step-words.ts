import type { Order } from '@campus-market/core/orders';
import type { NextStep } from '@campus-market/core/orders-next-step';
import { otherSide } from '@/parts/order-words';
import { formatSlot } from '@/platform/campus-time';

/** Who acts next, in a few words. Null once nothing is left to do. */
export function nextStepWords(order: Order, timeZone: string, now: Date): string | null {
  const other = otherSide(order);
  const buying = order.role === 'buyer';
  const slot =
    order.meetup &&
    formatSlot(order.meetup.startsAt, timeZone, now).replace(/^(Today|Tomorrow|Yesterday)/, (day) =>
      day.toLowerCase(),
    );

  const words: Record<NextStep, string | null> = {
    propose_meetup: 'Agree on a time and place',
    answer_meetup: `Meet ${slot}?`,
    await_meetup_answer: `Waiting for the ${other}’s answer`,
    meet: `Meeting ${slot}`,
    reschedule: 'Pick a new meet-up time',
    reply: `The ${other} is waiting for your reply`,
    give_up: `No reply from the ${other}`,
    term_ended: 'The term ended before the hand-off',
    confirm: buying ? 'Confirm once you have it' : 'Confirm the drop-off',
    await_confirmation: `Waiting for the ${other} to confirm`,
    await_payout: order.payout?.wait ? 'Your payout is waiting' : 'Waiting for PayPal to pay you',
    check_paypal: 'Check your PayPal address',
    await_review: 'Waiting for the campus admin',
    give_back: 'Give it back for your refund',
    take_back: 'Confirm once you have it back',
    await_refund: 'Waiting for the refund',
    on_loan: 'The book is on loan',
    return_book: order.overdue ? 'Return the book now' : 'Time to return the book',
    chase_return: 'Ask the renter for your book',
    none: null,
  };
  return words[order.nextStep];
}

/** Where the two are to meet, while that is the next step. */
export function nextPlace({ nextStep, meetup }: Order): string | undefined {
  return nextStep === 'meet' || nextStep === 'answer_meetup' ? meetup?.place : undefined;
}
