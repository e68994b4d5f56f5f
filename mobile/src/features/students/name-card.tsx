import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/parts/avatar';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

interface NameCardProps {
  username: string;
  icon: IconName;
  line: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function NameCard({ username, icon, line, trailing, children }: NameCardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <Avatar username={username} size={56} />
        <View style={styles.words}>
          <Text variant="section" color="onHero">
            {username}
          </Text>
          <View style={styles.line}>
            <Icon name={icon} size={16} color="accentOnHero" />
            <Text variant="control" color="accentOnHero" style={styles.words}>
              {line}
            </Text>
          </View>
        </View>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.lg, padding: space.gutter, borderRadius: radius.hero, backgroundColor: colors.hero },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
