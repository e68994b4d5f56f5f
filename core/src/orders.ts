import * as z from 'zod';
import { CANCEL_REASONS, EXCUSES } from './cancelling';
import { cursorQuery, id } from './common';
import { plainDigits } from './digits';
import { CATEGORIES, CONDITIONS, TRADE_MODES } from './listing-labels';
import { photoSchema } from './listings';
import { meetupSchema, noShowSchema } from './meetups';
import { NEXT_STEPS } from './orders-next-step';
import {
  DISPUTE_REASONS,
  ORDER_ACTIONS,
  ORDER_STATUSES,
  RESOLUTIONS,
  STUDENT_DISPUTE_REASONS,
} from './orders-table';
import { PAYOUT_WAITS } from './payout-waits';

const instant = z.iso.datetime();
const detail = z.string().nullable();

/** The listing as it stood when the buyer agreed to it, apart from its title and photos. */
export const itemDetailsSchema = z.object({
  category: z.enum(CATEGORIES),
  condition: z.enum(CONDITIONS),
  description: z.string(),
  coverThumbhash: z.string(),
  isbn: detail,
  author: detail,
  edition: detail,
  courseCode: detail,
  brand: detail,
  size: detail,
  dimensions: detail,
});
export type ItemDetails = z.infer<typeof itemDetailsSchema>;

/** `review` means that it waits for the admin; `settled`, that they closed it without sending anything. */
export const refundSchema = z.object({
  status: z.enum(['pending', 'refunded', 'review', 'settled']),
  cents: z.int(),
  checking: z
    .boolean()
    .optional()
    .describe("It is not sent until the order is checked against PayPal's records"),
  alreadyReturned: z.boolean().optional().describe('PayPal has given the whole payment back in another way'),
});
export type RefundView = z.infer<typeof refundSchema>;

const payoutSchema = z.object({
  /** `held` until hand-off or while disputed; `review` when the admin has been told. */
  status: z.enum(['held', 'sending', 'unclaimed', 'retrying', 'review', 'paid']),
  /** Why a payout that is due has not been sent. */
  wait: z.enum(PAYOUT_WAITS).optional(),
  receiver: z.string().nullable(),
  nextAttemptAt: instant.nullable(),
});
export type PayoutView = z.infer<typeof payoutSchema>;

const disputeSchema = z.object({
  reason: z.enum(DISPUTE_REASONS),
  openedAt: instant,
  openedByMe: z.boolean(),
  closedAt: instant.nullable(),
  /** Null while open, and when the students settled it themselves. */
  resolution: z.enum(RESOLUTIONS).nullable(),
});

const timelineEntrySchema = z.object({
  id,
  kind: z.string(),
  /** A line written for this reader, such as "You confirmed drop-off". */
  text: z.string(),
  at: instant,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

/** An order as one of its two sides sees it. */
export const orderSchema = z.object({
  id,
  listingId: id,
  buyerId: id,
  sellerId: id,
  type: z.enum(TRADE_MODES),
  status: z.enum(ORDER_STATUSES),
  itemCents: z.int(),
  creditAppliedCents: z.int(),
  chargedCents: z.int(),
  platformFeeCents: z.int(),
  paypalFeeCents: z.int(),
  payoutCents: z.int(),
  paymentRef: z.string(),
  payoutRef: z.string().nullable(),
  chatId: z.string(),
  sellerDroppedAt: instant.nullable(),
  buyerPickedAt: instant.nullable(),
  handedOffAt: instant.nullable(),
  completedAt: instant.nullable(),
  cancelledAt: instant.nullable(),
  rentalDueDate: z.iso.date().nullable(),
  returnedAt: instant.nullable(),
  createdAt: instant,

  role: z.enum(['buyer', 'seller']),
  otherUsername: z.string(),
  listing: itemDetailsSchema.extend({ title: z.string(), photos: z.array(photoSchema) }),
  overdue: z.boolean(),
  /** The buttons to draw, and the report reasons that would open a dispute, from the order table. */
  actions: z.array(z.enum(ORDER_ACTIONS)),
  disputeReasons: z.array(z.enum(STUDENT_DISPUTE_REASONS)),
  nextStep: z.enum(NEXT_STEPS),
  needsMe: z.boolean(),
  /** Only for the buyer, and only while the seller could use it. */
  handoffCode: z.string().nullable(),
  codeAttemptsLeft: z.int(),
  meetup: meetupSchema.nullable(),
  /** The latest report of one in this hand-off. */
  noShow: noShowSchema.nullable(),
  /** Why a cancel now would not count against this side. */
  excuse: z.enum(EXCUSES).nullable(),
  /** Since when a rental's talk belongs in its return chat. */
  returnChatFrom: instant.nullable(),
  /** The card's share of a cancelled order. Credit comes back at once and has no refund. */
  refund: refundSchema.nullable(),
  /** Only for the seller; null when nothing will be paid. */
  payout: payoutSchema.nullable(),
  /** The latest dispute, open or closed. */
  dispute: disputeSchema.nullable(),
  timeline: z.array(timelineEntrySchema),
});
export type Order = z.infer<typeof orderSchema>;

export const ordersQuerySchema = cursorQuery.extend({
  role: z.enum(['buying', 'selling']).optional(),
  listingId: id.optional(),
});
export type OrdersQuery = z.infer<typeof ordersQuerySchema>;

export const confirmOrderSchema = z.object({
  code: z
    .string()
    .transform((typed) => plainDigits(typed).replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^\d{6}$/, 'The hand-off code has 6 digits.'))
    .optional(),
});

export const cancelOrderSchema = z.object({ reason: z.enum(CANCEL_REASONS).optional() });

export const returnOrderSchema = z.object({ relist: z.boolean() });
export type ReturnOrder = z.infer<typeof returnOrderSchema>;

/** How many orders wait for this student. */
export const ordersBadgeSchema = z.object({ count: z.int(), buying: z.int(), selling: z.int() });
export type OrdersBadge = z.infer<typeof ordersBadgeSchema>;

/** What a phone should show by itself, since nothing can be pushed to a closed app. */
export const remindersSchema = z.object({
  items: z.array(z.object({ orderId: id, title: z.string(), body: z.string(), at: instant })),
});
export type Reminder = z.infer<typeof remindersSchema>['items'][number];

export const earningsSchema = z.object({ paidOutCents: z.int(), pendingCents: z.int(), paidOrders: z.int() });
export type Earnings = z.infer<typeof earningsSchema>;

export const feesSchema = z.object({ platformFeePercent: z.int(), paypalFeeCents: z.int() });
export type Fees = z.infer<typeof feesSchema>;
