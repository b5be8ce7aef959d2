import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Collection, CollectionState } from '@/services/collection';

export interface Loaded<Item> extends CollectionState<Item> {
  retry: () => Promise<void>;
}

export function useCollection<Item>(collection: Collection<Item>): Loaded<Item> {
  useEffect(() => void collection.load(), [collection]);
  return { ...useStore(collection.state), retry: collection.load };
}
