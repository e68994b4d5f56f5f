import type { Books } from './books';

/** Money that really moved. */
export interface Ledger {
  captures: { id: string; cents: number }[];
  /** With the chargebacks that buyers won. */
  refunds: { captureId: string; cents: number }[];
  payouts: { receiver: string; cents: number }[];
}

export function ledgerOf({ captures, refunds, payouts, disputes }: Books): Ledger {
  const backToCards = [
    ...refunds.all().filter(({ status }) => status === 'COMPLETED'),
    ...disputes.all().filter(({ winner }) => winner === 'buyer'),
  ];
  return {
    captures: captures
      .all()
      .filter(({ status }) => status !== 'PENDING' && status !== 'DECLINED')
      .map(({ id, cents }) => ({ id, cents })),
    refunds: backToCards.map(({ captureId, cents }) => ({ captureId, cents })),
    payouts: payouts
      .all()
      .filter(({ status }) => status === 'SUCCESS')
      .map(({ receiver, cents }) => ({ receiver, cents })),
  };
}
