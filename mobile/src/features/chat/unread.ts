import type { UnreadMessages } from '@campus-market/core/chat';
import { useQuery } from '@tanstack/react-query';
import { http } from '@/platform/http';

export const UNREAD_KEY = ['chat', 'unread'] as const;

const POLL_MS = 15_000;
const NONE: UnreadMessages = { total: 0, byOrder: {} };

export function useUnreadMessages(): UnreadMessages {
  const { data } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: async ({ signal }) => (await http.get<UnreadMessages>('/chat/unread', { signal })).data,
    refetchInterval: POLL_MS,
    meta: { persist: 'always' },
  });
  return data ?? NONE;
}
