import type { Chargeback } from '../../platform/generated/client';

/** Any other outcome, known or not, counts as money gone. */
const MONEY_KEPT = ['RESOLVED_SELLER_FAVOUR', 'CANCELED_BY_BUYER', 'DENIED', 'NONE'];

export type Verdict = 'open' | 'won' | 'lost';

export function verdictOf({ status, outcome }: Pick<Chargeback, 'status' | 'outcome'>): Verdict {
  if (status !== 'RESOLVED') return 'open';
  return MONEY_KEPT.includes(outcome ?? '') ? 'won' : 'lost';
}
