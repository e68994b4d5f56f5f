import type { Checkout } from '@campus-market/core/checkout';
import { titleOfAll } from '@campus-market/core/purchase';
import type { ReactElement } from 'react';
import { moneyAfter } from '@/features/checkout/setbacks';
import { ItemSummary } from '@/parts/item-summary';
import { shortPrice } from '@/parts/listing-wording';
import { showPurchases } from '@/parts/show-order';
import { SimilarListings } from '@/parts/similar-listings';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

export function PartlyBought({ checkout: { lines } }: { checkout: Checkout }): ReactElement {
  const won = lines.filter(({ orderId }) => orderId);
  const lost = lines.filter(({ orderId }) => !orderId);
  return (
    <Screen title="Your bag" back footer={<Button label="Arrange pick-up" onPress={showPurchases} />}>
      <Banner tone="success" title={`You got ${won.length} of ${lines.length}`} message={titleOfAll(won)} />
      {lost.map((line) => (
        <Card key={line.listingId}>
          <ItemSummary
            title={line.title}
            caption={shortPrice(line.itemCents)}
            photo={line.ending === 'removed' ? undefined : line.photo}
          >
            <Text variant="control" color="warning">
              {line.message}
            </Text>
          </ItemSummary>
          <Text variant="subtitle">{moneyAfter(line)}</Text>
        </Card>
      ))}
      {lost[0] && <SimilarListings listingId={lost[0].listingId} />}
    </Screen>
  );
}
