import { Router } from 'express';
import * as z from 'zod';
import type { Books, Capture, Payout, Refund } from './books';
import { money } from './money';
import { invalid, Refusal } from './refusals';
import { DAY_MS, instant, type StandIn } from './stand-in';

const LONGEST_RANGE_MS = 31 * DAY_MS;
const MOST_RESULTS = 10_000;

const searchQuery = z.object({
  start_date: instant,
  end_date: instant,
  page_size: z.coerce.number().int().min(1).max(500).default(100),
  page: z.coerce.number().int().min(1).default(1),
});

/** Succeeded, pending, denied, or reversed in full. */
const LETTER_OF: Record<(Capture | Refund | Payout)['status'], 'S' | 'P' | 'D' | 'V'> = {
  COMPLETED: 'S',
  SUCCESS: 'S',
  PARTIALLY_REFUNDED: 'S',
  PENDING: 'P',
  UNCLAIMED: 'P',
  DECLINED: 'D',
  FAILED: 'D',
  REFUNDED: 'V',
  RETURNED: 'V',
};

interface Entry {
  id: string;
  eventCode: string;
  status: keyof typeof LETTER_OF;
  /** Negative when it leaves the platform. */
  cents: number;
  createdAt: string;
  captureId?: string;
  invoiceId?: string;
  customId?: string;
}

function entriesOf({ captures, refunds, payouts, disputes }: Books): Entry[] {
  return [
    ...captures.all().map((capture) => ({ ...capture, eventCode: 'T0006' })),
    ...refunds.all().map((refund) => ({ ...refund, eventCode: 'T1107', cents: -refund.cents })),
    ...payouts.all().map(({ itemId: id, status, cents, createdAt, senderItemId: customId }) => {
      return { id, eventCode: 'T0001', status, cents: -cents, createdAt, customId };
    }),
    ...disputes.all().flatMap(({ reversalId: id, cents, updatedAt: createdAt, captureId }): Entry[] => {
      return id ? [{ id, eventCode: 'T1201', status: 'COMPLETED', cents: -cents, createdAt, captureId }] : [];
    }),
  ];
}

function entryView(entry: Entry): object {
  return {
    transaction_info: {
      transaction_id: entry.id,
      paypal_reference_id: entry.captureId,
      paypal_reference_id_type: entry.captureId && 'TXN',
      transaction_event_code: entry.eventCode,
      transaction_initiation_date: entry.createdAt,
      transaction_amount: money(entry.cents),
      transaction_status: LETTER_OF[entry.status],
      invoice_id: entry.invoiceId,
      custom_field: entry.customId,
    },
  };
}

/** The account's statement, which trails what has happened by the fault `reportLagMs`. */
export function reportingRoutes({ books, conditions, now }: StandIn): Router {
  return Router().get('/v1/reporting/transactions', (request, response) => {
    const { start_date: start, end_date: askedEnd, page, page_size: size } = searchQuery.parse(request.query);
    if (askedEnd < start || askedEnd - start > LONGEST_RANGE_MS) throw invalid('INVALID_DATE_RANGE');
    const refreshed = now().getTime() - (conditions.faults.reportLagMs ?? 0);
    if (start > refreshed) throw new Refusal(404, 'INVALID_REQUEST');

    const [from, to] = [new Date(start).toISOString(), new Date(Math.min(askedEnd, refreshed)).toISOString()];
    const entries = entriesOf(books)
      .filter(({ createdAt }) => createdAt >= from && createdAt <= to)
      .sort((one, other) => Date.parse(one.createdAt) - Date.parse(other.createdAt));
    if (entries.length > MOST_RESULTS) throw new Refusal(400, 'RESULTSET_TOO_LARGE');
    response.json({
      transaction_details: entries.slice((page - 1) * size, page * size).map(entryView),
      start_date: from,
      end_date: to,
      last_refreshed_datetime: new Date(refreshed).toISOString(),
      page,
      total_items: entries.length,
      total_pages: Math.ceil(entries.length / size),
    });
  });
}
