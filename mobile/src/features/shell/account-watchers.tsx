import type { ReactElement } from 'react';
import { PendingCheckoutWatcher } from '@/features/checkout/pending-checkout-watcher';
import { usePush } from '@/features/notices/use-push';
import { useScheduledReminders } from '@/features/notices/use-scheduled-reminders';
import { useLiveEvents } from '@/queries/live';
import { useKeepMeFresh } from '@/queries/me';
import { useFollowRememberedLink } from './return-link';

/** What runs behind every screen while a student is signed in. */
export function AccountWatchers(): ReactElement {
  useKeepMeFresh();
  useLiveEvents();
  useFollowRememberedLink();
  usePush();
  useScheduledReminders();
  return <PendingCheckoutWatcher />;
}
