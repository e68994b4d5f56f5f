import { QueryClient } from '@tanstack/react-query';
import { isApiError } from './api-error';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist` keeps a query for offline use. When room runs out, `recent` ones give way first. */
    queryMeta: { persist?: 'always' | 'recent' };
  }
}

export const CACHE_LIFE_MS = 14 * 24 * 60 * 60 * 1000;

// Calls are always tried, even when we seem offline: an answer is what proves that we are back.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: 'always',
      gcTime: CACHE_LIFE_MS,
      retry: (failures, error) => failures < 1 && isApiError(error) && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});
