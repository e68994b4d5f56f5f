import { POINTS_PER_TRADE } from '@campus-market/core/points';
import type { WalletEntry, WalletLedger } from '@campus-market/core/wallet';
import { format } from 'date-fns/format';
import { useFocusEffect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { refreshRewards, useEarnings, useWallet } from '@/queries/points';
import { Chip } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { PagedSections } from '@/ui/paged-sections';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Balances } from './balances';
import { EarningsChart } from './earnings-chart';
import { HistoryEnd } from './history-end';
import { HistoryRow } from './history-row';
import { HowPointsWork } from './how-points-work';
import { RedeemSheet } from './redeem-sheet';

const FILTERS: { ledger: WalletLedger; label: string }[] = [
  { ledger: 'all', label: 'All' },
  { ledger: 'points', label: 'Points' },
  { ledger: 'credit', label: 'Credit' },
];

interface Month {
  key: string;
  data: WalletEntry[];
}

function byMonth(entries: WalletEntry[]): Month[] {
  const months = new Map<string, Month>();
  for (const entry of entries) {
    const key = format(entry.createdAt, 'MMMM yyyy');
    const month = months.get(key) ?? { key, data: [] };
    month.data.push(entry);
    months.set(key, month);
  }
  return [...months.values()];
}

function refreshOnFocus(): void {
  void refreshRewards();
}

export function RewardsScreen(): ReactElement {
  const [ledger, setLedger] = useState<WalletLedger>('all');
  const [sheet, setSheet] = useState<'redeem' | 'rules' | null>(null);
  const wallet = useWallet('all');
  const history = useWallet(ledger);
  const months = useEarnings().data?.months;
  useFocusEffect(refreshOnFocus);

  const summary = wallet.data?.pages[0];
  const entries = history.data?.pages.flatMap((page) => page.items) ?? [];

  return (
    <Screen
      title="Rewards"
      subtitle={`${POINTS_PER_TRADE} points for every trade`}
      scroll={false}
      updatedAt={wallet.dataUpdatedAt}
      actions={<IconButton icon="help" label="How points work" onPress={() => setSheet('rules')} />}
    >
      <PagedSections
        query={history}
        sections={byMonth(entries)}
        renderItem={({ item }) => <HistoryRow entry={item} />}
        renderSectionHeader={({ section }) => (
          <Text variant="label" level={3} style={styles.month}>
            {section.key}
          </Text>
        )}
        onRefresh={refreshRewards}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.top}>
            <Balances pendingPoints={summary?.pendingPoints} onRedeem={() => setSheet('redeem')} />
            {months?.some(({ points }) => points > 0) && <EarningsChart months={months} />}
            {summary && summary.items.length > 0 && (
              <Section title="History">
                <View style={styles.filters}>
                  {FILTERS.map((filter) => (
                    <Chip
                      key={filter.ledger}
                      label={filter.label}
                      selected={filter.ledger === ledger}
                      onPress={() => setLedger(filter.ledger)}
                    />
                  ))}
                </View>
              </Section>
            )}
          </View>
        }
        ListFooterComponent={<HistoryEnd history={history} ledger={ledger} />}
      />
      <RedeemSheet visible={sheet === 'redeem'} onClose={() => setSheet(null)} />
      <HowPointsWork visible={sheet === 'rules'} onClose={() => setSheet(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.gutter },
  top: { gap: space.md },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginTop: -space.xs },
  month: { paddingTop: space.md, paddingBottom: space.sm },
});
