import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { messageOf } from '@/platform/api-error';
import { confirmTakenBack } from '@/queries/disputes';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

interface TakeBackButtonProps {
  orderId: string;
  title: string;
  small?: boolean;
}

export function TakeBackButton({ orderId, title, small }: TakeBackButtonProps): ReactElement {
  const takeBack = useMutation({ mutationFn: confirmTakenBack, onError: (error) => toast(messageOf(error)) });

  async function handlePress(): Promise<void> {
    const agreed = await confirm({
      title: 'Do you have it back?',
      message: `The buyer is then refunded for ${title}, which cannot be undone.`,
      confirmLabel: 'Yes, refund them',
      cancelLabel: 'Not yet',
    });
    if (agreed) takeBack.mutate(orderId);
  }

  return (
    <Button
      label="I have it back"
      small={small}
      needsNetwork
      loading={takeBack.isPending}
      onPress={handlePress}
    />
  );
}
