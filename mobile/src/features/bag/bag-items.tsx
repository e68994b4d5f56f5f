import type { BagItem } from '@campus-market/core/bag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PurchaseItem } from '@/features/checkout/purchase-item';
import { SellerItems } from '@/features/checkout/seller-items';
import { useOnline } from '@/platform/online';
import { useChangeBag } from '@/queries/bag';
import { Card } from '@/ui/card';
import { IconButton } from '@/ui/icon-button';
import { space } from '@/ui/theme';

function BagRow({ item }: { item: BagItem }): ReactElement {
  const change = useChangeBag();
  const online = useOnline();
  return (
    <PurchaseItem
      item={item}
      trailing={
        <IconButton
          icon="close"
          label={`Remove ${item.now.title}`}
          variant="plain"
          color="secondary"
          disabled={!online || change.isPending}
          onPress={() => change.mutate({ remove: item.listingId })}
          style={styles.remove}
        />
      }
    />
  );
}

const rowsOf = (items: BagItem[]): ReactElement[] =>
  items.map((item) => <BagRow key={item.listingId} item={item} />);

/** What can no longer be bought, then the rest by seller. */
export function BagItems({ items }: { items: BagItem[] }): ReactElement {
  const gone = items.filter((item) => item.gone);
  const available = items.filter((item) => !item.gone);
  const sellers = new Map(available.map((item) => [item.sellerUsername, item]));
  return (
    <>
      {gone.length > 0 && <Card style={styles.gone}>{rowsOf(gone)}</Card>}
      {[...sellers].map(([name, seller]) => (
        <SellerItems key={name} seller={seller}>
          {rowsOf(available.filter(({ sellerUsername }) => sellerUsername === name))}
        </SellerItems>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  gone: { gap: space.md, borderStyle: 'dashed', backgroundColor: 'transparent' },
  remove: { marginRight: -space.sm },
});
