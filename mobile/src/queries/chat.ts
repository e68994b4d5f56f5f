import type { ChatMessage, UnreadMessages } from '@campus-market/core/chat';
import { skipToken, useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';

export interface Thread {
  messages: ChatMessage[];
  /** Leads to earlier messages. */
  nextCursor: string | null;
  readOnly: boolean;
}

export const UNREAD_KEY = ['chat', 'unread'] as const;

const NONE_UNREAD: UnreadMessages = { total: 0, selling: 0, byOrder: {} };

const threadKey = (orderId: string): string[] => ['chat', 'thread', orderId];

/** The socket fills this query. It lives in the query cache so that it can be read offline. */
export function useThread(orderId: string): Thread | undefined {
  return useQuery<Thread>({ queryKey: threadKey(orderId), queryFn: skipToken, meta: { persist: 'recent' } })
    .data;
}

export function replaceThread(orderId: string, thread: Thread): void {
  queryClient.setQueryData(threadKey(orderId), thread);
}

/** Messages may arrive twice or out of order; their positions settle both. */
export function addToThread(orderId: string, arrived: ChatMessage[], change?: Partial<Thread>): void {
  queryClient.setQueryData<Thread>(threadKey(orderId), (thread) => {
    if (!thread) return undefined;
    const byPosition = new Map(
      [...thread.messages, ...arrived].map((message) => [message.position, message]),
    );
    const messages = [...byPosition.values()].sort((one, other) => one.position - other.position);
    return { ...thread, ...change, messages };
  });
}

export function useEarlierMessages(orderId: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (cursor) => {
      const { items, nextCursor } = await api('GET /chat/:id/messages', {
        params: { id: orderId },
        query: { cursor },
      });
      addToThread(orderId, items, { nextCursor });
    },
  });
}

export function useUnreadMessages(): UnreadMessages {
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: ({ signal }) => api('GET /chat/unread', { signal }),
    meta: { persist: 'always' },
  });
  return data ?? NONE_UNREAD;
}
