import { type ReactElement, type ReactNode, type Ref, useImperativeHandle } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { counted } from '@/platform/counted';
import { useMe } from '@/platform/me';
import { useThread } from '@/queries/chat';
import { Chip } from '@/ui/chip';
import { DISMISS_KEYBOARD } from '@/ui/keyboards';
import { space } from '@/ui/theme';
import { MessageList, type Moment } from './message-list';
import type { OutgoingMessage } from './unsent';
import type { LiveChat } from './use-chat';
import { useThreadScroll } from './use-thread-scroll';

export interface ThreadContent {
  chatId: string;
  moments: Moment[];
  /** Above the first moment, and below the last message. */
  start?: ReactNode;
  end?: ReactNode;
  /** A sheet hides the thread, so nothing in it is being read. */
  covered?: boolean;
}

interface ChatThreadProps extends ThreadContent {
  chat: LiveChat;
  outbox: OutgoingMessage[];
  ref: Ref<{ showEnd: () => void }>;
}

export function ChatThread({
  chatId,
  moments,
  start,
  end,
  covered = false,
  chat,
  outbox,
  ref,
}: ChatThreadProps): ReactElement {
  const { username } = useMe();
  const thread = useThread(chatId);
  const { firstUnread, readUpTo, markSeen } = chat;
  const unread = (thread?.messages ?? [])
    .filter(({ position, senderUsername }) => position > readUpTo && senderUsername !== username)
    .map(({ position }) => position);
  const { frameRef, contentRef, scrollRef, scrollProps, placeMessage, endInView, showEnd } = useThreadScroll({
    firstUnread,
    unread,
    covered,
    onSeen: markSeen,
  });
  useImperativeHandle(ref, () => ({ showEnd }));

  return (
    <View ref={frameRef} collapsable={false} style={styles.fill}>
      <ScrollView ref={scrollRef} {...scrollProps} {...DISMISS_KEYBOARD} tabIndex={0}>
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {start}
          <MessageList {...{ chatId, thread, moments, outbox, firstUnread, placeMessage }} />
          {end}
        </View>
      </ScrollView>
      {unread.length > 0 && !endInView && (
        <View style={styles.jump}>
          <Chip label={counted(unread.length, 'new message')} icon="arrow-down" onPress={showEnd} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.gutter, paddingVertical: space.md },
  jump: { position: 'absolute', bottom: space.xs, alignSelf: 'center' },
});
