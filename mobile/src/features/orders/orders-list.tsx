import type { Checkout } from '@campus-market/core/checkout';
import type { Offer } from '@campus-market/core/offers';
import type { Order } from '@campus-market/core/orders';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UnfinishedCheckout } from '@/features/checkout/unfinished-checkout';
import { OfferCard } from '@/features/offers/offer-card';
import { useUnreadMessages } from '@/queries/chat';
import { useUnfinishedCheckouts } from '@/queries/checkouts';
import { useLiveOffers } from '@/queries/offers';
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

type Row = HandOffRow | Offer | Checkout;

function sectionOf(row: Row): (typeof SECTIONS)[number] {
  if ('lines' in row) return 'Needs you';
  if (!('order' in row)) return row.needsMe ? 'Needs you' : 'In progress';
  const { order, orders, unread } = row;
  if (order.nextStep === 'meet') return 'Next meet-ups';
  if (unread > 0 || orders.some(({ needsMe }) => needsMe)) return 'Needs you';
  return order.nextStep === 'none' ? 'Finished' : 'In progress';
}

function handOffsOf(listed: Order[], unread: Record<string, number>): HandOffRow[] {
  // An order that stops needing me between two pages arrives twice.
  const distinct = [...new Map(listed.map((order) => [order.id, order])).values()];
  return [...new Set(distinct.map(({ chatId }) => chatId))].flatMap((id) => {
    const orders = distinct.filter(({ chatId }) => chatId === id);
    const order = leadingOrder(orders);
    return order ? { id, order, orders, unread: unread[id] ?? 0 } : [];
  });
}

function inSections(rows: Row[]): { key: string; data: Row[] }[] {
  return SECTIONS.map((key) => ({ key, data: rows.filter((row) => sectionOf(row) === key) })).filter(
    ({ data }) => data.length > 0,
  );
}

function RowCard({ row }: { row: Row }): ReactElement {
  if ('lines' in row) return <UnfinishedCheckout checkout={row} />;
  return 'order' in row ? <OrderRow {...row} /> : <OfferCard offer={row} />;
}

function ListEnd({ side, query, hasRows }: OrdersListProps & { hasRows: boolean }): ReactElement | null {
  if (query.isPending || query.isFetchingNextPage) return <LoadingState label="Loading orders" />;
  if (!query.data) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isFetchNextPageError) return <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
  if (hasRows) return null;
  return side === 'buying' ? (
    <EmptyState
      icon="bag-handle-outline"
      title="Nothing bought yet"
      message="What you buy, rent or make an offer on shows up here."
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
  const offers = useLiveOffers().filter(({ role }) => (role === 'buyer') === (side === 'buying'));
  const checkouts = useUnfinishedCheckouts();
  const sections = inSections([
    ...(side === 'buying' ? checkouts : []),
    ...offers,
    ...handOffsOf(orders, unread),
  ]);

  return (
    <PagedSections
      query={query}
      sections={sections}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <RowCard row={item} />
        </View>
      )}
      renderSectionHeader={({ section }) => (
        <Text variant="label" level={2} style={styles.section}>
          {section.key}
        </Text>
      )}
      onRefresh={refreshOrders}
      contentContainerStyle={styles.content}
      ListHeaderComponent={side === 'selling' ? <EarningsCard /> : null}
      ListHeaderComponentStyle={styles.top}
      ListFooterComponent={<ListEnd side={side} query={query} hasRows={sections.length > 0} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  top: { paddingBottom: space.xs },
  row: { marginBottom: space.md },
  section: { paddingVertical: space.sm },
});
