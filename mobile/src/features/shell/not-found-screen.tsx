import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen title="Not found" back>
      <EmptyState
        icon="compass-outline"
        title="This link leads nowhere"
        message="It may have been cut short."
      >
        <Button label="Go to the feed" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
