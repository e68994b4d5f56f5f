import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { localPush } from '@/platform/local-push';
import { notificationCenter } from '@/platform/notification-center';
import { queryClient } from '@/platform/query-client';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { OpenSettingsButton } from '@/ui/open-settings-button';
import { PUSH_KEY } from './use-push';

const TEST_MESSAGE = { title: 'Campus Market', body: 'Notifications work on this device.', path: '/inbox' };

async function turnOn(): Promise<void> {
  await notificationCenter.ask();
  await queryClient.invalidateQueries({ queryKey: PUSH_KEY });
}

/** Whether this device may show notifications, and the next step. `onlyToAsk` hides it once that is settled. */
export function DeviceNotifications({ onlyToAsk = false }: { onlyToAsk?: boolean }): ReactElement | null {
  const { data: permission } = useQuery({
    queryKey: [...PUSH_KEY, 'permission'],
    queryFn: notificationCenter.permission,
  });
  if (permission === 'default') {
    return (
      <Banner icon="notifications-outline" title="Hear about sales and messages">
        <Button label="Turn on notifications" small onPress={turnOn} />
      </Banner>
    );
  }
  if (!permission || onlyToAsk) return null;
  return permission === 'granted' ? (
    <Banner
      tone="success"
      title="On for this device"
      message="They show while the app is open. Sales and payouts are emailed too."
    >
      <Button label="Send a test" variant="secondary" small onPress={() => localPush.fire(TEST_MESSAGE)} />
    </Banner>
  ) : (
    <Banner
      tone="neutral"
      icon="notifications-off-outline"
      title="Off for this device"
      message="Allow notifications in your device's settings."
    >
      <OpenSettingsButton />
    </Banner>
  );
}
