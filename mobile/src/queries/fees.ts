import type { Fees } from '@campus-market/core/orders';
import { useQuery } from '@tanstack/react-query';
import { api } from '@/platform/api';

export function useFees(): Fees | undefined {
  return useQuery({
    queryKey: ['fees'],
    queryFn: ({ signal }) => api('GET /fees', { signal }),
    meta: { persist: 'always' },
  }).data;
}
