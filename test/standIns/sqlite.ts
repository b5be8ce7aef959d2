import initSqlJs from 'sql.js';
import type { SqlConnection } from '@/services/database';

/** Real SQLite, in memory. Hand the same connection to a second app to model a relaunch. */
export async function createSqlite(): Promise<SqlConnection & { close(): void }> {
  const database = new (await initSqlJs()).Database();
  return {
    close: () => database.close(),
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    async getAllAsync(sql, params) {
      const rows = [];
      database.each(sql, params, (row) => rows.push(row));
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
