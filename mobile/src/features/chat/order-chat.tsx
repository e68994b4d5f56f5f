import { CHAT_ERRORS } from '@campus-market/core/chat-rules';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useMe } from '@/platform/me';
import { useStore } from '@/platform/store';
import { useThread, useUnreadMessages } from '@/queries/chat';
import { Banner } from '@/ui/banner';
import { Chip } from '@/ui/chip';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { Composer } from './composer';
import { MessageList } from './message-list';
import { createUnsent } from './unsent';
import { useChat } from './use-chat';
import { useThreadScroll } from './use-thread-scroll';

interface OrderChatProps {
  order: { id: string };
  /** Scrolls with the chat, above it. */
  header?: ReactNode;
}

function Chat({ order, header }: OrderChatProps): ReactElement {
  const styles = useStyles();
  const { username } = useMe();
  const [unsent] = useState(() => createUnsent(order.id));
  const { draft, outbox, problem } = useStore(unsent.state);
  const thread = useThread(order.id);
  const { reconnecting, sendDraft } = useChat(order.id, unsent);
  const { scrollRef, scrollProps, endInView, showEnd } = useThreadScroll();

  const unread = useUnreadMessages().byOrder[order.id];
  const newestReceived =
    thread?.messages.filter((message) => message.senderUsername !== username).at(-1)?.position ?? 0;
  // Null until the thread is known; what was read on an earlier visit then counts as seen.
  const [seenUpTo, setSeenUpTo] = useState<number | null>(unread ? 0 : null);
  const unseen = seenUpTo !== null && newestReceived > seenUpTo;
  if (thread && (seenUpTo === null || (unseen && endInView))) setSeenUpTo(newestReceived);

  function send(): void {
    sendDraft();
    showEnd();
  }

  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        <ScrollView
          ref={scrollRef}
          {...scrollProps}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {header}
          <Section title="Chat">
            <Banner
              tone="warning"
              icon="shield-checkmark-outline"
              title="Don’t share personal information"
              message="Keep phone numbers, emails and where you live out of this chat. Meet somewhere public."
            />
            <MessageList orderId={order.id} thread={thread} outbox={outbox} />
          </Section>
        </ScrollView>
        {unseen && (
          <View style={styles.jump}>
            <Chip label="New messages" icon="arrow-down" onPress={showEnd} />
          </View>
        )}
      </View>
      <View style={styles.footer}>
        {thread?.readOnly ? (
          <Text variant="subtitle" center>
            {CHAT_ERRORS.read_only}
          </Text>
        ) : (
          <Composer
            draft={draft}
            problem={problem}
            reconnecting={reconnecting}
            onEdit={unsent.edit}
            onSend={send}
            onFocus={showEnd}
          />
        )}
      </View>
    </View>
  );
}

/** Fills a screen: the order's details and its messages scroll above a composer that stays in place. */
export function OrderChat(props: OrderChatProps): ReactElement {
  return <Chat key={props.order.id} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  content: { gap: space.lg, padding: space.gutter, paddingTop: space.sm },
  jump: { position: 'absolute', bottom: space.xs, alignSelf: 'center' },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
