import { priceOrder } from '@campus-market/core/money';
import { useFees } from '@/queries/fees';
import { payoutWords } from './wording';

/** Tells a seller what an amount would leave them. */
export function usePayoutWords(): (itemCents: number) => string | undefined {
  const fees = useFees();
  return (itemCents) => fees && payoutWords(priceOrder({ ...fees, itemCents }).payoutCents);
}
