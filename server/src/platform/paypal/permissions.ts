import { daysAfter } from '../dates';
import type { PayPal } from './client';
import { type Outcome, whyNot } from './outcome';

const NO_SUCH_ID = '0'.repeat(17);

export interface Permission {
  /** As PayPal's dashboard calls the feature. */
  name: string;
  /** Null when the app may use it. */
  problem: string | null;
}

/** Tries each API that the server needs, with reads that move no money. */
export function tryPermissions(paypal: PayPal, now: Date): Promise<Permission[]> {
  const yesterday = daysAfter(now, -1);
  const aMinute = { from: yesterday, to: new Date(yesterday.getTime() + 60_000) };
  const tries: Record<string, Promise<Outcome<unknown>>> = {
    'Accept payments': paypal.getOrder(NO_SUCH_ID),
    Payouts: paypal.getPayout(NO_SUCH_ID),
    'Customer disputes': paypal.listDisputes({ updatedAfter: yesterday }),
    'Transaction search': paypal.readTransactions(aMinute, () => undefined),
  };
  return Promise.all(
    Object.entries(tries).map(async ([name, call]) => {
      const outcome = await call;
      const allowed = outcome.kind === 'ok' || (outcome.kind === 'refused' && outcome.status === 404);
      return { name, problem: allowed ? null : whyNot(outcome) };
    }),
  );
}
