import type { BagItem } from '@campus-market/core/bag';
import type { Listing } from '@campus-market/core/listings';
import { priceToPay } from '@campus-market/core/purchase';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useAgreedCents } from '@/queries/offers';
import { PurchaseForm } from './purchase-form';
import { PurchaseItem } from './purchase-item';
import { SellerItems } from './seller-items';

type CheckoutFormProps = { listing: Listing } & Pick<
  ComponentProps<typeof PurchaseForm>,
  'updatedAt' | 'previous' | 'start'
>;

/** Buy now: a bag of one, which is never stored. */
export function CheckoutForm({ listing, ...payment }: CheckoutFormProps): ReactElement {
  const { id: listingId, sellerUsername, pickup, detail, priceCents } = listing;
  const now = { ...listing, type: listing.mode, cents: priceToPay(priceCents, useAgreedCents(listingId)) };
  const [seen] = useState(now);
  const item: BagItem = {
    listingId,
    sellerUsername,
    pickup,
    detail,
    gone: null,
    listedCents: priceCents,
    seen,
    now,
  };
  return (
    <PurchaseForm title="Checkout" items={[item]} naming={{ listingId }} {...payment}>
      <SellerItems seller={item}>
        <PurchaseItem item={item} />
      </SellerItems>
    </PurchaseForm>
  );
}
