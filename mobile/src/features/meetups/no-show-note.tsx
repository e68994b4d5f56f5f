import type { Order } from '@campus-market/core/orders';
import type { ReactElement } from 'react';
import { otherSide } from '@/parts/order-words';
import { useOrderStep } from '@/queries/order-steps';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';

export function NoShowNote({
  order,
  noShow,
}: {
  order: Order;
  noShow: NonNullable<Order['noShow']>;
}): ReactElement {
  const contest = useOrderStep(order.id, 'contest');
  if (noShow.contested)
    return <Banner tone="neutral" message="The no-show was contested, so it doesn’t count." />;
  if (noShow.reportedByMe) return <Banner tone="neutral" message="You reported a no-show." />;
  return (
    <Banner
      tone="warning"
      title={`The ${otherSide(order)} says you didn’t show`}
      message="It shows on your page unless you contest it."
    >
      <Button
        label="Contest"
        variant="secondary"
        small
        needsNetwork
        loading={contest.isPending}
        onPress={() => contest.mutate()}
      />
      <ErrorBanner error={contest.error} />
    </Banner>
  );
}
