import { setTimeout as sleep } from 'node:timers/promises';
import { Router } from 'express';
import * as z from 'zod';
import { follow, newId, type Books, type Capture, type Order } from './books';
import { captureView, takePayment } from './captures';
import { centsOf, money, moneySchema } from './money';
import { refundsOf, refundView } from './refunds';
import { found, invalid, sendCreated, unprocessable } from './refusals';
import type { StandIn } from './stand-in';

const LIFETIME_MS = 3 * 60 * 60_000;

export const CARD_PAGE_PATH = '/checkoutnow';

const shortText = z.string().min(1).max(127).optional();

const orderRequest = z.object({
  intent: z.literal('CAPTURE'),
  purchase_units: z.tuple([
    z.object({ amount: moneySchema, custom_id: shortText, invoice_id: shortText, description: shortText }),
  ]),
  payment_source: z.object({
    paypal: z.object({ experience_context: z.object({ return_url: z.url(), cancel_url: z.url() }) }),
  }),
});

/** PayPal forgets an order that was not captured in time. */
export function liveOrder({ books, now }: StandIn, id: string): Order | undefined {
  const order = books.orders.get(id);
  return order && (order.captureId || now().getTime() - Date.parse(order.createdAt) < LIFETIME_MS)
    ? order
    : undefined;
}

function paymentsView(standIn: StandIn, capture: Capture): object {
  const refunds = refundsOf(standIn.books, capture.id).map((refund) => refundView(standIn, refund));
  return { captures: [captureView(standIn, capture)], refunds: refunds.length > 0 ? refunds : undefined };
}

export function orderView(standIn: StandIn, order: Order): object {
  const capture = order.captureId && standIn.books.captures.get(order.captureId);
  const cardPage = `${standIn.cardPageUrl}${CARD_PAGE_PATH}?token=${order.id}`;
  return {
    id: order.id,
    intent: 'CAPTURE',
    status: order.status,
    create_time: order.createdAt,
    purchase_units: [
      {
        reference_id: 'default',
        amount: money(order.cents),
        custom_id: order.customId,
        invoice_id: order.invoiceId,
        description: order.description,
        payments: capture ? paymentsView(standIn, capture) : undefined,
      },
    ],
    links: [
      { rel: 'self', method: 'GET', href: `${standIn.apiUrl}/v2/checkout/orders/${order.id}` },
      ...(order.status === 'PAYER_ACTION_REQUIRED'
        ? [{ rel: 'payer-action', method: 'GET', href: cardPage }]
        : []),
    ],
  };
}

function refuseUsedInvoice(books: Books, invoiceId: string | undefined): void {
  if (invoiceId && books.captureOfInvoice.get(invoiceId)) throw unprocessable('DUPLICATE_INVOICE_ID');
}

function createOrder({ books, now }: StandIn, body: unknown, requestId: string): Order {
  const { purchase_units: units, payment_source: source } = orderRequest.parse(body);
  const [unit] = units;
  refuseUsedInvoice(books, unit.invoice_id);
  const order: Order = {
    id: newId(),
    status: 'PAYER_ACTION_REQUIRED',
    cents: centsOf(unit.amount.value),
    customId: unit.custom_id,
    invoiceId: unit.invoice_id,
    description: unit.description,
    returnUrl: source.paypal.experience_context.return_url,
    cancelUrl: source.paypal.experience_context.cancel_url,
    badCard: false,
    createdAt: now().toISOString(),
  };
  books.orders.set(order.id, order);
  books.orderOfRequest.set(requestId, order.id);
  return order;
}

export function orderRoutes(standIn: StandIn): Router {
  const { books, conditions } = standIn;

  return Router()
    .post('/v2/checkout/orders', (request, response) => {
      const requestId = request.get('PayPal-Request-Id');
      if (!requestId) throw invalid('PAYPAL_REQUEST_ID_REQUIRED');
      const order =
        follow(books.orderOfRequest, requestId, books.orders) ??
        createOrder(standIn, request.body, requestId);
      response.json(orderView(standIn, order));
    })
    .get('/v2/checkout/orders/:id', (request, response) => {
      response.json(orderView(standIn, found(liveOrder(standIn, request.params.id))));
    })
    .post('/v2/checkout/orders/:id/capture', async (request, response) => {
      const { captureDelayMs } = conditions.faults;
      if (captureDelayMs) await sleep(captureDelayMs, undefined, { ref: false });

      const requestId = request.get('PayPal-Request-Id');
      const order = found(liveOrder(standIn, request.params.id));
      if (order.captureId) {
        const isReplay = requestId && books.captures.get(order.captureId)?.requestId === requestId;
        if (!isReplay) throw unprocessable('ORDER_ALREADY_CAPTURED');
        response.json(orderView(standIn, order));
        return;
      }
      if (order.status !== 'APPROVED') throw unprocessable('ORDER_NOT_APPROVED');
      if (order.badCard) throw unprocessable('INSTRUMENT_DECLINED');
      refuseUsedInvoice(books, order.invoiceId);
      sendCreated(
        response,
        orderView(standIn, takePayment(standIn, order, requestId)),
        conditions.faults.capture,
      );
    });
}
