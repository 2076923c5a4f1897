import { QueryClient, queryOptions } from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { onWrite } from './database';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Everything is local, so being offline must never pause anything.
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 30_000, retry: false },
    mutations: { networkMode: 'always' },
  },
});

/** Options for `useQuery` that load again after every write to one of the tables. */
export const liveQuery = <T>(key: readonly unknown[], tables: Table[], load: () => Promise<T>) =>
  queryOptions({
    queryKey: key,
    queryFn: load,
    // A result that nobody watches is dropped, so a screen never opens on text that has since been redacted.
    gcTime: 0,
    meta: { tables: tables.map((table) => getTableName(table)) },
  });

onWrite((written) => {
  const filters: Parameters<QueryClient['invalidateQueries']>[0] = {
    predicate: ({ meta }) => (meta?.tables as string[] | undefined)?.some((table) => written.has(table)) ?? false,
  };
  // Invalidating alone would let a first load that began before the write stand as fresh.
  void queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
});
