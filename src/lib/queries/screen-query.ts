/** A query that rests while its screen is out of sight, so that hidden tabs never slow a log. */
import { useQuery } from '@tanstack/react-query';
import type { UseQueryOptions, UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

export function useScreenQuery<T>(options: UseQueryOptions<T>): UseQueryResult<T> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}
