import type { NoticePage } from '@campus-market/core/notices';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { http } from '@/platform/http';
import { queryClient } from '@/platform/query-client';

const POLL_MS = 15_000;

export const NOTICES_KEY = ['notices'] as const;

async function fetchNotices(cursor: string | undefined, signal: AbortSignal): Promise<NoticePage> {
  return (await http.get<NoticePage>('/notices', { params: { cursor }, signal })).data;
}

/** The newest page and the unread count. One caller polls for all the others. */
export function useLatestNotices({ poll = false } = {}): NoticePage | undefined {
  return useQuery({
    queryKey: [...NOTICES_KEY, 'latest'],
    queryFn: ({ signal }) => fetchNotices(undefined, signal),
    refetchInterval: poll && POLL_MS,
    // A hidden browser tab is where a notification helps most.
    refetchIntervalInBackground: true,
  }).data;
}

export function useNotices(): UseInfiniteQueryResult<InfiniteData<NoticePage>> {
  return useInfiniteQuery({
    queryKey: [...NOTICES_KEY, 'all'],
    queryFn: ({ pageParam, signal }) => fetchNotices(pageParam, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    meta: { persist: 'recent' },
  });
}

/** Marks these notices read, or all of them. */
export async function markRead(ids?: string[]): Promise<void> {
  await http.post('/notices/read', { ids });
  await queryClient.invalidateQueries({ queryKey: NOTICES_KEY });
}
