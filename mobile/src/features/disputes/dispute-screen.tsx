import type { DisputeCase } from '@campus-market/core/disputes';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useDispute } from '@/queries/disputes';
import { useReadNoticesOf } from '@/queries/notices';
import { Banner } from '@/ui/banner';
import { Screen } from '@/ui/screen';
import { EmptyState, NotLoaded } from '@/ui/states';
import { AddStatement } from './add-statement';
import { StatementCard } from './statement-card';
import { TakeBackButton } from './take-back-button';

function Review({ dispute }: { dispute: DisputeCase }): ReactElement {
  const { stage, statements } = dispute;
  const mayTakeBack = stage === 'returning' && dispute.role === 'seller';
  // A decision that arrives while the student is writing must not take their words off the screen.
  const [wasOpen, setWasOpen] = useState(false);
  if (stage !== 'closed' && !wasOpen) setWasOpen(true);
  useReadNoticesOf(`/dispute/${dispute.orderId}`);
  return (
    <Screen
      title="Review"
      subtitle={dispute.title}
      back={() => (router.canGoBack() ? router.back() : router.replace(`/order/${dispute.orderId}`))}
      footer={
        wasOpen && (
          <>
            {mayTakeBack && <TakeBackButton orderId={dispute.orderId} title={dispute.title} />}
            <AddStatement dispute={dispute} main={!mayTakeBack} />
          </>
        )
      }
    >
      <Banner
        tone={stage === 'closed' ? 'neutral' : 'warning'}
        icon="shield-outline"
        title={dispute.headline}
        message={dispute.advice}
      />
      {statements.map((statement) => (
        <StatementCard key={statement.id} dispute={dispute} statement={statement} />
      ))}
      {statements.length === 0 && dispute.mayWrite && (
        <EmptyState
          icon="document-text-outline"
          title="No statements yet"
          message="Tell the admin what happened. Photos help."
        />
      )}
    </Screen>
  );
}

export function DisputeScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useDispute(id);
  if (data) return <Review dispute={data} />;
  return (
    <Screen title="Review" back>
      <NotLoaded error={error} onRetry={refetch} />
    </Screen>
  );
}
