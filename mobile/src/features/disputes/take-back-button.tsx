import type { DisputeCase } from '@campus-market/core/disputes';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { confirmTakenBack } from '@/queries/disputes';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { ErrorBanner } from '@/ui/error-banner';

export function mayTakeBack({ stage, role }: DisputeCase): boolean {
  return stage === 'returning' && role === 'seller';
}

export function TakeBackButton({ dispute, small }: { dispute: DisputeCase; small?: boolean }): ReactElement {
  const takeBack = useMutation({ mutationFn: () => confirmTakenBack(dispute.orderId) });

  async function handlePress(): Promise<void> {
    const agreed = await confirm({
      title: 'Do you have it back?',
      message: `${dispute.otherUsername} is then refunded for ${dispute.title}, which cannot be undone.`,
      confirmLabel: 'Yes, refund them',
      cancelLabel: 'Not yet',
    });
    if (agreed) takeBack.mutate();
  }

  return (
    <>
      <ErrorBanner error={takeBack.error} />
      <Button
        label="I have it back"
        small={small}
        needsNetwork
        loading={takeBack.isPending}
        onPress={handlePress}
      />
    </>
  );
}
