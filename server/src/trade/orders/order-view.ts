import { NUDGE_HOURS } from '@campus-market/core/cancelling';
import { returnChatFrom } from '@campus-market/core/chat-rules';
import { type Meetup, meetupState, noShowFrom } from '@campus-market/core/meetups';
import type { ItemDetails, Order, PayoutView } from '@campus-market/core/orders';
import { needsMe, nextStep } from '@campus-market/core/orders-next-step';
import {
  allowedSteps,
  ORDER_ACTIONS,
  type OrderFacts,
  statusAfter,
  STUDENT_DISPUTE_REASONS,
} from '@campus-market/core/orders-table';
import { daysUntil, RETURN_NOTICE_DAYS } from '@campus-market/core/rentals';
import { privatePhotoOf } from '../../catalog/photos/photo-urls';
import { calendarDate } from '../../platform/dates';
import { refundView } from '../refunds/refund-view';
import { excuseOf, hoursSilent, unreportedMeetup } from './excuses';
import { factsOf, type OrderRecord, otherSide, roleIn } from './order-record';
import { timelineOf } from './timeline';

const iso = (date: Date | null): string | null => date?.toISOString() ?? null;

function payoutStatus(order: OrderRecord, facts: OrderFacts): PayoutView['status'] {
  if (facts.paidOut) return 'paid';
  if (!facts.handedOff || facts.dispute) return 'held';
  if (order.payouts[0]?.status === 'unclaimed') return 'unclaimed';
  if (order.payoutStuckAt || order.payoutWait === 'limit' || order.payoutWait === 'suspended')
    return 'review';
  return facts.payoutFailed ? 'retrying' : 'sending';
}

function payoutView(order: OrderRecord, facts: OrderFacts): PayoutView | null {
  if (order.cancelledAt && !facts.paidOut) return null;
  const status = payoutStatus(order, facts);
  const sentTo = status === 'paid' || status === 'unclaimed' ? order.payouts[0]?.receiver : undefined;
  const wait = status === 'held' ? null : order.payoutWait;
  return {
    status,
    wait: wait ?? undefined,
    receiver: sentTo ?? order.seller.paypalEmail,
    nextAttemptAt: status === 'retrying' && !wait ? iso(order.payoutDueAt) : null,
  };
}

function meetupView(order: OrderRecord, userId: string, now: Date): Meetup | null {
  const { meetup } = order;
  const unreported = unreportedMeetup(order);
  return (
    meetup && {
      purpose: meetup.purpose,
      place: meetup.place,
      startsAt: meetup.startsAt.toISOString(),
      state: meetupState(meetup.startsAt, meetup.agreed, now),
      proposedByMe: meetup.proposedById === userId,
      proposedAt: meetup.proposedAt.toISOString(),
      revision: meetup.revision,
      noShowFrom: iso(unreported && noShowFrom(unreported)),
    }
  );
}

function noShowView({ noShow }: OrderRecord, userId: string): Order['noShow'] {
  return (
    noShow && {
      reportedByMe: noShow.reporterId === userId,
      at: noShow.createdAt.toISOString(),
      contested: noShow.contestedAt !== null,
    }
  );
}

function disputeView({ disputes: [dispute] }: OrderRecord, userId: string): Order['dispute'] {
  if (!dispute) return null;
  return {
    reason: dispute.reason,
    openedAt: dispute.createdAt.toISOString(),
    openedByMe: dispute.openedById === userId,
    closedAt: iso(dispute.closedAt),
    resolution: dispute.resolution,
  };
}

/** Every field is named here, so that a new column never reaches a student by accident. */
export function orderView(order: OrderRecord, userId: string, now: Date): Order {
  const role = roleIn(order, userId);
  const facts = factsOf(order, now);
  const actions = allowedSteps(facts, ORDER_ACTIONS, role);
  const rentalDueDate = order.rentalDueDate && calendarDate(order.rentalDueDate);
  const meetup = actions.includes('arrange_meetup') ? meetupView(order, userId, now) : null;
  const refund = refundView(order.refund);
  const excuse = actions.includes('cancel') ? excuseOf(order, role, now) : null;
  const step = nextStep(facts, role, {
    meetup,
    excuse,
    owesReply: hoursSilent(order, role, now) >= NUDGE_HOURS,
    payoutUnclaimed: order.payouts[0]?.status === 'unclaimed',
    payoutWaits: order.payoutWait !== null,
    refundOwed: order.refund?.finishedAt === null,
    dueSoon:
      rentalDueDate !== null && daysUntil(rentalDueDate, order.campus.timeZone, now) <= RETURN_NOTICE_DAYS,
  });
  const showsCode = role === 'buyer' && statusAfter(facts, 'enter_code', 'seller') !== null;

  return {
    id: order.id,
    listingId: order.listingId,
    buyerId: order.buyerId,
    sellerId: order.sellerId,
    type: order.type,
    status: order.status,
    itemCents: order.itemCents,
    creditAppliedCents: order.creditAppliedCents,
    chargedCents: order.chargedCents,
    platformFeeCents: order.platformFeeCents,
    paypalFeeCents: order.paypalFeeCents,
    payoutCents: order.payoutCents,
    paymentRef: order.paymentRef,
    payoutRef: order.payoutRef,
    chatId: order.chatId,
    sellerDroppedAt: iso(order.sellerDroppedAt),
    buyerPickedAt: iso(order.buyerPickedAt),
    handedOffAt: iso(order.handedOffAt),
    completedAt: iso(order.completedAt),
    cancelledAt: iso(order.cancelledAt),
    rentalDueDate,
    returnedAt: iso(order.returnedAt),
    createdAt: order.createdAt.toISOString(),
    role,
    otherUsername: order[otherSide(role)].username,
    listing: {
      ...(order.details as ItemDetails),
      title: order.title,
      photos: order.photos.map((id) => privatePhotoOf(id, order.id)),
    },
    overdue: facts.overdue,
    actions,
    disputeReasons: allowedSteps(facts, STUDENT_DISPUTE_REASONS, role),
    nextStep: step,
    needsMe: needsMe(step),
    handoffCode: showsCode ? order.handoffCode : null,
    codeAttemptsLeft: facts.codeAttemptsLeft,
    meetup,
    noShow: noShowView(order, userId),
    excuse,
    returnChatFrom: iso(returnChatFrom(order, now)),
    refund,
    payout: role === 'seller' ? payoutView(order, facts) : null,
    dispute: disputeView(order, userId),
    timeline: timelineOf(order, role),
  };
}
