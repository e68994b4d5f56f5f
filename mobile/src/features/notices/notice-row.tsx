import type { Notice } from '@campus-market/core/notices';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { timeAgo } from '@/platform/time-ago';
import { Card } from '@/ui/card';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

function iconOf({ kind, orderId, listingId }: Notice): IconName {
  if (kind === 'reward_ready') return 'gift-outline';
  if (kind === 'message') return 'chatbubble-outline';
  if (orderId) return 'receipt-outline';
  return listingId ? 'pricetag-outline' : 'notifications-outline';
}

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const unread = notice.readAt === null;
  const age = timeAgo(notice.createdAt);
  return (
    <Card
      label={`${unread ? 'Unread: ' : ''}${notice.title}. ${notice.body} ${age}`}
      onPress={onPress}
      style={[styles.row, !unread && styles.read]}
    >
      <View style={[styles.disc, unread && styles.unreadDisc]}>
        <Icon name={iconOf(notice)} color={unread ? 'onInk' : 'secondary'} />
      </View>
      <View style={styles.words}>
        <Text variant={unread ? 'heading' : 'strong'}>{notice.title}</Text>
        <Text variant="subtitle">{notice.body}</Text>
        <Text variant="caption" color={unread ? 'accent' : 'secondary'}>
          {unread ? `New · ${age}` : age}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  read: { backgroundColor: colors.page },
  disc: { padding: 10, borderRadius: radius.round, backgroundColor: colors.surface },
  unreadDisc: { backgroundColor: colors.ink },
  words: { flex: 1, gap: 2 },
}));
