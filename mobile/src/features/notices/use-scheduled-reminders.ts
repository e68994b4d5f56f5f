import type { Reminder } from '@campus-market/core/orders';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accountStorage } from '@/platform/account-storage';
import { useMe } from '@/platform/me';
import { notificationCenter } from '@/platform/notification-center';
import { currentSession } from '@/platform/session';
import { useReminders } from '@/queries/orders';
import { PUSH_KEY } from './use-push';

const ASKED = 'asked-to-remind';

/** The first plan is the moment at which the question makes sense. */
async function askOnce(): Promise<void> {
  if ((await notificationCenter.permission()) !== 'default' || (await accountStorage.getItem(ASKED))) return;
  await accountStorage.setItem(ASKED, 'yes');
  await notificationCenter.ask();
}

async function schedule(reminders: Reminder[]): Promise<null> {
  if (reminders.length > 0) await askOnce();
  const allowed = (await notificationCenter.permission()) === 'granted' ? reminders : [];
  await notificationCenter.schedule(
    allowed.map(({ orderId, title, body, at }) => ({
      title,
      body,
      path: `/order/${orderId}`,
      topic: 'reminders',
      at: new Date(at),
    })),
  );
  return null;
}

function clearIfSignedOut(): void {
  if (!currentSession()) void notificationCenter.schedule([]);
}

/** Keeps the phone's own reminders of meet-ups and due dates in step with the student's plans. */
export function useScheduledReminders(): void {
  const known = useReminders();
  const reminders = useMe().notifyOrders ? known : [];
  // Under the push key, so that it runs again when notifications are allowed.
  useQuery({
    queryKey: [...PUSH_KEY, 'reminders', reminders],
    queryFn: reminders ? () => schedule(reminders) : skipToken,
    gcTime: 0,
  });
  useEffect(() => clearIfSignedOut, []);
}
