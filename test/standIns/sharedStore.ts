import type { SharedKey, SharedValues } from '@/models/widget';

/** An in-memory `SharedStore` that exposes its values and counts its writes. */
export function createSharedStore() {
  const values: SharedValues = {};
  const sharedStore = {
    values,
    writeCount: 0,
    get: async (key: SharedKey) => values[key] ?? null,
    async set(key: SharedKey, value: string) {
      sharedStore.writeCount++;
      values[key] = value;
    },
    async remove(key: SharedKey) {
      sharedStore.writeCount++;
      delete values[key];
    },
  };
  return sharedStore;
}
