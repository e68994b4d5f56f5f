import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import { accountStorage } from './account-storage';
import { CACHE_LIFE_MS, queryClient } from './query-client';
import { readStored } from './stored-shapes';

/** Android cannot read back a large stored value, so the whole cache stays under 1 MB. */
const MAX_BYTES = 900_000;
/** Changing this throws every saved cache away. A new field belongs in stored-shapes.ts instead. */
const CACHE_FORMAT = '0.1.0';
const MAX_PAGES = 5;
const SAVE_EVERY_MS = 500;

type SavedQuery = DehydratedState['queries'][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

/** A query's last good data, without the failure of any later refetch. */
function lastGood(query: SavedQuery): SavedQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? { pages: data.pages.slice(0, MAX_PAGES), pageParams: data.pageParams.slice(0, MAX_PAGES) }
    : data;
  return {
    ...query,
    state: { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null },
  };
}

function byWorth(a: SavedQuery, b: SavedQuery): number {
  const rank = (query: SavedQuery): number => (query.meta?.persist === 'always' ? 0 : 1);
  return rank(a) - rank(b) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
}

function serializeWithinLimit(client: PersistedClient): string {
  const encoder = new TextEncoder();
  const queries: SavedQuery[] = [];
  let bytes = 0;
  for (const query of [...client.clientState.queries].sort(byWorth).map(lastGood)) {
    bytes += encoder.encode(JSON.stringify(query)).length;
    if (bytes > MAX_BYTES) break;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Loads the account's saved queries and keeps saving them. Resolves to its stop. */
export async function openOfflineCache(userId: string): Promise<() => void> {
  let open = true;
  const [unsubscribe, restored] = persistQueryClient({
    queryClient,
    maxAge: CACHE_LIFE_MS,
    buster: `${userId}:${CACHE_FORMAT}`,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => query.meta?.persist !== undefined && query.state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: 'queries',
      throttleTime: SAVE_EVERY_MS,
      serialize: serializeWithinLimit,
      deserialize: readStored<PersistedClient>,
      storage: {
        ...accountStorage,
        setItem: async (key, value) => (open ? accountStorage.setItem(key, value) : undefined),
      },
    }),
  });
  // The persister discards a cache that it cannot read, and the app starts without one.
  await restored.catch(() => undefined);
  return () => {
    open = false;
    unsubscribe();
    queryClient.clear();
  };
}
