import { formatPoints } from '@campus-market/core/points';
import type { Earnings } from '@campus-market/core/wallet';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '@/platform/counted';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { radius, space, useColors } from '@/ui/theme';

const TALLEST_BAR = 64;
const SHORTEST_BAR = 4;

/** With a time and no zone, the month is read as local and cannot slip into the one before. */
const monthName = (month: string, pattern: string): string => format(`${month}-01T00:00:00`, pattern);

export function EarningsChart({ months }: Earnings): ReactElement {
  const colors = useColors();
  const best = Math.max(1, ...months.map(({ points }) => points));
  const total = months.reduce((sum, { points }) => sum + points, 0);
  const spoken = months.map(({ month, points }) => `${monthName(month, 'MMMM')} ${formatPoints(points)}`);
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Text variant="heading" level={2}>
          Points earned
        </Text>
        <Text variant="caption">
          {formatPoints(total)} in {counted(months.length, 'month')}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`Points earned by month: ${spoken.join(', ')}`}
        style={styles.bars}
      >
        {months.map(({ month, points }, index) => {
          const current = index === months.length - 1;
          const height = Math.max(SHORTEST_BAR, (points / best) * TALLEST_BAR);
          const fill = current ? colors.accent : colors.ink;
          return (
            <View key={month} style={styles.month}>
              <Text variant="badge" color={points > 0 ? 'ink' : 'secondary'}>
                {formatPoints(points)}
              </Text>
              <View style={[styles.bar, { height, backgroundColor: points > 0 ? fill : colors.border }]} />
              <Text variant="caption" color={current ? 'accent' : 'secondary'}>
                {monthName(month, 'MMM')}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', justifyContent: 'space-between' },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  month: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: 28, borderRadius: radius.badge },
});
