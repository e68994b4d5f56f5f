import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';

interface FactCardProps {
  icon: IconName;
  title: string;
  detail: string;
  badge?: ReactNode;
  children?: ReactNode;
}

/** One fact about a trade, with what can be done about it below. */
export function FactCard({ icon, title, detail, badge, children }: FactCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.disc}>
          <Icon name={icon} color="accent" />
        </View>
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          <View style={styles.line}>
            <Text variant="subtitle" style={styles.detail}>
              {detail}
            </Text>
            {badge}
          </View>
        </View>
      </View>
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { padding: 10, borderRadius: radius.round, backgroundColor: colors.page },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  detail: { flexShrink: 1, minWidth: 0 },
}));
