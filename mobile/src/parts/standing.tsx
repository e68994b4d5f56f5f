import type { ComponentType, ReactElement } from 'react';
import { useMe } from '@/platform/me';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';

export function useMayTrade(): boolean {
  const { suspended, campus } = useMe();
  return !suspended && campus.status === 'active';
}

/** Says why the student cannot list or buy, and draws nothing if they can. */
export function StandingBanner(): ReactElement | null {
  const { suspended, suspensionNote } = useMe();
  if (useMayTrade()) return null;
  return (
    <Banner
      tone="warning"
      title={suspended ? 'Your account is suspended' : 'Trading is paused on your campus'}
      message={suspensionNote ?? 'You can finish your open orders, but not list or buy.'}
    />
  );
}

/** Spares a student a form that the server would refuse. */
export function forTraders(Form: ComponentType, header: { title: string; back?: boolean }): ComponentType {
  return function TradersOnly() {
    return useMayTrade() ? (
      <Form />
    ) : (
      <Screen {...header}>
        <StandingBanner />
      </Screen>
    );
  };
}
