import * as z from 'zod';
import { amountInCents, amountText, CURRENCY } from './amounts';
import { accepted, unknown, type Outcome } from './outcome';
import { judge, type Send } from './transport';

export interface Capture {
  id: string;
  status: 'COMPLETED' | 'PENDING' | 'DECLINED' | 'FAILED' | 'REFUNDED' | 'PARTIALLY_REFUNDED';
  cents: number;
  currency: string;
  customId: string | null;
  /** What taking the payment cost the platform; null while pending. */
  feeCents: number | null;
}

export interface PayPalRefund {
  id: string;
  status: 'COMPLETED' | 'PENDING' | 'FAILED' | 'CANCELLED';
  /** Null when PayPal's reply leaves it out. */
  cents: number | null;
  invoiceId: string | null;
}

/** PayPal refuses a second refund with the same `invoiceId`, which is all that stops a repeat from paying twice. */
export interface RefundPart {
  cents: number;
  invoiceId: string;
}

export interface PayPalOrder {
  id: string;
  status: 'CREATED' | 'PAYER_ACTION_REQUIRED' | 'SAVED' | 'APPROVED' | 'COMPLETED' | 'VOIDED';
  /** The order can say COMPLETED while its capture was declined, so the capture decides. */
  capture: Capture | null;
  /** The only list of a capture's refunds that PayPal gives, whoever made them. */
  refunds: PayPalRefund[];
}

export interface NewOrder {
  requestId: string;
  checkoutId: string;
  cents: number;
  /** Shown to the buyer on the card page. */
  description?: string;
  returnUrl: string;
  cancelUrl: string;
}

export interface Payments {
  createOrder(order: NewOrder): Promise<Outcome<{ id: string; approveUrl: string }>>;
  getOrder(orderId: string): Promise<Outcome<PayPalOrder>>;
  /** An order that was captured before gives that capture. */
  captureOrder(orderId: string, requestId: string): Promise<Outcome<Capture>>;
  getCapture(captureId: string): Promise<Outcome<Capture>>;
  /** Without `part`, refunds all that is left of the capture. */
  refundCapture(captureId: string, requestId: string, part?: RefundPart): Promise<Outcome<PayPalRefund>>;
  getRefund(refundId: string): Promise<Outcome<PayPalRefund>>;
}

const DESCRIPTION_LENGTH = 127;

const captureReply = z
  .object({
    id: z.string(),
    status: z.enum(['COMPLETED', 'PENDING', 'DECLINED', 'FAILED', 'REFUNDED', 'PARTIALLY_REFUNDED']),
    amount: z.object({ currency_code: z.string(), value: amountInCents }),
    custom_id: z.string().optional(),
    seller_receivable_breakdown: z
      .object({ paypal_fee: z.object({ value: amountInCents }).optional() })
      .optional(),
  })
  .transform((capture): Capture => ({
    id: capture.id,
    status: capture.status,
    cents: capture.amount.value,
    currency: capture.amount.currency_code,
    customId: capture.custom_id ?? null,
    feeCents: capture.seller_receivable_breakdown?.paypal_fee?.value ?? null,
  }));

const refundReply = z
  .object({
    id: z.string(),
    status: z.enum(['COMPLETED', 'PENDING', 'FAILED', 'CANCELLED']),
    amount: z.object({ value: amountInCents }).optional(),
    invoice_id: z.string().optional(),
  })
  .transform(({ id, status, amount, invoice_id: invoiceId }): PayPalRefund => ({
    id,
    status,
    cents: amount ? Math.abs(amount.value) : null,
    invoiceId: invoiceId ?? null,
  }));

const purchaseUnit = z.object({
  custom_id: z.string().optional(),
  payments: z
    .object({ captures: z.array(captureReply).optional(), refunds: z.array(refundReply).optional() })
    .optional(),
});

const orderReply = z
  .object({
    id: z.string(),
    status: z.enum(['CREATED', 'PAYER_ACTION_REQUIRED', 'SAVED', 'APPROVED', 'COMPLETED', 'VOIDED']),
    purchase_units: z.array(purchaseUnit).optional(),
  })
  .transform(({ id, status, purchase_units: units }): PayPalOrder => {
    const capture = units?.[0]?.payments?.captures?.[0];
    const customId = capture?.customId ?? units?.[0]?.custom_id ?? null;
    const refunds = units?.[0]?.payments?.refunds ?? [];
    return { id, status, capture: capture ? { ...capture, customId } : null, refunds };
  });

const createdReply = z.object({
  id: z.string(),
  links: z.array(z.object({ rel: z.string(), href: z.string() })),
});

function orderRequest(order: NewOrder): object {
  return {
    intent: 'CAPTURE',
    purchase_units: [
      {
        custom_id: order.checkoutId,
        invoice_id: order.checkoutId,
        description: order.description && [...order.description].slice(0, DESCRIPTION_LENGTH).join(''),
        amount: { currency_code: CURRENCY, value: amountText(order.cents) },
      },
    ],
    payment_source: {
      paypal: {
        experience_context: {
          landing_page: 'GUEST_CHECKOUT',
          user_action: 'PAY_NOW',
          shipping_preference: 'NO_SHIPPING',
          payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
          return_url: order.returnUrl,
          cancel_url: order.cancelUrl,
        },
      },
    },
  };
}

export function createPayments(send: Send): Payments {
  const orderPath = (id: string): string => `/v2/checkout/orders/${encodeURIComponent(id)}`;
  const capturePath = (id: string): string => `/v2/payments/captures/${encodeURIComponent(id)}`;

  async function getOrder(orderId: string): Promise<Outcome<PayPalOrder>> {
    return judge(await send({ method: 'GET', path: orderPath(orderId) }), orderReply);
  }

  return {
    getOrder,

    async createOrder(order) {
      const json = JSON.stringify(orderRequest(order));
      const reply = await send({
        method: 'POST',
        path: '/v2/checkout/orders',
        json,
        requestId: order.requestId,
      });
      const created = judge(reply, createdReply);
      if (created.kind !== 'ok') return created;
      const link = created.value.links.find(({ rel }) => rel === 'payer-action' || rel === 'approve');
      return link
        ? accepted({ id: created.value.id, approveUrl: link.href })
        : unknown('PayPal named no card page');
    },

    async captureOrder(orderId, requestId) {
      const reply = await send({
        method: 'POST',
        path: `${orderPath(orderId)}/capture`,
        json: '{}',
        requestId,
      });
      const captured = judge(reply, orderReply);
      if (captured.kind === 'ok' && captured.value.capture) return accepted(captured.value.capture);
      if (captured.kind === 'unknown') return captured;
      if (captured.kind === 'refused' && captured.issue !== 'ORDER_ALREADY_CAPTURED') return captured;

      // From here money has moved, so a failed read must not look like a refusal.
      const order = await getOrder(orderId);
      return order.kind === 'ok' && order.value.capture
        ? accepted(order.value.capture)
        : unknown('PayPal captured the order, but its capture could not be read');
    },

    async getCapture(captureId) {
      return judge(await send({ method: 'GET', path: capturePath(captureId) }), captureReply);
    },

    async refundCapture(captureId, requestId, part) {
      const path = `${capturePath(captureId)}/refund`;
      const amount = part && { currency_code: CURRENCY, value: amountText(part.cents) };
      const json = JSON.stringify({ amount, invoice_id: part?.invoiceId });
      return judge(await send({ method: 'POST', path, json, requestId }), refundReply);
    },

    async getRefund(refundId) {
      const path = `/v2/payments/refunds/${encodeURIComponent(refundId)}`;
      return judge(await send({ method: 'GET', path }), refundReply);
    },
  };
}
