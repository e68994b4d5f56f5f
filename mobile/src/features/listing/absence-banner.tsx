import type { Me } from '@campus-market/core/accounts';
import { formatDueDate, isOverdue } from '@campus-market/core/rentals';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { messageOf } from '@/platform/api-error';
import { useMe } from '@/platform/me';
import { updateMe } from '@/queries/me';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

export function hasLeft({ pickup, campus }: Me): boolean {
  return Boolean(pickup?.lastDay && isOverdue(pickup.lastDay, campus.timeZone, new Date()));
}

/** Tells a seller why all their listings are hidden, and brings them back in a tap. Draws nothing otherwise. */
export function AbsenceBanner(): ReactElement | null {
  const me = useMe();
  const { awayUntil, pickup } = me;
  const comeBack = useMutation({ mutationFn: updateMe, onError: (error) => toast(messageOf(error)) });
  const left = pickup && hasLeft(me);
  if (!awayUntil && !left) return null;
  return (
    <Banner
      tone="warning"
      icon="airplane-outline"
      title={
        awayUntil && !left ? `Away until ${formatDueDate(awayUntil)}` : 'Your last day on campus has passed'
      }
      message="Your listings are hidden, new ones too."
    >
      <Button
        label={left ? "I'm still here" : "I'm back"}
        variant="secondary"
        small
        needsNetwork
        loading={comeBack.isPending}
        onPress={() =>
          comeBack.mutate({ awayUntil: null, ...(left && { pickup: { ...pickup, lastDay: null } }) })
        }
      />
    </Banner>
  );
}
