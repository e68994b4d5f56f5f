import { Router } from 'express';
import { newId, type Books, type Capture, type Order } from './books';
import { money } from './money';
import { found } from './refusals';
import type { StandIn } from './stand-in';
import type { WebhookEvent } from './webhooks';

/** PayPal Checkout's published rate: 3.49% and 49 cents. */
const cardFeeCents = (cents: number): number => Math.round(cents * 0.0349) + 49;

export const captureUrl = (apiUrl: string, id: string): string => `${apiUrl}/v2/payments/captures/${id}`;

export function captureView({ apiUrl }: StandIn, capture: Capture): object {
  const { id, status, cents } = capture;
  const feeCents = cardFeeCents(cents);
  const breakdown = {
    gross_amount: money(cents),
    paypal_fee: money(feeCents),
    net_amount: money(cents - feeCents),
  };
  return {
    id,
    status,
    status_details: status === 'PENDING' ? { reason: 'PENDING_REVIEW' } : undefined,
    amount: money(cents),
    custom_id: capture.customId,
    final_capture: true,
    seller_receivable_breakdown: status === 'PENDING' || status === 'DECLINED' ? undefined : breakdown,
    supplementary_data: { related_ids: { order_id: capture.orderId } },
    links: [{ rel: 'self', method: 'GET', href: captureUrl(apiUrl, id) }],
  };
}

function saveCapture(standIn: StandIn, capture: Capture): WebhookEvent {
  standIn.books.captures.set(capture.id, capture);
  const resource = captureView(standIn, capture);
  return { event_type: `PAYMENT.CAPTURE.${capture.status}`, resource_type: 'capture', resource };
}

/** Charges the card of an approved order, and gives the order as it then stands. */
export function takePayment(standIn: StandIn, order: Order, requestId: string | undefined): Order {
  const { books, conditions, webhooks } = standIn;
  const fault = conditions.faults.capture;
  const capture: Capture = {
    id: newId(),
    orderId: order.id,
    requestId,
    status: fault === 'declined' ? 'DECLINED' : fault === 'pending' ? 'PENDING' : 'COMPLETED',
    cents: order.cents,
    customId: order.customId,
    refundedCents: 0,
    createdAt: standIn.now().toISOString(),
  };
  const captured: Order = { ...order, status: 'COMPLETED', captureId: capture.id };
  webhooks.announce(saveCapture(standIn, capture));
  books.orders.set(order.id, captured);
  if (order.invoiceId && capture.status !== 'DECLINED')
    books.captureOfInvoice.set(order.invoiceId, capture.id);
  return captured;
}

/** Ends the review of pending captures, once the fault that held them is gone. */
export function settleCaptures(standIn: StandIn): WebhookEvent[] {
  const fault = standIn.conditions.faults.capture;
  if (fault === 'pending') return [];
  return standIn.books.captures
    .all()
    .filter(({ status }) => status === 'PENDING')
    .map((capture) =>
      saveCapture(standIn, { ...capture, status: fault === 'declined' ? 'DECLINED' : 'COMPLETED' }),
    );
}

/** Counts cents as gone back to the card, or, when negative, as come back from it. */
export function takeBack(books: Books, captureId: string, cents: number): void {
  const capture = found(books.captures.get(captureId));
  const refundedCents = capture.refundedCents + cents;
  const partly = refundedCents === 0 ? 'COMPLETED' : 'PARTIALLY_REFUNDED';
  const status = refundedCents === capture.cents ? 'REFUNDED' : partly;
  books.captures.set(captureId, { ...capture, status, refundedCents });
}

export function captureRoutes(standIn: StandIn): Router {
  return Router().get('/v2/payments/captures/:id', (request, response) => {
    response.json(captureView(standIn, found(standIn.books.captures.get(request.params.id))));
  });
}
