import { CONDITION_LABELS } from '@campus-market/core/listing-labels';
import type { ListingCard } from '@campus-market/core/listings';
import { formatCents, priceOrder } from '@campus-market/core/money';
import { formatDueDate, rentalTerm } from '@campus-market/core/rentals';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EarnsPoints } from '@/parts/earns-points';
import { ModeBadge } from '@/parts/mode-badge';
import { Price } from '@/parts/price';
import { useMe } from '@/platform/me';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

function RentalNote(): ReactElement {
  const { campus } = useMe();
  const { dueDate, ended } = rentalTerm(campus, new Date());
  return ended ? (
    <Banner
      tone="warning"
      title={`${campus.termName} has ended`}
      message="Renting opens again with the next term."
    />
  ) : (
    <Banner icon="calendar-outline" message={`Due back ${formatDueDate(dueDate)}, when the term ends.`} />
  );
}

/** All of this comes with the card, so it shows before the listing itself has loaded. */
export function ListingSummary({
  listing,
  available,
}: {
  listing: ListingCard;
  available: boolean;
}): ReactElement {
  const { creditCents } = useMe();
  const { chargedCents } = priceOrder({ itemCents: listing.priceCents, creditCents });
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.line}>
          <ModeBadge mode={listing.mode} />
          <Badge label={CONDITION_LABELS[listing.condition]} />
          {listing.mine && <Badge label="Yours" tone="ink" icon="person" />}
          {listing.mine && listing.status === 'active' && !available && (
            <Badge label="Paused" tone="warning" />
          )}
        </View>
        <Text variant="title" level={2} style={styles.title}>
          {listing.title}
        </Text>
        <View style={styles.line}>
          <Price listing={listing} large />
          {available && !listing.mine && creditCents > 0 && (
            <Badge
              label={
                chargedCents > 0 ? `${formatCents(chargedCents)} with your credit` : 'Covered by your credit'
              }
              tone="success"
              icon="wallet-outline"
              style={styles.credit}
            />
          )}
        </View>
        {available && <EarnsPoints role={listing.mine ? 'seller' : 'buyer'} />}
      </View>
      {available && listing.mode === 'rent' && <RentalNote />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  credit: { alignSelf: 'center', marginLeft: 'auto' },
  title: { fontSize: 22, lineHeight: 28 },
});
