import type { BlockList, HandOffRatings, Rating, StudentPage } from '@campus-market/core/students';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { CARD_LISTS_KEY } from './cards';

export const STUDENTS_KEY = ['students'] as const;
export const RATINGS_KEY = ['ratings'] as const;

export function useStudent(username: string): UseQueryResult<StudentPage> {
  return useQuery({
    queryKey: [...STUDENTS_KEY, 'page', username],
    queryFn: ({ signal }) => api('GET /students/:username', { params: { username }, signal }),
    meta: { persist: 'recent' },
  });
}

export function useBlocks(): UseQueryResult<BlockList> {
  return useQuery({
    queryKey: [...STUDENTS_KEY, 'blocks'],
    queryFn: ({ signal }) => api('GET /blocks', { signal }),
    meta: { persist: 'recent' },
  });
}

export async function setBlocked(username: string, blocked: boolean): Promise<void> {
  await api(blocked ? 'PUT /blocks/:username' : 'DELETE /blocks/:username', { params: { username } });
  // Almost anything on screen can hold one of their listings.
  void queryClient.resetQueries({ queryKey: CARD_LISTS_KEY });
  await queryClient.invalidateQueries();
}

export function useRatings(orderId: string): UseQueryResult<HandOffRatings> {
  return useQuery({
    queryKey: [...RATINGS_KEY, orderId],
    queryFn: ({ signal }) => api('GET /orders/:id/rating', { params: { id: orderId }, signal }),
    meta: { persist: 'recent' },
  });
}

export async function rate(orderId: string, rating: Rating): Promise<void> {
  const ratings = await api('POST /orders/:id/rating', { params: { id: orderId }, body: rating });
  await queryClient.cancelQueries({ queryKey: [...RATINGS_KEY, orderId] });
  queryClient.setQueryData([...RATINGS_KEY, orderId], ratings);
}
