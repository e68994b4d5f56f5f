import { POINTS_PER_REWARD, POINTS_PER_TRADE } from '@campus-market/core/points';
import type { WalletLedger } from '@campus-market/core/wallet';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { WalletQuery } from '@/queries/points';
import { Button } from '@/ui/button';
import { ErrorBanner } from '@/ui/error-banner';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';

/** What stands under the history's rows, or in their place. */
export function HistoryEnd({
  history,
  ledger,
}: {
  history: WalletQuery;
  ledger: WalletLedger;
}): ReactElement | null {
  if (history.isPending || history.isPlaceholderData || history.isFetchingNextPage) {
    return <LoadingState label="Loading history" />;
  }
  if (!history.data) return <ErrorState error={history.error} onRetry={history.refetch} />;
  if (history.isFetchNextPageError) {
    return <ErrorBanner error={history.error} onRetry={history.fetchNextPage} />;
  }
  if (history.data.pages[0]?.items.length) return null;
  if (ledger === 'credit') {
    return (
      <EmptyState
        icon="wallet-outline"
        title="No credit yet"
        message={`Redeem ${POINTS_PER_REWARD} points and it will show up here.`}
      />
    );
  }
  return (
    <EmptyState
      icon="sparkles-outline"
      title={`Earn your first ${POINTS_PER_TRADE} points`}
      message="Every item you buy, sell or rent counts."
    >
      <Button label="Browse listings" small onPress={() => router.navigate('/')} />
      <Button label="Sell something" variant="secondary" small onPress={() => router.navigate('/sell')} />
    </EmptyState>
  );
}
