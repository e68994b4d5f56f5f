import { formatCents } from '@campus-market/core/money';
import express, { Router } from 'express';
import * as z from 'zod';
import { definePage } from '../page';
import type { Order } from './books';
import { CARD_PAGE_PATH, liveOrder, orderView } from './orders';
import { found } from './refusals';
import type { StandIn } from './stand-in';

const PAYER_ID = 'SANDBOXPAYER2';

const choice = z.object({ outcome: z.enum(['approve', 'decline', 'cancel']) });

const cardPage = definePage<{ order?: Order; amount?: string; backUrl?: string }>({
  title: 'Sandbox card page',
  notice: '<strong>A stand-in for PayPal.</strong> No real money moves.',
  style: `
main { display: grid; gap: 20px; max-width: 420px }
.amount { font-size: 40px; line-height: 1.15 }
.item { font-size: 16px; font-weight: 600; overflow-wrap: anywhere }
.card { display: grid; align-content: space-between; aspect-ratio: 1.7; padding: 20px; border-radius: 16px;
  background: #0f3d4c; color: #fff }
.card p { display: flex; align-items: center; justify-content: space-between; font-size: 13px; font-weight: 700;
  letter-spacing: 1px }
.card .number { font-size: 22px; letter-spacing: 2px; font-weight: 600 }
.chip { width: 42px; height: 31px; border-radius: 6px; background: #32bcad }
form { display: grid; grid-template-columns: 1fr 1fr; gap: 12px }
form button { min-height: 50px }
.pay { grid-column: 1 / -1; min-height: 56px; background: #000; color: #fff; font-size: 16px }`,
  body: `<main>
<% if (!it.order) { %>
<h1>This payment has expired</h1>
<p class="quiet">Nothing was charged. Go back to the app and start again.</p>
<% } else if (it.order.captureId) { %>
<h1>This payment is finished</h1>
<p><a href="<%= it.backUrl %>">Back to Campus Market</a></p>
<% } else { %>
<div>
<p class="quiet">Campus Market</p>
<h1 class="amount"><%= it.amount %></h1>
<p class="item"><%= it.order.description ?? '' %></p>
</div>
<div class="card" role="img" aria-label="Test card ending in 1111">
<p><span class="chip"></span>TEST CARD</p>
<p class="number">•••• •••• •••• 1111</p>
<p><span>DEMO STUDENT</span><span>NEVER EXPIRES</span></p>
</div>
<form method="post">
<button class="pay" name="outcome" value="approve">Pay</button>
<button name="outcome" value="decline">Decline</button>
<button name="outcome" value="cancel">Cancel</button>
</form>
<p class="quiet">On a live campus, PayPal takes the card here. Decline acts as a bank that turns the card down;
Cancel leaves without paying.</p>
<% } %>
</main>`,
});

function withQuery(address: string, query: Record<string, string>): string {
  const url = new URL(address);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);
  return url.href;
}

const returnUrlOf = (order: Order): string =>
  withQuery(order.returnUrl, { token: order.id, PayerID: PAYER_ID });

/** A bad card is approved like a good one: as with PayPal, the bank only says no at capture. */
function approve(standIn: StandIn, order: Order, badCard: boolean): void {
  const approved: Order = { ...order, status: 'APPROVED', badCard };
  standIn.books.orders.set(order.id, approved);
  standIn.webhooks.announce({
    event_type: 'CHECKOUT.ORDER.APPROVED',
    resource_type: 'checkout-order',
    resource: orderView(standIn, approved),
  });
}

export function cardPageRoutes(standIn: StandIn): Router {
  return Router()
    .get(CARD_PAGE_PATH, (request, response) => {
      const order = liveOrder(standIn, String(request.query.token));
      response.set('Cache-Control', 'no-store');
      if (order)
        response.send(cardPage({ order, amount: formatCents(order.cents), backUrl: returnUrlOf(order) }));
      else response.status(404).send(cardPage({}));
    })
    .post(CARD_PAGE_PATH, express.urlencoded(), (request, response) => {
      const order = found(liveOrder(standIn, String(request.query.token)));
      const { outcome } = choice.parse(request.body);
      if (outcome === 'cancel')
        return response.redirect(303, withQuery(order.cancelUrl, { token: order.id }));
      if (!order.captureId) approve(standIn, order, outcome === 'decline');
      response.redirect(303, returnUrlOf(order));
    });
}
