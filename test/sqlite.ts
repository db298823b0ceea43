import Database from 'better-sqlite3';

// expo-sqlite's async interface, over real SQLite. In memory unless SQLITE_FILE names a file.
export async function openDatabaseAsync() {
  const db = new Database(process.env.SQLITE_FILE ?? ':memory:');
  db.pragma('foreign_keys = OFF');
  const bound = (params) => params.flat().map((value) => (typeof value === 'boolean' ? Number(value) : value));
  const execute = (statement, params, raw) => {
    if (statement.reader) return statement.raw(raw).all(bound(params));
    statement.run(bound(params));
    return [];
  };
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, ...params) => db.prepare(sql).run(bound(params)),
    getAllAsync: async (sql, ...params) => execute(db.prepare(sql), params, false),
    getFirstAsync: async (sql, ...params) => execute(db.prepare(sql), params, false)[0] ?? null,
    isInTransactionAsync: async () => db.inTransaction,
    closeAsync: async () => void db.close(),
    async prepareAsync(sql) {
      const statement = db.prepare(sql);
      return {
        async executeForRawResultAsync(...params) {
          const rows = execute(statement, params, true);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      };
    },
    async withTransactionAsync(work) {
      db.exec('BEGIN');
      try {
        await work();
        db.exec('COMMIT');
      } catch (error) {
        db.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
