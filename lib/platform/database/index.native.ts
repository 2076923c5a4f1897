import { openDatabaseAsync } from 'expo-sqlite';
import type { Connect, SqlValue } from './types';

export const connect = (async () => {
  // Finalising on close frees FTS5's own statements twice.
  const database = await openDatabaseAsync('library.db', { finalizeUnusedStatementsBeforeClosing: false });
  return {
    async query(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    script: (sql) => database.execAsync(sql),
  };
}) satisfies Connect;
