import { formatCents } from '@campus-market/core/money';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

type Amount = [label: string, cents: number];

interface AmountsProps {
  price: Amount;
  /** Taken off the price. Those of nothing are left out. */
  less: Amount[];
  total: Amount;
  children?: ReactNode;
}

function Line({ label, figure, total }: { label: string; figure: string; total?: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${figure}`}
      aria-live={total ? 'polite' : undefined}
      style={[styles.line, total && styles.total]}
    >
      <Text variant={total ? 'heading' : 'body'} color={total ? 'ink' : 'secondary'} style={styles.label}>
        {label}
      </Text>
      <Text variant={total ? 'price' : 'strong'} style={styles.figure}>
        {figure}
      </Text>
    </View>
  );
}

/** A price, what comes off it, and what is left. */
export function Amounts({ price, less, total, children }: AmountsProps): ReactElement {
  return (
    <Card>
      <Line label={price[0]} figure={formatCents(price[1])} />
      {less.map(
        ([label, cents]) => cents > 0 && <Line key={label} label={label} figure={`−${formatCents(cents)}`} />,
      )}
      <Line label={total[0]} figure={formatCents(total[1])} total />
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  total: { marginTop: 2, paddingTop: 10, borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'] },
}));
