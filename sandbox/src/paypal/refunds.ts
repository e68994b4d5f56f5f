import { Router } from 'express';
import * as z from 'zod';
import type { Faults } from '../faults';
import { addTo, follow, followAll, newId, type Books, type Capture, type Refund } from './books';
import { captureUrl, takeBack } from './captures';
import { centsOf, money, moneySchema } from './money';
import { found, sendCreated, unprocessable } from './refusals';
import type { StandIn } from './stand-in';
import type { WebhookEvent } from './webhooks';

const refundRequest = z
  .object({ amount: moneySchema.optional(), invoice_id: z.string().min(1).max(127).optional() })
  .default({});

interface Asked {
  captureId: string;
  /** Without it, all that is left. */
  cents?: number;
  invoiceId?: string;
}

export const refundsOf = (books: Books, captureId: string): Refund[] =>
  followAll(books.refundsOfCapture, captureId, books.refunds);

export function refundView({ apiUrl }: StandIn, refund: Refund): object {
  const { id, status } = refund;
  return {
    id,
    status,
    status_details: status === 'PENDING' ? { reason: 'ECHECK' } : undefined,
    amount: money(refund.cents),
    invoice_id: refund.invoiceId,
    create_time: refund.createdAt,
    links: [
      { rel: 'self', method: 'GET', href: `${apiUrl}/v2/payments/refunds/${id}` },
      { rel: 'up', method: 'GET', href: captureUrl(apiUrl, refund.captureId) },
    ],
  };
}

function saveRefund(standIn: StandIn, refund: Refund): WebhookEvent {
  standIn.books.refunds.set(refund.id, refund);
  return {
    event_type:
      refund.status === 'COMPLETED' ? 'PAYMENT.CAPTURE.REFUNDED' : `PAYMENT.REFUND.${refund.status}`,
    resource_type: 'refund',
    resource: refundView(standIn, refund),
  };
}

function assertRefundable(books: Books, capture: Capture, cents: number): void {
  const leftCents = capture.cents - capture.refundedCents;
  const cases = followAll(books.disputesOfCapture, capture.id, books.disputes);
  if (capture.status === 'PENDING') throw unprocessable('PENDING_CAPTURE');
  if (cases.some(({ winner }) => winner === 'buyer'))
    throw unprocessable('REFUND_NOT_PERMITTED_DUE_TO_CHARGEBACK');
  if (leftCents === 0) throw unprocessable('CAPTURE_FULLY_REFUNDED');
  if (cents > leftCents) throw unprocessable('REFUND_AMOUNT_EXCEEDED');
  if (cases.some(({ winner }) => !winner)) throw unprocessable('TRANSACTION_DISPUTED');
  if (capture.status === 'DECLINED') throw unprocessable('REFUND_NOT_ALLOWED');
}

export function giveBack(
  standIn: StandIn,
  asked: Asked,
  fault?: Faults['refund'],
): { id: string; event: WebhookEvent } {
  const { books, now } = standIn;
  const { captureId, invoiceId } = asked;
  const capture = found(books.captures.get(captureId));
  const cents = asked.cents ?? capture.cents - capture.refundedCents;
  assertRefundable(books, capture, cents);
  const namesake = follow(books.refundOfInvoice, invoiceId, books.refunds);
  if (namesake && namesake.status !== 'FAILED') throw unprocessable('DUPLICATE_INVOICE_ID');
  if (fault === 'refused') throw unprocessable('REFUND_NOT_ALLOWED');
  if (fault === 'fail') throw unprocessable('REFUND_FAILED_INSUFFICIENT_FUNDS');

  const id = newId();
  const status = fault === 'pending' ? 'PENDING' : 'COMPLETED';
  const event = saveRefund(standIn, {
    id,
    captureId,
    status,
    cents,
    invoiceId,
    createdAt: now().toISOString(),
  });
  addTo(books.refundsOfCapture, captureId, id);
  if (invoiceId) books.refundOfInvoice.set(invoiceId, id);
  takeBack(books, captureId, cents);
  return { id, event };
}

/** The card's bank turns down a capture's refunds after all, and their money is the platform's again. */
export function failRefunds(standIn: StandIn, captureId: string): WebhookEvent[] {
  return refundsOf(standIn.books, captureId)
    .filter(({ status }) => status !== 'FAILED')
    .map((refund) => {
      takeBack(standIn.books, captureId, -refund.cents);
      return saveRefund(standIn, { ...refund, status: 'FAILED' });
    });
}

/** Completes pending refunds, once the fault that held them is gone. */
export function settleRefunds(standIn: StandIn): WebhookEvent[] {
  if (standIn.conditions.faults.refund === 'pending') return [];
  return standIn.books.refunds
    .all()
    .filter(({ status }) => status === 'PENDING')
    .map((refund) => saveRefund(standIn, { ...refund, status: 'COMPLETED' }));
}

export function refundRoutes(standIn: StandIn): Router {
  const { books, conditions, webhooks } = standIn;

  return Router()
    .post('/v2/payments/captures/:id/refund', (request, response) => {
      const requestId = request.get('PayPal-Request-Id');
      const earlier = follow(books.refundOfRequest, requestId, books.refunds);
      if (earlier) {
        response.json(refundView(standIn, earlier));
        return;
      }
      const { amount, invoice_id: invoiceId } = refundRequest.parse(request.body);
      const asked = { captureId: request.params.id, cents: amount && centsOf(amount.value), invoiceId };
      const { id, event } = giveBack(standIn, asked, conditions.faults.refund);
      if (requestId) books.refundOfRequest.set(requestId, id);
      webhooks.announce(event);
      sendCreated(response, event.resource, conditions.faults.refund);
    })
    .get('/v2/payments/refunds/:id', (request, response) => {
      response.json(refundView(standIn, found(books.refunds.get(request.params.id))));
    });
}
