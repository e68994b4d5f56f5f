import { createDisputes, type Disputes } from './disputes';
import { createPayments, type Payments } from './payments';
import { createPayouts, type Payouts } from './payouts';
import { createReporting, type Reporting } from './reporting';
import { createTransport, type Credentials } from './transport';
import { createWebhooks, type Webhooks } from './webhooks';

/** PayPal's REST API. No call throws: each answers ok, refused or unknown. */
export type PayPal = Payments & Payouts & Disputes & Reporting & Webhooks;

export function createPayPal(settings: Credentials & { webhookId: string }): PayPal {
  const send = createTransport(settings);
  return {
    ...createPayments(send),
    ...createPayouts(send),
    ...createDisputes(send),
    ...createReporting(send),
    ...createWebhooks(send, settings.webhookId),
  };
}
