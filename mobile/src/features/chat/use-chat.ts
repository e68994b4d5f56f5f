import type { ChatMessage, ClientFrame, ServerFrame } from '@campus-market/core/chat';
import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, useSyncExternalStore } from 'react';
import { haptics } from '@/platform/haptics';
import { type LastingSocket, openLastingSocket } from '@/platform/lasting-socket';
import { useMe } from '@/platform/me';
import { useOnline } from '@/platform/online';
import { queryClient } from '@/platform/query-client';
import { addToThread, replaceThread, UNREAD_KEY } from '@/queries/chat';
import { NOTICES_KEY } from '@/queries/notices';
import type { Unsent } from './unsent';

interface LiveChat {
  reconnecting: boolean;
  sendDraft: () => void;
}

const isInForeground = (): boolean => focusManager.isFocused();

/** Holds the chat's socket while the student can see it, so that only then do messages count as read. */
export function useChat(orderId: string, unsent: Unsent): LiveChat {
  const { username } = useMe();
  const online = useOnline();
  const inForeground = useSyncExternalStore(focusManager.subscribe, isInForeground);
  const [dropped, setDropped] = useState(false);
  /** Set only once the outbox has gone out, so that a new message cannot overtake an older one. */
  const caughtUp = useRef<LastingSocket<ClientFrame> | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!online || !inForeground) return undefined;

      function noteArrival(messages: ChatMessage[]): void {
        const last = messages.filter((message) => message.senderUsername !== username).at(-1);
        if (last) socket.send({ type: 'read', position: last.position });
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
          replaceThread(orderId, frame);
          noteArrival(frame.messages);
          void sendOutbox();
        } else if (frame.type === 'message') {
          addToThread(orderId, [frame]);
          noteArrival([frame]);
        } else if (frame.type === 'error') {
          unsent.takeBack(frame.clientId, frame.code);
          if (frame.code === 'read_only') addToThread(orderId, [], { readOnly: true });
        } else if (frame.type === 'read') {
          for (const queryKey of [UNREAD_KEY, NOTICES_KEY]) void queryClient.invalidateQueries({ queryKey });
        }
      }

      function onDrop(): void {
        caughtUp.current = null;
        setDropped(true);
      }

      const socket = openLastingSocket<ServerFrame, ClientFrame>(`/chat/${orderId}`, { onFrame, onDrop });
      return () => {
        caughtUp.current = null;
        socket.close();
      };
    }, [orderId, unsent, username, online, inForeground]),
  );

  function sendDraft(): void {
    const message = unsent.submit();
    if (message) caughtUp.current?.send({ type: 'message', ...message });
    else haptics.warning();
  }

  return { reconnecting: dropped && online, sendDraft };
}
