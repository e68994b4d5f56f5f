import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/ui/card';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/theme';

interface FactCardProps {
  icon: IconName;
  title: string;
  detail: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A date or a place, with what can be done about it below. */
export function FactCard({ icon, title, detail, trailing, children }: FactCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <View style={styles.disc}>
          <Icon name={icon} color="accent" />
        </View>
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          <Text variant="subtitle">{detail}</Text>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { padding: 10, borderRadius: radius.round, backgroundColor: colors.page },
  words: { flex: 1 },
});
