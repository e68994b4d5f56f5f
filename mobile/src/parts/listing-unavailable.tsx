import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { isApiError } from '@/platform/api-error';
import { Button } from '@/ui/button';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';

/** A link with a mangled id is refused as invalid, which to its reader is the same as not found. */
export function isMissing(error: unknown): boolean {
  return isApiError(error) && [404, 422].includes(error.status);
}

interface ListingUnavailableProps {
  error: unknown;
  onRetry: () => void;
}

/** Stands in for a listing that is loading, could not be loaded, or is not there. */
export function ListingUnavailable({ error, onRetry }: ListingUnavailableProps): ReactElement {
  if (!error) return <LoadingState />;
  if (!isMissing(error)) return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="help-circle-outline"
      title="Listing not found"
      message="The link may be incomplete, or the item gone or on another campus."
    >
      <Button label="Browse the feed" onPress={() => router.dismissTo('/')} />
    </EmptyState>
  );
}
