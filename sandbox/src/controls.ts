import express, { Router } from 'express';
import * as z from 'zod';
import { faultsSchema } from './faults';
import { settleCaptures } from './paypal/captures';
import { decideChargeback, openChargeback } from './paypal/disputes';
import { ledgerOf } from './paypal/ledger';
import { claimPayouts, settlePayouts } from './paypal/payouts';
import { failRefunds, giveBack, settleRefunds } from './paypal/refunds';
import type { StandIn } from './paypal/stand-in';
import type { WebhookEvent } from './paypal/webhooks';

const oneCapture = z.object({ captureId: z.string() });
const outsideRefund = oneCapture.extend({ cents: z.int().positive().optional() });
const decision = z.object({ winner: z.enum(['buyer', 'seller']) });

/** Settles whatever is pending and no longer held by a fault. */
export function settlePending(standIn: StandIn): WebhookEvent[] {
  return [...settleCaptures(standIn), ...settleRefunds(standIn), ...settlePayouts(standIn)];
}

/** What PayPal does not offer: its ledger, and ways to make things go wrong. Each waits for the webhooks it causes. */
export function controlRoutes(standIn: StandIn): Router {
  const { books, conditions, webhooks } = standIn;
  const json = express.json();

  return Router()
    .get('/ledger.json', (_request, response) => {
      response.json(ledgerOf(books));
    })
    .put('/faults', express.json({ type: () => true }), async (request, response) => {
      conditions.faults = faultsSchema.parse(request.body);
      await webhooks.deliver(settlePending(standIn));
      response.json(conditions.faults);
    })
    .post('/chargebacks', json, async (request, response) => {
      const event = openChargeback(standIn, oneCapture.parse(request.body).captureId);
      await webhooks.deliver([event]);
      response.status(201).json(event.resource);
    })
    .post('/chargebacks/:id/decision', json, async (request, response) => {
      const events = decideChargeback(standIn, request.params.id, decision.parse(request.body).winner);
      await webhooks.deliver(events);
      response.json(events[0]?.resource);
    })
    .post('/outside-refunds', json, async (request, response) => {
      const { event } = giveBack(standIn, outsideRefund.parse(request.body));
      await webhooks.deliver([event]);
      response.status(201).json(event.resource);
    })
    .post('/failed-refunds', json, async (request, response) => {
      const events = failRefunds(standIn, oneCapture.parse(request.body).captureId);
      await webhooks.deliver(events);
      response.json({ failed: events.length });
    })
    .post('/claims', json, async (request, response) => {
      const { receiver } = z.object({ receiver: z.string() }).parse(request.body);
      const events = claimPayouts(standIn, receiver);
      await webhooks.deliver(events);
      response.json({ claimed: events.length });
    });
}
