import { MAX_SEARCH_LENGTH } from '@campus-market/core/listing-labels';
import type { ReactElement } from 'react';
import { counted } from '@/platform/counted';
import { useDebounced } from '@/platform/use-debounced';
import { useDemand } from '@/queries/search';
import { Banner } from '@/ui/banner';
import { type FormValues, shownValues } from './form-values';

const TYPING_PAUSE_MS = 400;
const MAX_SHOWN = 3;
const ASKED_BY = ['title', 'courseCode', 'isbn', 'author', 'brand'] as const;

/** Who is waiting for what is being typed, without names. Before any typing, the most wanted courses. */
export function DemandNote({ values }: { values: FormValues }): ReactElement | null {
  const shown = shownValues(values);
  const typed = ASKED_BY.map((field) => [field, shown[field].trim().slice(0, MAX_SEARCH_LENGTH)]);
  const asked = useDebounced(JSON.stringify(typed.filter(([, text]) => text)), TYPING_PAUSE_MS);
  const params = Object.fromEntries(JSON.parse(asked) as [string, string][]);
  const aboutBooks = values.category === '' || values.category === 'books';
  const demand = useDemand(params);
  if (!demand?.items.length || (!aboutBooks && Object.keys(params).length === 0)) return null;
  const lines = demand.items
    .slice(0, MAX_SHOWN)
    .map(({ label, students }) => `${counted(students, 'student wants', 'students want')} ${label}`);
  return <Banner tone="success" icon="trending-up" title="Wanted on campus" message={lines.join('\n')} />;
}
