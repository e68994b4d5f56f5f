import type { BagItem } from '@campus-market/core/bag';
import { CHECKOUT_ENDINGS } from '@campus-market/core/checkout-endings';
import { CONDITION_LABELS } from '@campus-market/core/listing-labels';
import { changesBetween, onlyCheaper } from '@campus-market/core/terms-changes';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ItemSummary } from '@/parts/item-summary';
import { shortPrice } from '@/parts/listing-wording';
import { Price } from '@/parts/price';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

/** One thing to pay for, with whatever has changed since the buyer first saw it. */
export function PurchaseItem({ item, trailing }: { item: BagItem; trailing?: ReactNode }): ReactElement {
  const { listingId, seen, now, gone, listedCents } = item;
  const cheaper = onlyCheaper(seen, now);
  const changes = cheaper ? [] : changesBetween(seen, now);
  const saving = now.cents < listedCents ? 'Agreed price' : cheaper && `Was ${shortPrice(seen.cents)}`;
  return (
    <View style={styles.item}>
      <View style={styles.row}>
        <Touchable role="link" onPress={() => router.push(`/listing/${listingId}`)} style={styles.fill}>
          <ItemSummary
            title={now.title}
            caption={[CONDITION_LABELS[now.condition], item.detail].filter(Boolean).join(' · ')}
            photo={gone === 'removed' ? undefined : now.photos[0]}
          >
            {gone ? (
              <Text variant="control" color="warning">
                {CHECKOUT_ENDINGS[gone].title}
              </Text>
            ) : (
              <View style={styles.price}>
                <Price listing={{ priceCents: now.cents, mode: now.type }} />
                {saving && <Badge tone="success" label={saving} style={styles.saving} />}
              </View>
            )}
          </ItemSummary>
        </Touchable>
        {trailing}
      </View>
      {changes.length > 0 && <Banner tone="warning" title="This has changed" message={changes.join('\n')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  saving: { alignSelf: 'center' },
});
