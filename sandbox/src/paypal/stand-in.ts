import type { Conditions } from '../faults';
import type { Books } from './books';
import type { Webhooks } from './webhooks';

/** What every route of the PayPal stand-in works with. */
export interface StandIn {
  books: Books;
  conditions: Conditions;
  webhooks: Webhooks;
  apiUrl: string;
  cardPageUrl: string;
}

/** Not secrets: the stand-in listens on loopback and moves no money. */
export const ACCOUNT = {
  clientId: 'sandbox-client',
  clientSecret: 'sandbox-secret',
  webhookId: 'SANDBOXWEBHOOK',
};
