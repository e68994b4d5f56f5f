import * as z from 'zod';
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
  now(): Date;
}

export const DAY_MS = 24 * 60 * 60_000;

export const instant = z.iso.datetime({ offset: true }).transform((text) => Date.parse(text));

/** Not secrets: the stand-in listens on loopback and moves no money. */
export const ACCOUNT = {
  clientId: 'sandbox-client',
  clientSecret: 'sandbox-secret',
  webhookId: 'SANDBOXWEBHOOK',
};
