import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { ItemSummary } from '@/parts/item-summary';
import { useOrderStep } from '@/queries/order-steps';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ErrorBanner } from '@/ui/error-banner';
import { Sheet } from '@/ui/sheet';
import { toast } from '@/ui/toast';
import type { ItemsSheetProps } from './ticked-items';

function ReturnedBook({ order }: { order: Order }): ReactElement {
  const { mutate, isPending, variables, error } = useOrderStep(order.id, 'return');
  const { title, photos, coverThumbhash } = order.listing;

  function choice(label: string, relist: boolean): ReactElement {
    const onSuccess = (): void =>
      toast(relist ? 'Returned, and listed again' : 'Returned. It’s in My listings');
    return (
      <Button
        label={label}
        variant={relist ? 'primary' : 'secondary'}
        needsNetwork
        disabled={isPending}
        loading={isPending && variables.relist === relist}
        onPress={() => mutate({ relist }, { onSuccess })}
      />
    );
  }

  return (
    <>
      <ItemSummary
        title={title}
        caption="Either choice ends the rental."
        photo={photos[0]}
        thumbhash={coverThumbhash}
      />
      <ButtonRow>
        {choice('Keep it', false)}
        {choice('List again', true)}
      </ButtonRow>
      <ErrorBanner error={error} />
    </>
  );
}

export function ReturnSheet({ items, onClose }: ItemsSheetProps): ReactElement {
  return (
    <Sheet visible title="Got your book back?" onClose={onClose}>
      {items.map((order) => (
        <ReturnedBook key={order.id} order={order} />
      ))}
    </Sheet>
  );
}
