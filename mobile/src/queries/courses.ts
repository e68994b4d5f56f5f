import type { MyCourses } from '@campus-market/core/my-courses';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/platform/api';
import { queryClient } from '@/platform/query-client';
import { SAVED_SEARCHES_KEY } from './saved-searches';

export const COURSES_KEY = ['courses'] as const;

export function useMyCourses(): UseQueryResult<MyCourses> {
  return useQuery({
    queryKey: COURSES_KEY,
    queryFn: ({ signal }) => api('GET /me/courses', { signal }),
    meta: { persist: 'recent' },
  });
}

export function useSetCourses(): UseMutationResult<MyCourses, Error, string> {
  return useMutation({
    mutationFn: (text) => api('PUT /me/courses', { body: { text } }),
    onSuccess: async (courses) => {
      await queryClient.cancelQueries({ queryKey: COURSES_KEY });
      queryClient.setQueryData(COURSES_KEY, courses);
      void queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY });
    },
  });
}
