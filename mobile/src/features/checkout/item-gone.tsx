import type { Checkout } from '@campus-market/core/checkout';
import { CHECKOUT_ENDINGS } from '@campus-market/core/checkout-endings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { REFUND_BADGES } from '@/parts/refund-words';
import { showOrder } from '@/parts/show-order';
import { SimilarListings } from '@/parts/similar-listings';
import { useOrders } from '@/queries/orders';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState, LoadingState } from '@/ui/states';
import { moneyAfter } from './setbacks';

const ICONS = {
  sold: 'hourglass-outline',
  removed: 'eye-off-outline',
  seller_unavailable: 'time-outline',
} as const;

export type GoneReason = keyof typeof ICONS;

interface ItemGoneProps {
  listingId: string;
  reason: GoneReason;
  checkout: Checkout | undefined;
}

export function ItemGone({ listingId, reason, checkout }: ItemGoneProps): ReactElement {
  const bought = useOrders('buying');
  const mine = bought.data?.pages
    .flatMap((page) => page.items)
    .find((order) => order.listingId === listingId && order.status !== 'cancelled' && !order.returnedAt);
  const refund = checkout?.refund;

  if (bought.isPending) {
    return (
      <Screen title="Checkout" back>
        <LoadingState />
      </Screen>
    );
  }
  if (mine) {
    return (
      <Screen
        title="Checkout"
        back
        footer={<Button label="See my order" onPress={() => showOrder(mine.id)} />}
      >
        <EmptyState
          icon="checkmark-circle-outline"
          title="You already have this one"
          message={refund ? `You paid twice. ${moneyAfter(checkout)}` : 'There’s nothing more to pay.'}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Checkout"
      back
      footer={<Button label="Keep browsing" onPress={() => router.dismissTo('/')} />}
    >
      <View>
        <EmptyState
          icon={ICONS[reason]}
          title={CHECKOUT_ENDINGS[reason].title}
          message={CHECKOUT_ENDINGS[reason].advice}
        />
      </View>
      <Banner
        tone={refund ? REFUND_BADGES[refund.status].tone : 'success'}
        icon="card-outline"
        title={
          refund
            ? refund.status === 'refunded'
              ? 'Refunded in full'
              : REFUND_BADGES[refund.status].label
            : undefined
        }
        message={moneyAfter(checkout)}
      />
      <SimilarListings listingId={listingId} />
    </Screen>
  );
}
