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
    detail: 'Money events and reminders',
  },
] as const satisfies { name: keyof Me; label: string; detail: string }[];

export function NotificationsScreen(): ReactElement {
  const me = useMe();
  const online = useOnline();
  const save = useMutation({ mutationFn: updateMe, scope: { id: 'notification-settings' } });
  const shown = save.isPending ? { ...me, ...save.variables } : me;
  return (
    <Screen title="Notifications" back>
      <DeviceNotifications />
      <Section title="Tell me about">
        {SETTINGS.map(({ name, label, detail }) => (
          <SwitchRow
            key={name}
            label={label}
            detail={detail}
            value={shown[name] ?? me[name]}
            disabled={!online}
            onChange={(value) => save.mutate({ [name]: value })}
          />
        ))}
      </Section>
      <ErrorBanner error={save.error} />
      <Text variant="caption">Whatever you choose, the Orders tab shows what is waiting for you.</Text>
    </Screen>
  );
}
