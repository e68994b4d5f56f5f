import type { Order } from '@campus-market/core/orders';
import { LISTING_REPORT_REASONS, orderReportReasons } from '@campus-market/core/reports';
import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { http } from '@/platform/http';
import { Screen } from '@/ui/screen';
import { ErrorState, LoadingState } from '@/ui/states';
import { ReportForm } from './report-form';

function OrderReport({ orderId }: { orderId: string }): ReactElement {
  const {
    data: order,
    error,
    refetch,
  } = useQuery({
    queryKey: ['orders', 'report', orderId],
    queryFn: async () => (await http.get<Order>(`/orders/${orderId}`)).data,
  });
  if (order)
    return <ReportForm title="Report order" about={{ orderId }} reasons={orderReportReasons(order)} />;
  return (
    <Screen title="Report order" back>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}

export function ReportScreen(): ReactElement {
  const { orderId, listingId } = useLocalSearchParams<{ orderId?: string; listingId?: string }>();
  if (orderId) return <OrderReport orderId={orderId} />;
  if (!listingId) return <Redirect href="/" />;
  return <ReportForm title="Report listing" about={{ listingId }} reasons={LISTING_REPORT_REASONS} />;
}
