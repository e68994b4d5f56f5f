import type { NoticePage } from '@campus-market/core/notices';
import {
  focusManager,
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { BY_CURSOR } from './paging';

export const NOTICES_KEY = ['notices'] as const;

/** The newest page and the unread count. */
export function useLatestNotices(): NoticePage | undefined {
  return useQuery({
    queryKey: [...NOTICES_KEY, 'latest'],
    queryFn: ({ signal }) => api('GET /notices', { signal }),
  }).data;
}

export function useNotices(): UseInfiniteQueryResult<InfiniteData<NoticePage>> {
  return useInfiniteQuery({
    queryKey: [...NOTICES_KEY, 'all'],
    queryFn: ({ pageParam: cursor, signal }) => api('GET /notices', { query: { cursor }, signal }),
    ...BY_CURSOR,
    meta: { persist: 'recent' },
  });
}

/** Marks these notices read, or all of them. */
export async function markRead(ids?: string[]): Promise<void> {
  await api('POST /notices/read', { body: { ids } });
  await queryClient.invalidateQueries({ queryKey: NOTICES_KEY });
}

/** For a screen that shows all that its notices tell of. */
export function useReadNoticesOf(path: string): void {
  const notices = useLatestNotices()?.items;
  useEffect(() => {
    const ids = notices?.filter(({ link, readAt }) => link === path && !readAt).map(({ id }) => id);
    if (ids?.length && focusManager.isFocused()) markRead(ids).catch(() => {});
  }, [notices, path]);
}
