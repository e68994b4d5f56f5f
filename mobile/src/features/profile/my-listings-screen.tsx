import type { ReactElement } from 'react';
import { MyListings } from '@/features/listing/my-listings';
import { Screen } from '@/ui/screen';

export function MyListingsScreen(): ReactElement {
  return (
    <Screen title="My listings" back scroll={false}>
      <MyListings />
    </Screen>
  );
}
