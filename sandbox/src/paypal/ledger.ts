import type { Books } from './books';

/** Money that really moved. */
export interface Ledger {
  captures: { id: string; cents: number }[];
  refunds: { captureId: string; cents: number }[];
  payouts: { receiver: string; cents: number }[];
}

export function ledgerOf({ captures, refunds, payouts }: Books): Ledger {
  return {
    captures: captures
      .all()
      .filter(({ status }) => status !== 'PENDING' && status !== 'DECLINED')
      .map(({ id, cents }) => ({ id, cents })),
    refunds: refunds
      .all()
      .filter(({ status }) => status === 'COMPLETED')
      .map(({ captureId, cents }) => ({ captureId, cents })),
    payouts: payouts
      .all()
      .filter(({ status }) => status === 'SUCCESS')
      .map(({ receiver, cents }) => ({ receiver, cents })),
  };
}
