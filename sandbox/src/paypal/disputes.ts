import { Router } from 'express';
import * as z from 'zod';
import { addTo, followAll, newId, type Dispute } from './books';
import { captureUrl, takeBack } from './captures';
import { money } from './money';
import { found, invalid, unprocessable } from './refusals';
import { DAY_MS, instant, type StandIn } from './stand-in';
import type { WebhookEvent } from './webhooks';

const DAYS_TO_REPLY = 10;
const DAYS_LISTED = 180;

const listQuery = z.object({
  disputed_transaction_id: z.string().optional(),
  update_time_after: instant.optional(),
  page_size: z.coerce.number().int().min(1).max(50).default(10),
  next_page_token: z.coerce.number().int().min(0).default(0),
});

/** As in PayPal's list, a summary does not say which payment it is about. */
function summaryView({ apiUrl }: StandIn, dispute: Dispute): object {
  const replyDueAt = new Date(Date.parse(dispute.createdAt) + DAYS_TO_REPLY * DAY_MS);
  return {
    dispute_id: dispute.id,
    create_time: dispute.createdAt,
    update_time: dispute.updatedAt,
    status: dispute.winner ? 'RESOLVED' : 'WAITING_FOR_SELLER_RESPONSE',
    reason: 'UNAUTHORISED',
    dispute_life_cycle_stage: 'CHARGEBACK',
    dispute_amount: money(dispute.cents),
    seller_response_due_date: dispute.winner ? undefined : replyDueAt.toISOString(),
    links: [{ rel: 'self', method: 'GET', href: `${apiUrl}/v1/customer/disputes/${dispute.id}` }],
  };
}

function disputeView(standIn: StandIn, dispute: Dispute): object {
  const outcomes = {
    buyer: { outcome_code: 'RESOLVED_BUYER_FAVOUR', amount_refunded: money(dispute.cents) },
    seller: { outcome_code: 'RESOLVED_SELLER_FAVOUR' },
  };
  return {
    ...summaryView(standIn, dispute),
    disputed_transactions: [{ seller_transaction_id: dispute.captureId }],
    dispute_outcome: dispute.winner && outcomes[dispute.winner],
  };
}

function saveDispute(standIn: StandIn, dispute: Dispute): WebhookEvent {
  standIn.books.disputes.set(dispute.id, dispute);
  return {
    event_type: `CUSTOMER.DISPUTE.${dispute.winner ? 'RESOLVED' : 'CREATED'}`,
    resource_type: 'dispute',
    resource: disputeView(standIn, dispute),
  };
}

/** The buyer's bank contests a payment. No money moves yet, but it can no longer be refunded. */
export function openChargeback(standIn: StandIn, captureId: string): WebhookEvent {
  const { cents } = found(standIn.books.captures.get(captureId));
  const id = `PP-D-${newId()}`;
  const createdAt = standIn.now().toISOString();
  addTo(standIn.books.disputesOfCapture, captureId, id);
  return saveDispute(standIn, { id, captureId, cents, createdAt, updatedAt: createdAt });
}

/** A buyer who wins gets what is left of the payment. With nothing left, there is nothing to win. */
export function decideChargeback(standIn: StandIn, id: string, winner: 'buyer' | 'seller'): WebhookEvent[] {
  const { books, apiUrl, now } = standIn;
  const dispute = { ...found(books.disputes.get(id)), updatedAt: now().toISOString() };
  if (dispute.winner) throw unprocessable('ACTION_NOT_ALLOWED_IN_CURRENT_DISPUTE_STATE');
  const capture = found(books.captures.get(dispute.captureId));
  const cents = capture.cents - capture.refundedCents;
  if (winner === 'seller' || cents === 0) return [saveDispute(standIn, { ...dispute, winner: 'seller' })];

  takeBack(books, capture.id, cents);
  const reversalId = newId();
  const links = [{ rel: 'up', method: 'GET', href: captureUrl(apiUrl, capture.id) }];
  return [
    saveDispute(standIn, { ...dispute, winner, cents, reversalId }),
    {
      event_type: 'PAYMENT.CAPTURE.REVERSED',
      resource_type: 'refund',
      resource: { id: reversalId, status: 'COMPLETED', amount: money(cents), links },
    },
  ];
}

export function disputeRoutes(standIn: StandIn): Router {
  const { books, apiUrl, now } = standIn;

  return Router()
    .get('/v1/customer/disputes', (request, response) => {
      const query = listQuery.parse(request.query);
      const earliest = now().getTime() - DAYS_LISTED * DAY_MS;
      const after = query.update_time_after ?? earliest;
      if (after < earliest) throw invalid('INVALID_START_TIME_RANGE');
      const captureId = query.disputed_transaction_id;
      const cases = captureId
        ? followAll(books.disputesOfCapture, captureId, books.disputes)
        : books.disputes.all();
      const matching = cases.filter(({ updatedAt }) => Date.parse(updatedAt) >= after).reverse();

      const end = query.next_page_token + query.page_size;
      const next = new URL(request.originalUrl, apiUrl);
      next.searchParams.set('next_page_token', String(end));
      response.json({
        items: matching.slice(query.next_page_token, end).map((dispute) => summaryView(standIn, dispute)),
        links: [
          { rel: 'self', method: 'GET', href: apiUrl + request.originalUrl },
          ...(end < matching.length ? [{ rel: 'next', method: 'GET', href: next.href }] : []),
        ],
      });
    })
    .get('/v1/customer/disputes/:id', (request, response) => {
      response.json(disputeView(standIn, found(books.disputes.get(request.params.id))));
    });
}
