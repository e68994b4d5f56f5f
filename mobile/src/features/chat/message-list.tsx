import { format } from 'date-fns/format';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMe } from '@/platform/me';
import { useOnline } from '@/platform/online';
import { type Thread, useEarlierMessages } from '@/queries/chat';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Bubble } from './bubble';
import type { OutgoingMessage } from './unsent';

interface MessageListProps {
  orderId: string;
  thread: Thread | undefined;
  outbox: OutgoingMessage[];
}

const dayOf = (sentAt: string): string => format(sentAt, 'EEEE, MMM d');

function emptyWords(thread: Thread | undefined, online: boolean): string {
  if (!thread) return online ? 'Loading messages…' : 'Messages will load when you’re back online.';
  return thread.readOnly
    ? 'No messages were sent.'
    : 'No messages yet. Say hi, and agree on a time and place.';
}

export function MessageList({ orderId, thread, outbox }: MessageListProps): ReactElement {
  const { username } = useMe();
  const online = useOnline();
  const earlier = useEarlierMessages(orderId);
  const { messages = [], nextCursor } = thread ?? {};
  const waiting = outbox.filter(({ clientId }) => !messages.some((sent) => sent.clientId === clientId));
  return (
    <View role="log" aria-label="Messages" style={styles.list}>
      {nextCursor ? (
        <Button
          label="Show earlier messages"
          variant="plain"
          small
          needsNetwork
          loading={earlier.isPending}
          onPress={() => earlier.mutate(nextCursor)}
        />
      ) : null}
      <ErrorBanner error={earlier.error} />
      {messages.length + waiting.length === 0 && (
        <Text variant="subtitle" center style={styles.aside}>
          {emptyWords(thread, online)}
        </Text>
      )}
      {messages.map(({ id, text, sentAt, senderUsername }, index) => {
        const previous = messages[index - 1];
        return (
          <Fragment key={id}>
            {(!previous || dayOf(previous.sentAt) !== dayOf(sentAt)) && (
              <Text variant="caption" center style={styles.aside}>
                {dayOf(sentAt)}
              </Text>
            )}
            <Bubble
              text={text}
              from={senderUsername === username ? undefined : senderUsername}
              note={format(sentAt, 'p')}
            />
          </Fragment>
        );
      })}
      {waiting.map(({ clientId, text }) => (
        <Bubble key={clientId} text={text} note={online ? 'Sending…' : 'Sends when you’re online'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  aside: { paddingVertical: space.sm },
});
