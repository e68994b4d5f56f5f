import type { ReactElement } from 'react';
import { PendingCheckoutWatcher } from '@/features/checkout/pending-checkout-watcher';
import { usePush } from '@/features/notices/use-push';
import { useScheduledReminders } from '@/features/notices/use-scheduled-reminders';

export function NotificationWatchers(): ReactElement {
  usePush();
  useScheduledReminders();
  return <PendingCheckoutWatcher />;
}
