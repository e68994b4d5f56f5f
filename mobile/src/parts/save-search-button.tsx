import type { FeedQuery } from '@campus-market/core/search';
import type { ReactElement } from 'react';
import { isSameSearch, useForgetSearch, useSavedSearches, useSaveSearch } from '@/queries/saved-searches';
import { Button } from '@/ui/button';
import { toast } from '@/ui/toast';

interface SaveSearchButtonProps {
  request: FeedQuery;
  /** Beside results, where it is not the main action. */
  small?: boolean;
}

export function SaveSearchButton({ request, small }: SaveSearchButtonProps): ReactElement {
  const searches = useSavedSearches();
  const save = useSaveSearch();
  const forget = useForgetSearch();
  // The server may know this search under another spelling, and answers with that one.
  const answeredId = JSON.stringify(save.variables) === JSON.stringify(request) ? save.data?.id : undefined;
  const saved = searches.data?.find((search) => search.id === answeredId || isSameSearch(search, request));

  function handlePress(): void {
    if (saved) forget.mutate(saved.id, { onSuccess: () => toast('Alert turned off') });
    else
      save.mutate(request, {
        onSuccess: () => toast(`We'll tell you when ${request.q ? `“${request.q}”` : 'a match'} is listed`),
      });
  }

  return (
    <Button
      label={saved ? 'Alert is on' : small ? 'Set an alert' : "Tell me when it's listed"}
      spokenLabel={saved && 'Alert is on. Turn it off'}
      icon={saved ? 'checkmark-circle' : 'notifications-outline'}
      variant={small || saved ? 'secondary' : 'primary'}
      small={small}
      needsNetwork
      loading={save.isPending || forget.isPending}
      onPress={handlePress}
    />
  );
}
