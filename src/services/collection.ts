import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database, SqlValue } from './database';
import { createQueue } from './queue';
import { messageOf, Refusal } from './refusal';

export interface CollectionState<Item> {
  status: 'loading' | 'ready' | 'failed';
  /** In the order they were created. */
  items: readonly Item[];
  /** Rows that fail their schema. They stay in the table untouched. */
  unreadableCount: number;
  /** Why loading failed, in words for the user. */
  failure: string | null;
}

/** A table's records, held in memory and changed only once SQLite has taken the change. */
export interface Collection<Item> {
  state: StoreApi<CollectionState<Item>>;
  /** Reads the table unless that is done. Never rejects: a failure goes into the state. */
  load(): Promise<void>;
  /** Adds the item, or replaces the one with its id. */
  save(item: Item): Promise<void>;
  remove(id: string): Promise<void>;
}

export interface Table<Item> {
  name: string;
  /** Its keys are the table's columns. */
  schema: z.ZodType<Item, z.ZodTypeDef, unknown>;
  /** The message that refuses an item for which the others leave no room. */
  overLimit(item: Item, others: readonly Item[]): string | null;
}

export function createCollection<Item extends { id: string } & Record<keyof Item, SqlValue>>(
  database: Database,
  table: Table<Item>,
): Collection<Item> {
  const enqueue = createQueue();
  const state = createStore<CollectionState<Item>>(() => ({
    status: 'loading',
    items: [],
    unreadableCount: 0,
    failure: null,
  }));

  async function read(): Promise<void> {
    const rows = await database.read((sql) =>
      sql.getAllAsync(`SELECT * FROM ${table.name} ORDER BY rowid`, []),
    );
    const items = rows
      .map((row) => table.schema.safeParse(row).data)
      .filter((item) => item !== undefined);
    state.setState({
      status: 'ready',
      items,
      unreadableCount: rows.length - items.length,
      failure: null,
    });
  }

  async function readOnce(): Promise<void> {
    if (state.getState().status !== 'ready') await read();
  }

  function setFailure(error: unknown): void {
    const failure = messageOf(error, 'Your saved data could not be opened.');
    // A subscriber may call `load`, so notifying it of an unchanged failure would loop forever.
    if (failure !== state.getState().failure) state.setState({ status: 'failed', failure });
  }

  async function save(given: Item): Promise<void> {
    await readOnce();
    // Parsing drops unknown keys, so only the schema's own names reach the SQL.
    const item = table.schema.parse(given);
    const { items } = state.getState();
    const others = items.filter(({ id }) => id !== item.id);
    const refusal = table.overLimit(item, others);
    if (refusal) throw new Refusal(refusal);

    const columns = Object.keys(item);
    await database.write((sql) =>
      sql.runAsync(
        `INSERT INTO ${table.name} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
         ON CONFLICT (id) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`).join()}`,
        Object.values<SqlValue>(item),
      ),
    );
    const isNew = others.length === items.length;
    state.setState({
      items: isNew ? [...items, item] : items.map((old) => (old.id === item.id ? item : old)),
    });
  }

  async function remove(id: string): Promise<void> {
    await database.write((sql) => sql.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [id]));
    state.setState(({ items }) => ({ items: items.filter((item) => item.id !== id) }));
  }

  return {
    state,
    load: () => enqueue(readOnce).catch(setFailure),
    save: (item) => enqueue(() => save(item)),
    remove: (id) => enqueue(() => remove(id)),
  };
}
