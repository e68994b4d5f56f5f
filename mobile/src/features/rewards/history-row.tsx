import { formatCents } from '@campus-market/core/money';
import { formatPoints } from '@campus-market/core/points';
import type { WalletEntry } from '@campus-market/core/wallet';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/card';
import type { IconName } from '@/ui/icon';
import { IconDisc } from '@/ui/icon-disc';
import { Text } from '@/ui/text';
import { space, type Tone } from '@/ui/theme';
import { signedCents, signedPoints } from './wording';

const REASONS: Record<WalletEntry['reason'], { why: string; ifRental?: string; icon: IconName; tone: Tone }> =
  {
    buy: { why: 'Bought', ifRental: 'Rented', icon: 'bag-handle-outline', tone: 'success' },
    sell: { why: 'Sold', ifRental: 'Rented out', icon: 'pricetag-outline', tone: 'success' },
    reversal: { why: 'Order refunded', icon: 'arrow-undo-outline', tone: 'warning' },
    redeem: { why: 'Redeemed', icon: 'gift-outline', tone: 'ink' },
    spend: { why: 'Credit spent', icon: 'wallet-outline', tone: 'info' },
    refund: { why: 'Credit returned', icon: 'arrow-undo-outline', tone: 'info' },
  };

/** What the entry moved and the balance that it left. A redemption leads with its credit. */
function movementOf(entry: WalletEntry): { amount: string; balance: string; gained: boolean } {
  const pointsLeft = entry.pointsAfter === null ? null : `${formatPoints(entry.pointsAfter)} pts`;
  if (entry.creditAfterCents === null) {
    return { amount: signedPoints(entry.delta), balance: pointsLeft ?? '', gained: entry.delta > 0 };
  }
  const creditLeft = formatCents(entry.creditAfterCents);
  return {
    amount: signedCents(entry.creditDeltaCents),
    balance: pointsLeft ? `${pointsLeft} · ${creditLeft}` : `${creditLeft} credit`,
    gained: entry.creditDeltaCents > 0,
  };
}

export function HistoryRow({ entry }: { entry: WalletEntry }): ReactElement {
  const { icon, tone, ...reason } = REASONS[entry.reason];
  const { amount, balance, gained } = movementOf(entry);
  const why = (entry.rental && reason.ifRental) || reason.why;
  const title =
    entry.reason === 'redeem' ? `${why} ${formatPoints(-entry.delta)} points` : (entry.title ?? why);
  const day = format(entry.createdAt, 'MMM d');
  const facts = entry.reason === 'redeem' ? [day] : [why, day];
  const { orderId } = entry;
  return (
    <Card
      label={`${title}. ${facts.join(', ')}. ${amount}, leaving ${balance}`}
      onPress={orderId ? () => router.push(`/order/${orderId}`) : undefined}
      style={styles.row}
    >
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={2} style={styles.words}>
            {title}
          </Text>
          <Text variant="heading" color={gained ? 'success' : 'ink'} style={styles.number}>
            {amount}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="caption" style={styles.words}>
            {facts.join(' · ')}
          </Text>
          <Text variant="caption" style={styles.number}>
            {balance}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    marginBottom: space.sm,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, minWidth: 0 },
  number: { fontVariant: ['tabular-nums'] },
});
