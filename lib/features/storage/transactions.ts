import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import { Problem } from '@/lib/model/problem';
import type { Connect, Connection } from '@/lib/platform/database/types';
import { migrate } from './migrate';

export type Database = SqliteRemoteDatabase;
type Listener = (tables: ReadonlySet<string>) => void;

const WRITTEN_TABLE = /^\s*(?:insert(?: or \w+)? into|update|delete from)\s+"?(\w+)/i;
// Overwriting deleted rows keeps a purged document's words out of the file's free pages.
const SETTINGS = 'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

const isDiskFull = (error: unknown): boolean =>
  error instanceof Error && (/SQLITE_FULL|disk is full/.test(error.message) || isDiskFull(error.cause));

/** One connection behind one queue. */
export function createTransactions(connect: Connect) {
  const inTurn = pLimit(1);
  const listeners = new Set<Listener>();
  let connection: Connection;
  let written = new Set<string>();

  const database = drizzle(
    async (sql, parameters, method) => {
      const table = WRITTEN_TABLE.exec(sql)?.[1];
      if (table) written.add(table);
      const rows = await connection.query(sql, parameters);
      return { rows: method === 'get' ? rows[0] : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );

  return {
    openDatabase: () =>
      inTurn(async () => {
        connection = await connect();
        await connection.script(SETTINGS);
        return { isNew: (await migrate(connection)) === 0 };
      }),

    /** `read` and `write` wait in one queue, so neither may be called from inside the other: pass `db` on instead. */
    read: <T>(work: (db: Database) => PromiseLike<T>) => inTurn(async () => work(database)),

    /** One transaction. Write any files first: a row must never name a file that is not there. */
    write: <T>(work: (db: Database) => PromiseLike<T>) =>
      inTurn(async () => {
        const tables = (written = new Set());
        await connection.script('BEGIN IMMEDIATE');
        let result: T;
        try {
          result = await work(database);
          await connection.script('COMMIT');
        } catch (error) {
          // SQLite has already rolled back after some failures, a full disk among them.
          await connection.script('ROLLBACK').catch(() => {});
          throw isDiskFull(error) ? new Problem('common.notEnoughSpace') : error;
        }
        if (tables.size > 0) listeners.forEach((listener) => listener(tables));
        return result;
      }),

    /** Hears which tables each committed transaction named. Those that only a cascade or trigger touched are not among them. */
    onWrite(listener: Listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },

    /** Empties the write-ahead log, which still holds the earlier state of deleted rows. */
    forgetDeleted: () => inTurn(() => connection.script('PRAGMA wal_checkpoint(TRUNCATE)')),
  };
}
