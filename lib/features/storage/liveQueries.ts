import { QueryClient, queryOptions, type Query } from '@tanstack/react-query';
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

/** Loads that a write overtook. They finish and then run again: cancelling them would starve them under steady writing. */
const overtaken = new WeakSet<Query>();

const reload = (query: Query) => void queryClient.invalidateQueries({ predicate: (other) => other === query });

onWrite((written) => {
  const isTouched = ({ meta }: Query) => !!(meta?.tables as string[] | undefined)?.some((table) => written.has(table));
  for (const query of queryClient.getQueryCache().findAll({ predicate: isTouched, fetchStatus: 'fetching' })) {
    overtaken.add(query);
  }
  void queryClient.invalidateQueries({ predicate: (query) => isTouched(query) && !overtaken.has(query) });
});

queryClient.getQueryCache().subscribe(({ query }) => {
  if (query.state.fetchStatus === 'idle' && overtaken.delete(query)) setTimeout(reload, 0, query);
});
