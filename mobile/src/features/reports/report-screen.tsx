import { LISTING_REPORT_REASONS, orderReportReasons } from '@campus-market/core/reports';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useOrder } from '@/queries/orders';
import { Screen } from '@/ui/screen';
import { NotLoaded } from '@/ui/states';
import { ReportForm } from './report-form';

function OrderReport({ orderId, reason }: { orderId: string; reason?: string }): ReactElement {
  const { order, query } = useOrder(orderId);
  if (order) {
    return (
      <ReportForm
        title="Report order"
        about={{ orderId }}
        reasons={orderReportReasons(order)}
        order={order}
        suggested={reason}
      />
    );
  }
  return (
    <Screen title="Report order" back>
      <NotLoaded error={query.error} onRetry={query.refetch} />
    </Screen>
  );
}

export function ReportScreen(): ReactElement {
  const { orderId, listingId, reason } = useLocalSearchParams<{
    orderId?: string;
    listingId?: string;
    reason?: string;
  }>();
  if (orderId) return <OrderReport orderId={orderId} reason={reason} />;
  if (!listingId) return <Redirect href="/" />;
  return <ReportForm title="Report listing" about={{ listingId }} reasons={LISTING_REPORT_REASONS} />;
}
