import { parseSharedState, type SharedKey } from '@/models/widget';
import type { OutsideSession } from './sessionRunner';

/** Storage that widgets can read. Values are JSON strings; `set` and `remove` redraw the widgets. */
export interface SharedStore {
  get(key: SharedKey): Promise<string | null>;
  set(key: SharedKey, value: string): Promise<void>;
  remove(key: SharedKey): Promise<void>;
}

/** Skips the write when `value` is already stored, because each write redraws every widget. */
export async function setIfChanged(
  sharedStore: SharedStore,
  key: SharedKey,
  value: object | null,
): Promise<void> {
  const json = value && JSON.stringify(value);
  if (json === (await sharedStore.get(key))) return;
  await (json === null ? sharedStore.remove(key) : sharedStore.set(key, json));
}

export function createOutsideSession(sharedStore: SharedStore): OutsideSession {
  return {
    async read() {
      const intentSession = await sharedStore.get('intentSession');
      return parseSharedState({ intentSession }).intentSession;
    },
    publish: (session) => setIfChanged(sharedStore, 'appSession', session),
  };
}
