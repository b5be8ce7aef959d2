import { createStore, type StoreApi } from 'zustand/vanilla';
import type { SharedValues } from '@/models/widget';
import type { SharedStore } from '@/services/sharedStore';

export interface BrowserSharedStore extends SharedStore {
  /** The widget preview subscribes to this. The app rewrites every value on each launch. */
  values: StoreApi<SharedValues>;
}

export function createBrowserSharedStore(): BrowserSharedStore {
  const values = createStore<SharedValues>(() => ({}));
  return {
    values,
    get: async (key) => values.getState()[key] ?? null,
    set: async (key, value) => values.setState({ [key]: value }),
    remove: async (key) => values.setState({ [key]: undefined }),
  };
}
