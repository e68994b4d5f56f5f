import { Router } from 'express';
import * as z from 'zod';
import { follow, newId, type Capture, type Refund } from './books';
import { captureUrl } from './captures';
import { centsOf, money, moneySchema } from './money';
import { found, sendCreated, unprocessable } from './refusals';
import type { StandIn } from './stand-in';
import type { WebhookEvent } from './webhooks';

const refundRequest = z.object({ amount: moneySchema.optional() }).default({});

function refundView({ apiUrl }: StandIn, { id, status, cents, captureId }: Refund): object {
  return {
    id,
    status,
    status_details: status === 'PENDING' ? { reason: 'ECHECK' } : undefined,
    amount: money(cents),
    links: [
      { rel: 'self', method: 'GET', href: `${apiUrl}/v2/payments/refunds/${id}` },
      { rel: 'up', method: 'GET', href: captureUrl(apiUrl, captureId) },
    ],
  };
}

function saveRefund(standIn: StandIn, refund: Refund): WebhookEvent {
  standIn.books.refunds.set(refund.id, refund);
  return {
    event_type: refund.status === 'PENDING' ? 'PAYMENT.REFUND.PENDING' : 'PAYMENT.CAPTURE.REFUNDED',
    resource_type: 'refund',
    resource: refundView(standIn, refund),
  };
}

function giveBack(standIn: StandIn, capture: Capture, askedCents: number | undefined): Refund {
  const fault = standIn.conditions.faults.refund;
  const leftCents = capture.cents - capture.refundedCents;
  const cents = askedCents ?? leftCents;
  if (capture.status === 'PENDING') throw unprocessable('PENDING_CAPTURE');
  if (leftCents === 0) throw unprocessable('CAPTURE_FULLY_REFUNDED');
  if (cents > leftCents) throw unprocessable('REFUND_AMOUNT_EXCEEDED');
  if (capture.disputed) throw unprocessable('TRANSACTION_DISPUTED');
  if (capture.status === 'DECLINED' || fault === 'refused') throw unprocessable('REFUND_NOT_ALLOWED');
  if (fault === 'fail') throw unprocessable('REFUND_FAILED_INSUFFICIENT_FUNDS');

  const status = fault === 'pending' ? 'PENDING' : 'COMPLETED';
  const refund: Refund = { id: newId(), captureId: capture.id, status, cents };
  standIn.webhooks.announce(saveRefund(standIn, refund));
  standIn.books.captures.set(capture.id, {
    ...capture,
    status: cents === leftCents ? 'REFUNDED' : 'PARTIALLY_REFUNDED',
    refundedCents: capture.refundedCents + cents,
  });
  return refund;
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
  const { books, conditions } = standIn;

  return Router()
    .post('/v2/payments/captures/:id/refund', (request, response) => {
      const requestId = request.get('PayPal-Request-Id');
      const earlier = follow(books.refundOfRequest, requestId, books.refunds);
      if (earlier) {
        response.json(refundView(standIn, earlier));
        return;
      }
      const { amount } = refundRequest.parse(request.body);
      const refund = giveBack(
        standIn,
        found(books.captures.get(request.params.id)),
        amount && centsOf(amount.value),
      );
      if (requestId) books.refundOfRequest.set(requestId, refund.id);
      sendCreated(response, refundView(standIn, refund), conditions.faults.refund);
    })
    .get('/v2/payments/refunds/:id', (request, response) => {
      response.json(refundView(standIn, found(books.refunds.get(request.params.id))));
    });
}
