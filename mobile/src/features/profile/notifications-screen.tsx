import type { Me } from '@campus-market/core/accounts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { DeviceNotifications } from '@/features/notices/device-notifications';
import { useMe } from '@/platform/me';
import { useOnline } from '@/platform/online';
import { updateMe } from '@/queries/me';
import { ErrorBanner } from '@/ui/error-banner';
import { SwitchRow } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';

const SETTINGS = [
  { name: 'notifyOrders', label: 'Orders', detail: 'Sales, confirmations, payouts and reminders' },
  { name: 'notifyMessages', label: 'Messages', detail: 'New chat messages about an order' },
  { name: 'notifyAlerts', label: 'Alerts', detail: 'Price drops and saved searches' },
  {
    name: 'notifyByEmail',
    label: 'Email copies',
    detail: 'Orders, and messages and alerts that you have not read',
  },
] as const satisfies { name: keyof Me; label: string; detail: string }[];

/** Each switch has a save of its own, so that flipping another neither moves it back nor hides its failure. */
function Setting({ name, label, detail }: (typeof SETTINGS)[number]): ReactElement {
  const me = useMe();
  const online = useOnline();
  const save = useMutation({
    mutationFn: (value: boolean) => updateMe({ [name]: value }),
    scope: { id: 'notification-settings' },
  });
  return (
    <>
      <SwitchRow
        label={label}
        detail={detail}
        value={save.isPending ? save.variables : me[name]}
        disabled={!online}
        onChange={(value) => save.mutate(value)}
      />
      <ErrorBanner error={save.error} />
    </>
  );
}

export function NotificationsScreen(): ReactElement {
  return (
    <Screen title="Notifications" back>
      <DeviceNotifications />
      <Section title="Tell me about">
        {SETTINGS.map((setting) => (
          <Setting key={setting.name} {...setting} />
        ))}
      </Section>
      <Text variant="caption">Whatever you choose, the Orders tab shows what is waiting for you.</Text>
    </Screen>
  );
}
