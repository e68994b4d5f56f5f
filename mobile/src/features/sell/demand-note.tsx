import { MAX_SEARCH_LENGTH } from '@campus-market/core/listing-labels';
import type { DemandQuery } from '@campus-market/core/search';
import type { ReactElement } from 'react';
import { counted } from '@/platform/counted';
import { useDebounced } from '@/platform/use-debounced';
import { useDemand } from '@/queries/search';
import { Banner } from '@/ui/banner';
import { type FormValues, shownValues } from './form-values';
import { TYPING_PAUSE_MS } from './use-autofill';

const ASKED_BY = ['title', 'courseCode', 'isbn', 'author', 'brand'] as const;

function MostWanted({ item }: { item: DemandQuery }): ReactElement | null {
  const wanted = useDemand(item)?.items[0];
  if (!wanted) return null;
  const message = `${counted(wanted.students, 'student wants', 'students want')} ${wanted.label}`;
  return <Banner tone="success" icon="trending-up" message={message} />;
}

/** Who is waiting for this very item, without names. */
export function DemandNote({ values }: { values: FormValues }): ReactElement | null {
  const shown = shownValues(values);
  const typed = ASKED_BY.map((field) => [field, shown[field].trim().slice(0, MAX_SEARCH_LENGTH)]);
  const settled = useDebounced(JSON.stringify(typed.filter(([, text]) => text)), TYPING_PAUSE_MS);
  const entries = JSON.parse(settled) as [string, string][];
  return entries.length > 0 ? <MostWanted item={Object.fromEntries(entries)} /> : null;
}
