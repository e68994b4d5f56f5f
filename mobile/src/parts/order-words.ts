import type { Order } from '@campus-market/core/orders';

export function otherSide({ role, type }: Order): string {
  if (type === 'rent') return role === 'buyer' ? 'lender' : 'renter';
  return role === 'buyer' ? 'seller' : 'buyer';
}

export const PRICE_LABELS = { sale: 'Item price', rent: 'Rent for the term' } as const;
