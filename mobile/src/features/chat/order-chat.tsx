import { CHAT_ERRORS, type ChatPurpose } from '@campus-market/core/chat-rules';
import { type ReactElement, useRef, useState } from 'react';
import { View } from 'react-native';
import { useOnline } from '@/platform/online';
import { useStore } from '@/platform/store';
import { useThread } from '@/queries/chat';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space, themedStyles, useTone } from '@/ui/theme';
import { ChatThread, type ThreadContent } from './chat-thread';
import { Composer } from './composer';
import { createUnsent } from './unsent';
import { useChat } from './use-chat';

interface OrderChatProps extends ThreadContent {
  purpose: ChatPurpose;
  /** Sent in a tap. */
  quickReplies?: string[];
}

function PrivacyWarning(): ReactElement {
  const styles = useStyles();
  const { text, ground } = useTone('warning');
  return (
    <View role="note" style={[styles.warning, ground]}>
      <Icon name="shield-checkmark-outline" size={15} color={text} />
      <Text variant="caption" color={text} style={styles.shrink}>
        Don’t share personal information
      </Text>
    </View>
  );
}

/** Fills a screen: a hand-off's messages and moments, between the warning and the composer. */
export function OrderChat({ purpose, quickReplies, ...content }: OrderChatProps): ReactElement {
  const styles = useStyles();
  const { chatId } = content;
  const online = useOnline();
  const [unsent] = useState(() => createUnsent(chatId));
  const { draft, outbox, problem } = useStore(unsent.state);
  const readOnly = useThread(chatId)?.readOnly;
  const chat = useChat(chatId, purpose, unsent);
  const thread = useRef<{ showEnd: () => void }>(null);

  function send(text?: string): void {
    chat.send(text);
    thread.current?.showEnd();
  }

  return (
    <View style={styles.fill}>
      <PrivacyWarning />
      <ChatThread ref={thread} {...content} chat={chat} outbox={outbox} />
      <View style={styles.footer}>
        {quickReplies && !readOnly && (
          <ChipRow>
            {quickReplies.map((text) => (
              <Chip key={text} label={text} disabled={!online} onPress={() => send(text)} />
            ))}
          </ChipRow>
        )}
        {readOnly ? (
          <Text variant="subtitle" center>
            {CHAT_ERRORS.read_only}
          </Text>
        ) : (
          <Composer
            draft={draft}
            problem={problem}
            reconnecting={chat.reconnecting}
            onEdit={unsent.edit}
            onSend={() => send()}
            onFocus={() => thread.current?.showEnd()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
