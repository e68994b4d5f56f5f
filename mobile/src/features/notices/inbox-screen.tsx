import type { Notice } from '@campus-market/core/notices';
import { useMutation } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { messageOf } from '@/platform/api-error';
import { useOnline } from '@/platform/online';
import { markRead, useNotices } from '@/queries/notices';
import { IconButton } from '@/ui/icon-button';
import { DISMISS_KEYBOARD } from '@/ui/keyboards';
import { Screen } from '@/ui/screen';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { space } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { DeviceNotifications } from './device-notifications';
import { NoticeRow } from './notice-row';

export function InboxScreen(): ReactElement {
  const query = useNotices();
  const online = useOnline();
  const read = useMutation({ mutationFn: markRead, onError: (error) => toast(messageOf(error)) });
  const unread = query.data?.pages[0]?.unread ?? 0;

  function handleOpen(notice: Notice): void {
    if (online && !notice.readAt) read.mutate([notice.id]);
    if (notice.link) router.navigate(notice.link as Href);
  }

  function handleEndReached(): void {
    if (online && query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  const failure = query.error && <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <Screen
      title="Inbox"
      subtitle={unread > 0 ? `${unread} unread` : undefined}
      back
      scroll={false}
      updatedAt={query.dataUpdatedAt}
      actions={
        unread > 0 && (
          <IconButton
            icon="checkmark-done"
            label="Mark all as read"
            disabled={!online}
            onPress={() => read.mutate(undefined)}
          />
        )
      }
    >
      {query.data ? (
        <FlatList
          {...DISMISS_KEYBOARD}
          data={query.data.pages.flatMap((page) => page.items)}
          renderItem={({ item }) => <NoticeRow notice={item} onPress={() => handleOpen(item)} />}
          onEndReached={handleEndReached}
          contentContainerStyle={styles.list}
          ListHeaderComponent={<DeviceNotifications onlyToAsk />}
          ListFooterComponent={query.isFetchNextPageError ? failure : null}
          ListEmptyComponent={
            <EmptyState
              icon="notifications-outline"
              title="Nothing yet"
              message="Sales, messages, payouts and price drops show up here."
            />
          }
        />
      ) : (
        (failure ?? <LoadingState />)
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, gap: 10, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
