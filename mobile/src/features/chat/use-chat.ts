import type { ChatMessage, ClientFrame, ServerFrame } from '@campus-market/core/chat';
import type { ChatPurpose } from '@campus-market/core/chat-rules';
import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { haptics } from '@/platform/haptics';
import { type LastingSocket, openLastingSocket } from '@/platform/lasting-socket';
import { useOnline } from '@/platform/online';
import { addToThread, replaceThread } from '@/queries/chat';
import type { Unsent } from './unsent';

export interface LiveChat {
  reconnecting: boolean;
  /** The first message that was unread as the chat opened. */
  firstUnread: number | undefined;
  readUpTo: number;
  markSeen: (position: number) => void;
  /** Sends these words, or else the draft. */
  send: (text?: string) => void;
}

const isInForeground = (): boolean => focusManager.isFocused();

/** Holds the chat's socket while its screen is in front. */
export function useChat(chatId: string, purpose: ChatPurpose, unsent: Unsent): LiveChat {
  const online = useOnline();
  const inForeground = useSyncExternalStore(focusManager.subscribe, isInForeground);
  const [dropped, setDropped] = useState(false);
  const [firstUnread, setFirstUnread] = useState<number>();
  const [readUpTo, setReadUpTo] = useState(Infinity);
  /** Set only once the outbox has gone out, so that a new message cannot overtake an older one. */
  const caughtUp = useRef<LastingSocket<ClientFrame> | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!online || !inForeground) return undefined;

      function noteArrival(messages: ChatMessage[]): void {
        void unsent.restored.then(() => unsent.acknowledge(messages.map((message) => message.clientId)));
      }

      async function sendOutbox(): Promise<void> {
        await unsent.restored;
        for (const message of unsent.state.get().outbox) socket.send({ type: 'message', ...message });
        caughtUp.current = socket;
      }

      function onFrame(frame: ServerFrame): void {
        if (frame.type === 'history') {
          setDropped(false);
          setFirstUnread(frame.firstUnread);
          setReadUpTo(frame.firstUnread ? frame.firstUnread - 1 : (frame.messages.at(-1)?.position ?? 0));
          replaceThread(chatId, frame);
          noteArrival(frame.messages);
          void sendOutbox();
        } else if (frame.type === 'message') {
          addToThread(chatId, [frame]);
          noteArrival([frame]);
        } else if (frame.type === 'error') {
          unsent.takeBack(frame.clientId, frame.code);
          if (frame.code === 'read_only') addToThread(chatId, [], { readOnly: true });
        }
      }

      function onDrop(): void {
        caughtUp.current = null;
        setDropped(true);
      }

      const socket = openLastingSocket<ServerFrame, ClientFrame>(
        `/chat/${chatId}${purpose === 'return' ? '/return' : ''}`,
        { onFrame, onDrop },
      );
      return () => {
        caughtUp.current = null;
        socket.close();
      };
    }, [chatId, purpose, unsent, online, inForeground]),
  );

  function markSeen(position: number): void {
    if (!caughtUp.current) return;
    caughtUp.current.send({ type: 'read', position });
    setReadUpTo((earlier) => Math.max(earlier, position));
  }

  function send(text?: string): void {
    const message = text ? unsent.queue(text) : unsent.submit();
    if (message) caughtUp.current?.send({ type: 'message', ...message });
    else haptics.warning();
  }

  return { reconnecting: dropped && online, firstUnread, readUpTo, markSeen, send };
}
