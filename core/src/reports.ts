import * as z from 'zod';
import { id, typedText } from './common';
import { statementPhotos } from './disputes';
import {
  DISPUTE_REASON_LABELS,
  type OrderRole,
  type OrderStatus,
  STUDENT_DISPUTE_REASONS,
  type StudentDisputeReason,
} from './orders-table';

export const REPORT_TEXT_LENGTH = 2000;

export const LISTING_REPORT_REASONS = ['prohibited', 'misleading', 'scam', 'offensive', 'other'] as const;
const CHAT_REPORT_REASONS = ['harassment', 'scam', 'other'] as const;

const REPORT_REASONS = [
  ...STUDENT_DISPUTE_REASONS,
  'handed_over_then_cancelled',
  'harassment',
  ...LISTING_REPORT_REASONS,
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  ...DISPUTE_REASON_LABELS,
  handed_over_then_cancelled: 'Handed over, then cancelled',
  harassment: 'Harassment in the chat',
  prohibited: 'Not allowed here',
  misleading: 'Misleading details or photos',
  scam: 'Looks like a scam',
  offensive: 'Offensive',
  other: 'Something else',
};

/** These reasons hold the payout until the admin decides. So does `scam`, on an order. The others only flag the chat or the listing. */
export function opensDispute(reason: ReportReason): reason is StudentDisputeReason {
  return STUDENT_DISPUTE_REASONS.some((candidate) => candidate === reason);
}

/** The reasons that one side of an order can choose from now. */
export function orderReportReasons(order: {
  status: OrderStatus;
  role: OrderRole;
  disputeReasons: readonly StudentDisputeReason[];
}): ReportReason[] {
  const lostItem = order.status === 'cancelled' && order.role === 'seller';
  return [
    ...order.disputeReasons,
    ...(lostItem ? (['handed_over_then_cancelled'] as const) : []),
    ...CHAT_REPORT_REASONS,
  ];
}

export const reportFieldsSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  text: typedText('Description', 1, REPORT_TEXT_LENGTH),
});

export const reportSchema = reportFieldsSchema.extend({
  orderId: id.nullish(),
  listingId: id.nullish(),
  reason: reportFieldsSchema.shape.reason.default('other'),
  photos: statementPhotos.describe('For a reason that opens a dispute'),
});
export type ReportInput = z.input<typeof reportSchema>;
export type ValidReport = z.output<typeof reportSchema>;

export const filedReportSchema = z.object({
  id,
  reporterId: id,
  orderId: id.nullable(),
  listingId: id.nullable(),
  reason: z.enum(REPORT_REASONS),
  text: z.string(),
  status: z.enum(['open', 'closed']),
  disputeOpened: z.boolean(),
});
export type FiledReport = z.infer<typeof filedReportSchema>;
