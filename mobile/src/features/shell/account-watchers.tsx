import type { ReactElement } from 'react';
import { usePush } from '@/features/notices/use-push';
import { useKeepMeFresh } from '@/platform/me';
import { useFollowRememberedLink } from './return-link';

/** What runs behind every screen while a student is signed in. */
export function AccountWatchers(): ReactElement | null {
  useKeepMeFresh();
  useFollowRememberedLink();
  usePush();
  return null;
}
