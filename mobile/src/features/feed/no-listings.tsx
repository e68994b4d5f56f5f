import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isFiltered, NO_FILTERS } from '@/parts/criteria';
import { SaveSearchButton } from '@/parts/save-search-button';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import type { Browse } from './use-browse';

export function NoListings({ browse: { criteria, change, request } }: { browse: Browse }): ReactElement {
  const filtered = isFiltered(criteria);
  if (!criteria.q && !filtered) {
    return (
      <EmptyState
        icon="storefront-outline"
        title="Nothing listed yet — be the first"
        message="A textbook, a lamp, a jacket you never wear. Someone on campus needs it."
      >
        <Button label="Sell" icon="add" onPress={() => router.navigate('/sell')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={criteria.q ? `Nothing for “${criteria.q}” yet` : 'Nothing matches these filters'}
      message="We can watch for it, and tell you as soon as someone on campus lists it."
    >
      <SaveSearchButton request={request} />
      {filtered && <Button label="Clear filters" variant="secondary" onPress={() => change(NO_FILTERS)} />}
      {!filtered && criteria.category && (
        <Button
          label="Search all categories"
          variant="secondary"
          onPress={() => change({ category: undefined })}
        />
      )}
    </EmptyState>
  );
}
