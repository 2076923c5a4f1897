export type SqlValue = string | number | null;

/** One SQLite connection. It keeps no queue: lib/features/storage does. */
export interface Connection {
  /** Runs one statement and returns its rows, each as a list of columns. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  /** Runs several statements that take no parameters. */
  script(sql: string): Promise<void>;
}

export type Connect = () => Promise<Connection>;
