import { campusDate } from '@campus-market/core/rentals';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { campusClock, campusDay, isOffCampusClock } from '@/platform/campus-time';
import { useMe } from '@/platform/me';
import { useOnline } from '@/platform/online';
import { type Thread, useEarlierMessages } from '@/queries/chat';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Bubble } from './bubble';
import { Divider } from './divider';
import type { OutgoingMessage } from './unsent';

/** Something that happened to the order, drawn among the messages at its time. */
export interface Moment {
  key: string;
  at: string;
  view: ReactNode;
}

interface MessageListProps {
  chatId: string;
  thread: Thread | undefined;
  moments: Moment[];
  outbox: OutgoingMessage[];
  firstUnread: number | undefined;
  placeMessage: (position: number, view: View | null) => void;
}

/** Messages keep their own order, whatever the servers' clocks said. */
function interleave(messages: Moment[], moments: Moment[]): Moment[] {
  const waiting = [...moments].sort((one, other) => one.at.localeCompare(other.at));
  const upTo = (at: string): Moment[] =>
    waiting.splice(0, waiting.filter((moment) => moment.at <= at).length);
  return [...messages.flatMap((message) => [...upTo(message.at), message]), ...waiting];
}

export function MessageList({
  chatId,
  thread,
  moments,
  outbox,
  firstUnread,
  placeMessage,
}: MessageListProps): ReactElement {
  const {
    username,
    campus: { timeZone },
  } = useMe();
  const online = useOnline();
  const earlier = useEarlierMessages(chatId);
  const { messages = [], nextCursor } = thread ?? {};
  const waiting = outbox.filter(({ clientId }) => !messages.some((sent) => sent.clientId === clientId));
  const bubbles = messages.map(({ id, position, text, sentAt, senderUsername }) => ({
    key: id,
    at: sentAt,
    view: (
      <>
        {position === firstUnread && <Divider label="New" />}
        <View collapsable={false} ref={(view) => placeMessage(position, view)}>
          <Bubble
            text={text}
            from={senderUsername === username ? undefined : senderUsername}
            note={campusClock(sentAt, timeZone)}
          />
        </View>
      </>
    ),
  }));
  const entries = interleave(bubbles, moments).map((entry) => ({
    ...entry,
    day: campusDate(timeZone, new Date(entry.at)),
  }));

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
      {entries.map(({ key, at, day, view }, index) => (
        <Fragment key={key}>
          {day !== entries[index - 1]?.day && (
            <Text variant="badge" color="secondary" center style={styles.aside}>
              {campusDay(at, timeZone) + (isOffCampusClock(at, timeZone) ? ' · campus time' : '')}
            </Text>
          )}
          {view}
        </Fragment>
      ))}
      {!thread && (
        <Text variant="caption" center style={styles.aside}>
          {online ? 'Loading messages…' : 'Messages will load when you’re back online.'}
        </Text>
      )}
      {waiting.map(({ clientId, text }) => (
        <Bubble key={clientId} text={text} note={online ? 'Sending…' : 'Sends when you’re online'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  aside: { paddingTop: space.sm },
});
