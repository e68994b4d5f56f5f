import { focusManager, useQuery } from '@tanstack/react-query';
import { type Href, router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { localPush } from '@/platform/local-push';
import { notificationCenter } from '@/platform/notification-center';
import type { PushMessage } from '@/platform/push-types';
import { queryClient } from '@/platform/query-client';
import { updateMe } from '@/queries/me';
import { NOTICES_KEY, useLatestNotices } from '@/queries/notices';

export const PUSH_KEY = ['push'] as const;

const TOPICS: Record<string, PushMessage['topic']> = {
  message: 'messages',
  price_drop: 'alerts',
  search_match: 'alerts',
};

async function registerDevice(): Promise<string | null> {
  const pushToken = await localPush.register();
  if (pushToken) await updateMe({ pushToken });
  return pushToken;
}

function refreshInbox(): void {
  void queryClient.invalidateQueries({ queryKey: NOTICES_KEY });
}

/** Registers the device, and turns each notice that arrives while the app runs into a notification. */
export function usePush(): void {
  useQuery({ queryKey: [...PUSH_KEY, 'token'], queryFn: registerDevice, staleTime: Infinity });
  useEffect(() => localPush.onReceive(refreshInbox), []);
  useEffect(() => notificationCenter.onTap((path) => router.navigate(path as Href)), []);

  const notices = useLatestNotices()?.items;
  const pathname = usePathname();
  const known = useRef<Set<string>>(null);
  useEffect(() => {
    if (!notices) return;
    const before = known.current;
    known.current = new Set(notices.map(({ id }) => id));
    if (!before) return;
    for (const notice of notices.filter(({ id, readAt }) => !readAt && !before.has(id))) {
      if (notice.link === pathname && focusManager.isFocused()) continue;
      void localPush.fire({
        title: notice.title,
        body: notice.body,
        path: notice.link ?? '/inbox',
        topic: TOPICS[notice.kind],
      });
    }
  }, [notices, pathname]);
}
