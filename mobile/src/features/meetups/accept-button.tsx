import type { HandOff } from '@campus-market/core/hand-offs';
import { meetupWarnings } from '@campus-market/core/meetup-advice';
import type { Meetup } from '@campus-market/core/meetups';
import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { messageOf } from '@/platform/api-error';
import { useMe } from '@/platform/me';
import { useOrderStep } from '@/queries/order-steps';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';

/** One tap, unless something is wrong with the time. */
export function AcceptButton({
  handOff,
  order,
  meetup,
}: {
  handOff: HandOff;
  order: Order;
  meetup: Meetup;
}): ReactElement {
  const { timeZone } = useMe().campus;
  const acceptance = useOrderStep(order.id, 'accept');

  async function handlePress(): Promise<void> {
    const message = meetupWarnings(new Date(meetup.startsAt), handOff, timeZone).join(' ');
    const question = {
      title: 'Accept this time?',
      message,
      confirmLabel: 'Accept anyway',
      cancelLabel: 'Not now',
    };
    if (message && !(await confirm(question))) return;
    acceptance.mutate({ revision: meetup.revision }, { onError: (error) => toast(messageOf(error)) });
  }

  return <Button label="Accept" small needsNetwork loading={acceptance.isPending} onPress={handlePress} />;
}
