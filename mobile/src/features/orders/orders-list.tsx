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
import { leadingOrder } from './leading-order';
import { type HandOffRow, OrderRow } from './order-row';

interface OrdersListProps {
  side: OrderSide;
  query: ReturnType<typeof useOrders>;
}

const SECTIONS = ['Next meet-ups', 'Needs you', 'In progress', 'Finished'] as const;

function sectionOf({ order, orders, unread }: HandOffRow): (typeof SECTIONS)[number] {
  if (order.nextStep === 'meet') return 'Next meet-ups';
  if (unread > 0 || orders.some(({ needsMe }) => needsMe)) return 'Needs you';
  return order.nextStep === 'none' ? 'Finished' : 'In progress';
}

function inSections(listed: Order[], unread: Record<string, number>): { key: string; data: HandOffRow[] }[] {
  // An order that stops needing me between two pages arrives twice.
  const distinct = [...new Map(listed.map((order) => [order.id, order])).values()];
  const rows = [...new Set(distinct.map(({ chatId }) => chatId))].flatMap((id) => {
    const orders = distinct.filter(({ chatId }) => chatId === id);
    const order = leadingOrder(orders);
    return order ? { id, order, orders, unread: unread[id] ?? 0 } : [];
  });
  return SECTIONS.map((key) => ({ key, data: rows.filter((row) => sectionOf(row) === key) })).filter(
    ({ data }) => data.length > 0,
  );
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
      sections={inSections(orders, unread)}
      renderItem={({ item }) => <OrderRow {...item} />}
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
