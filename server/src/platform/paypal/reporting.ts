import * as z from 'zod';
import { amountInCents } from './amounts';
import { accepted, type Outcome } from './outcome';
import { judge, type Send } from './transport';

const LONGEST_SPAN_MS = 31 * 24 * 60 * 60_000;
const SHORTEST_SPAN_MS = 1000;

/** One line of the account's statement. Its id is not unique: a line can come twice. */
export interface Transaction {
  id: string;
  /** A reversal is money that PayPal or a bank took back. */
  kind: 'capture' | 'refund' | 'reversal' | 'payout';
  /** `undone` succeeded and was later given back in full. */
  state: 'done' | 'pending' | 'denied' | 'undone';
  cents: number;
  /** For a refund or a reversal, its capture. */
  referenceId: string | null;
  invoiceId: string | null;
  /** For a capture, our checkout's id; for a payout, our order's. */
  customId: string | null;
}

export interface Reporting {
  /** Hands over the statement a page at a time. Gives the time that it reaches, up to three hours before `to`. */
  readTransactions(
    range: { from: Date; to: Date },
    onPage: (transactions: Transaction[]) => unknown,
  ): Promise<Outcome<Date>>;
}

const STATES: Record<string, Transaction['state']> = { P: 'pending', D: 'denied', V: 'undone' };
const DEBITS: Record<string, Transaction['kind']> = { T1106: 'reversal', T1107: 'refund', T1201: 'reversal' };

/** Codes T00xx are payments in or out. Fees, holds and bank transfers belong to no order, and are left out. */
function kindOf(eventCode: string, cents: number): Transaction['kind'] | undefined {
  if (eventCode.startsWith('T00')) return cents > 0 ? 'capture' : 'payout';
  return cents < 0 ? DEBITS[eventCode] : undefined;
}

const line = z
  .object({
    transaction_id: z.string(),
    transaction_event_code: z.string(),
    transaction_status: z.string(),
    transaction_amount: z.object({ value: amountInCents }),
    paypal_reference_id: z.string().optional(),
    invoice_id: z.string().optional(),
    custom_field: z.string().optional(),
  })
  .transform((info): Transaction | undefined => {
    const kind = kindOf(info.transaction_event_code, info.transaction_amount.value);
    return (
      kind && {
        id: info.transaction_id,
        kind,
        state: STATES[info.transaction_status] ?? 'done',
        cents: Math.abs(info.transaction_amount.value),
        referenceId: info.paypal_reference_id ?? null,
        invoiceId: info.invoice_id ?? null,
        customId: info.custom_field ?? null,
      }
    );
  });

const pageReply = z.object({
  transaction_details: z.array(z.object({ transaction_info: line })).default([]),
  last_refreshed_datetime: z.coerce.date(),
  total_pages: z.int(),
});

export function createReporting(send: Send): Reporting {
  /** Gives the time at which PayPal last brought its statement up to date. */
  const readSpan: Reporting['readTransactions'] = async ({ from, to }, onPage) => {
    const query = new URLSearchParams({ start_date: from.toISOString(), end_date: to.toISOString() });
    for (let number = 1; ; number++) {
      const path = `/v1/reporting/transactions?${query}&page_size=500&page=${number}`;
      const page = judge(await send({ method: 'GET', path }), pageReply);
      if (page.kind !== 'ok') return page;
      await onPage(page.value.transaction_details.flatMap((detail) => detail.transaction_info ?? []));
      if (number >= page.value.total_pages) return accepted(page.value.last_refreshed_datetime);
    }
  };

  return {
    async readTransactions(range, onPage) {
      let [start, spanMs] = [range.from.getTime(), LONGEST_SPAN_MS];
      for (;;) {
        const end = Math.min(start + spanMs, range.to.getTime());
        const refreshed = await readSpan({ from: new Date(start), to: new Date(end) }, onPage);
        if (refreshed.kind === 'ok') {
          const reach = Math.min(refreshed.value.getTime(), range.to.getTime());
          if (end >= reach) return accepted(new Date(reach));
          [start, spanMs] = [end, Math.min(spanMs * 2, LONGEST_SPAN_MS)];
          continue;
        }
        const tooMany = refreshed.kind === 'refused' && refreshed.issue === 'RESULTSET_TOO_LARGE';
        if (!tooMany || end - start <= SHORTEST_SPAN_MS) return refreshed;
        spanMs = Math.ceil((end - start) / 2);
      }
    },
  };
}
