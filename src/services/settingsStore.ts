import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  applySettingsChange,
  DEFAULT_SETTINGS,
  parseSettings,
  type Settings,
  type SettingsChange,
} from '@/models/settings';
import { createQueue } from './queue';

const SETTINGS_KEY = 'othernoon.settings';

/** The part of AsyncStorage that settings need. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface SettingsStore {
  state: StoreApi<Settings>;
  /** Never rejects: a failed read leaves the defaults. */
  load(): Promise<void>;
  /** Takes effect at once. Rejects if it could not be stored, and holds in memory all the same. */
  change(change: SettingsChange): Promise<void>;
}

export function createSettingsStore(storage: KeyValueStorage): SettingsStore {
  const state = createStore<Settings>(() => DEFAULT_SETTINGS);
  const enqueue = createQueue();
  let hasRead = false;
  let changes: SettingsChange = {};

  async function readOnce(): Promise<void> {
    if (hasRead) return;
    const stored = parseSettings(await storage.getItem(SETTINGS_KEY));
    hasRead = true;
    state.setState(applySettingsChange(stored, changes));
  }

  return {
    state,
    load: () => enqueue(readOnce).catch(() => undefined),
    change(change) {
      changes = applySettingsChange(changes, change);
      state.setState((settings) => applySettingsChange(settings, change));
      return enqueue(async () => {
        // After a failed read, writing would put defaults over what the user had stored.
        await readOnce();
        await storage.setItem(SETTINGS_KEY, JSON.stringify(state.getState()));
      });
    },
  };
}
