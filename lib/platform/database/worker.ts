import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { createBirpc } from 'birpc';
import type { Connection, SqlValue } from './types';

let database: Database;

const functions = {
  async open() {
    const pool = await (await initSqlite()).installOpfsSAHPoolVfs({ directory: 'database' });
    database = new pool.OpfsSAHPoolDb('/library.db');
    // Nothing else opens the file, and that lets the write-ahead log work without shared memory.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },
  query: async (sql: string, parameters: SqlValue[]) =>
    database.selectArrays(sql, parameters.length > 0 ? parameters : undefined) as SqlValue[][],
  script: async (sql: string) => void database.exec(sql),
} satisfies Connection & { open(): Promise<void> };

export type DatabaseWorker = typeof functions;

createBirpc(functions, {
  post: (message) => self.postMessage(message),
  on: (receive) => self.addEventListener('message', (event) => receive(event.data)),
});
