// expo-sqlite's native module, over real SQLite.
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }) }));

class NativeStatement {
  source = '';
  rest: any[][] = [];

  async runAsync({ sqlite }: NativeDatabase, parameters: object) {
    const values = Object.values(parameters);
    const rows = [...sqlite.selectArrays(this.source, values.length > 0 ? values : undefined)].map((row) => [...row]);
    this.rest = rows.slice(1);
    return { lastInsertRowId: 0, changes: sqlite.changes(), firstRowValues: rows[0] ?? [] };
  }

  getAllAsync = async () => this.rest;
  getColumnNamesAsync = async () => [];
  finalizeAsync = async () => {};
}

class NativeDatabase {
  sqlite: any;

  constructor(readonly path: string) {}

  async initAsync() {
    this.sqlite = await (globalThis as any).openSqlite(this.path);
  }

  execAsync = async (source: string) => void this.sqlite.exec(source);
  prepareAsync = async (statement: NativeStatement, source: string) => void (statement.source = source);
}

(globalThis as any).expo.modules.ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
};
