import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

/** `useQuery` that rests while its screen is behind another, so a stroke in the editor reloads nothing beneath it. */
export function useLiveQuery<T, Key extends QueryKey>(options: UseQueryOptions<T, Error, T, Key>) {
  const focused = useIsFocused();
  return useQuery({ ...options, enabled: focused && options.enabled !== false });
}
