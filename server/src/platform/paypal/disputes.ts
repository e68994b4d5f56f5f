import * as z from 'zod';
import { amountInCents } from './amounts';
import { accepted, type Outcome, unknown } from './outcome';
import { judge, type Send } from './transport';

const PATH = '/v1/customer/disputes';

export interface DisputeSummary {
  id: string;
  updatedAt: Date;
}

export interface PayPalDispute extends DisputeSummary {
  captureIds: string[];
  /** PayPal's own codes, such as UNAUTHORISED, WAITING_FOR_SELLER_RESPONSE and RESOLVED_BUYER_FAVOUR. */
  reason: string;
  status: string;
  outcome: string | null;
  cents: number;
  refundedCents: number | null;
  /** A case that is not answered by then closes for the buyer. */
  replyDueAt: Date | null;
  createdAt: Date;
}

export interface Disputes {
  /** Every page. PayPal reaches back 180 days. */
  listDisputes(about: { captureId: string } | { updatedAfter: Date }): Promise<Outcome<DisputeSummary[]>>;
  getDispute(id: string): Promise<Outcome<PayPalDispute>>;
}

const amount = z.object({ value: amountInCents });
const summary = z.object({ dispute_id: z.string(), update_time: z.coerce.date() });

const listReply = z.object({
  items: z.array(summary).default([]),
  links: z.array(z.object({ rel: z.string(), href: z.string() })).default([]),
});

const disputeReply = summary
  .extend({
    create_time: z.coerce.date(),
    disputed_transactions: z.array(z.object({ seller_transaction_id: z.string().optional() })).default([]),
    reason: z.string().default('OTHER'),
    status: z.string(),
    dispute_amount: amount,
    dispute_outcome: z.object({ outcome_code: z.string(), amount_refunded: amount }).partial().optional(),
    seller_response_due_date: z.coerce.date().optional(),
  })
  .transform((dispute): PayPalDispute => ({
    id: dispute.dispute_id,
    captureIds: dispute.disputed_transactions.flatMap((each) => each.seller_transaction_id ?? []),
    reason: dispute.reason,
    status: dispute.status,
    outcome: dispute.dispute_outcome?.outcome_code ?? null,
    cents: dispute.dispute_amount.value,
    refundedCents: dispute.dispute_outcome?.amount_refunded?.value ?? null,
    replyDueAt: dispute.seller_response_due_date ?? null,
    createdAt: dispute.create_time,
    updatedAt: dispute.update_time,
  }));

export function createDisputes(send: Send): Disputes {
  return {
    async listDisputes(about) {
      const query = new URLSearchParams({ page_size: '50' });
      if ('captureId' in about) query.set('disputed_transaction_id', about.captureId);
      else query.set('update_time_after', about.updatedAfter.toISOString());

      const found: DisputeSummary[] = [];
      for (let search = `?${query}`; ;) {
        const page = judge(await send({ method: 'GET', path: PATH + search }), listReply);
        if (page.kind !== 'ok') return page;
        found.push(...page.value.items.map((item) => ({ id: item.dispute_id, updatedAt: item.update_time })));
        const next = page.value.links.find(({ rel }) => rel === 'next');
        if (!next) return accepted(found);
        // The link may name another host, so only its query is used.
        const nextSearch = URL.parse(next.href)?.search;
        if (!nextSearch || nextSearch === search) return unknown('PayPal named no next page of disputes');
        search = nextSearch;
      }
    },

    async getDispute(id) {
      return judge(await send({ method: 'GET', path: `${PATH}/${encodeURIComponent(id)}` }), disputeReply);
    },
  };
}
