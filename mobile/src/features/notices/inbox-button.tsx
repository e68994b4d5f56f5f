import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useLatestNotices } from '@/queries/notices';
import { IconButton } from '@/ui/icon-button';

export function InboxButton(): ReactElement {
  const unread = useLatestNotices()?.unread ?? 0;
  return (
    <IconButton
      icon="notifications-outline"
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      count={unread}
      onPress={() => router.push('/inbox')}
    />
  );
}
