import { formatCents, priceOrder } from '@campus-market/core/money';
import { useFees } from '@/queries/fees';

/** Tells a seller what an amount would leave them. */
export function usePayoutWords(): (itemCents: number) => string | undefined {
  const fees = useFees();
  return (itemCents) =>
    fees && `You’d get ${formatCents(priceOrder({ ...fees, itemCents }).payoutCents)} after fees.`;
}
