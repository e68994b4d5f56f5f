import type { Order } from '@campus-market/core/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedCheckouts } from '@/features/checkout/unfinished-checkouts';
import { LiveOffers } from '@/features/offers/offer-card';
import { useUnreadMessages } from '@/queries/chat';
import { type OrderSide, refreshOrders, type useOrders } from '@/queries/orders';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { PagedSections } from '@/ui/paged-sections';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { EarningsCard } from './earnings-card';
import { OrderRow } from './order-row';

interface OrdersListProps {
  side: OrderSide;
  query: ReturnType<typeof useOrders>;
}

function inSections(listed: Order[]): { key: string; data: Order[] }[] {
  // An order that stops needing me between two pages arrives twice.
  const orders = [...new Map(listed.map((order) => [order.id, order])).values()];
  const waiting = orders.filter((order) => !order.needsMe);
  return [
    { key: 'Needs you', data: orders.filter((order) => order.needsMe) },
    { key: 'In progress', data: waiting.filter((order) => order.nextStep !== 'none') },
    { key: 'Finished', data: waiting.filter((order) => order.nextStep === 'none') },
  ].filter(({ data }) => data.length > 0);
}

function ListEnd({ side, query }: OrdersListProps): ReactElement | null {
  if (query.isPending || query.isFetchingNextPage) return <LoadingState label="Loading orders" />;
  if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isFetchNextPageError) return <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
  if (query.data.pages[0]?.items.length) return null;
  return side === 'buying' ? (
    <EmptyState
      icon="bag-handle-outline"
      title="Nothing bought yet"
      message="What you buy or rent shows up here. Your money is held until you pick it up."
    >
      <Button label="Browse listings" onPress={() => router.navigate('/')} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="pricetag-outline"
      title="Nothing sold yet"
      message="When a classmate pays for one of your listings, you arrange the hand-off here."
    >
      <Button label="Sell something" onPress={() => router.navigate('/sell')} />
    </EmptyState>
  );
}

export function OrdersList({ side, query }: OrdersListProps): ReactElement {
  const unread = useUnreadMessages().byOrder;
  const orders = query.data?.pages.flatMap((page) => page.items) ?? [];

  return (
    <PagedSections
      query={query}
      sections={inSections(orders)}
      renderItem={({ item }) => <OrderRow order={item} unread={unread[item.id]} />}
      renderSectionHeader={({ section }) => (
        <Text variant="label" level={2} style={styles.section}>
          {section.key}
        </Text>
      )}
      onRefresh={refreshOrders}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.top}>
          {side === 'buying' ? <UnfinishedCheckouts /> : <EarningsCard />}
          <LiveOffers side={side} />
        </View>
      }
      ListFooterComponent={<ListEnd side={side} query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  top: { gap: space.md, paddingBottom: space.xs },
  section: { paddingVertical: space.sm },
});
