import type { BagItem } from '@campus-market/core/bag';
import { formatDueDate } from '@campus-market/core/rentals';
import { change, changesBetween, onlyCheaper } from '@campus-market/core/terms-changes';
import { useState } from 'react';
import { useMe } from '@/platform/me';

interface Changes {
  dueDateChange: string | undefined;
  /** Something is not as the buyer first saw it, and they have not yet said that they still want it. */
  unaccepted: boolean;
  accept: () => void;
}

/** The screen follows edits live, so a change can land just before a tap. It has to be accepted before Pay returns. */
export function useChanges(items: BagItem[]): Changes {
  const dueDate = formatDueDate(useMe().campus.semesterEndDate);
  const [firstDueDate] = useState(dueDate);
  const [accepted, setAccepted] = useState<string[]>([]);

  const dueDateChanges = items.some(({ now }) => now.type === 'rent')
    ? change('Due date', firstDueDate, dueDate)
    : [];
  const changes = items
    .filter(({ seen, now }) => changesBetween(seen, now).length > 0 && !onlyCheaper(seen, now))
    .map(({ listingId, now }) => `${listingId} ${now.revision} ${now.cents}`)
    .concat(dueDateChanges);
  return {
    dueDateChange: dueDateChanges[0],
    unaccepted: changes.some((each) => !accepted.includes(each)),
    accept: () => setAccepted(changes),
  };
}
