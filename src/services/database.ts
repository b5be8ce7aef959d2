import { MIGRATIONS } from './migrations';
import { createQueue } from './queue';
import { Refusal } from './refusal';

const DATABASE_NAME = 'othernoon.db';

export type SqlValue = string | number | boolean | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Opens on first use, and tries again on each use after a failure. Work runs one at a time. */
export interface Database {
  read<Result>(work: (sql: SqlConnection) => Promise<Result>): Promise<Result>;
  /** In a transaction: a failure changes nothing. */
  write(work: (sql: SqlConnection) => Promise<unknown>): Promise<void>;
}

async function migrate(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'Your data was saved by a newer version of Othernoon. Update the app to open it.',
    );
  }
  for (const [index, migration] of MIGRATIONS.slice(version).entries()) {
    await sql.withTransactionAsync(() =>
      sql.execAsync(`${migration} PRAGMA user_version = ${version + index + 1};`),
    );
  }
  await sql.execAsync('PRAGMA foreign_keys = ON');
}

export function createDatabase(open: (name: string) => Promise<SqlConnection>): Database {
  // expo-sqlite rejects both of two transactions that overlap.
  const enqueue = createQueue();
  let connection: SqlConnection | undefined;
  let isMigrated = false;

  const read: Database['read'] = (work) =>
    enqueue(async () => {
      connection ??= await open(DATABASE_NAME);
      if (!isMigrated) await migrate(connection);
      isMigrated = true;
      return work(connection);
    });

  return {
    read,
    write: (work) => read((sql) => sql.withTransactionAsync(async () => void (await work(sql)))),
  };
}
