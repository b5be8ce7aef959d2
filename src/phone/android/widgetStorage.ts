import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseSharedState, type SharedKey, type SharedState } from '@/models/widget';

export function getSharedStorageKey(key: SharedKey): string {
  return `othernoon.shared.${key}`;
}

/** There is no `intentSession` on Android, where widget buttons run the app's session runner. */
export async function readSharedState(): Promise<SharedState> {
  const [snapshot, appSession] = await Promise.all([
    AsyncStorage.getItem(getSharedStorageKey('snapshot')),
    AsyncStorage.getItem(getSharedStorageKey('appSession')),
  ]);
  return parseSharedState({ snapshot, appSession });
}

function getSlotStorageKey(widgetId: number): string {
  return `othernoon.widgetSlot.${widgetId}`;
}

/** The slot of the configuration that the placed widget `widgetId` shows, once chosen. */
export async function readSlot(widgetId: number): Promise<number | null> {
  const storedValue = await AsyncStorage.getItem(getSlotStorageKey(widgetId));
  return storedValue === null ? null : Number(storedValue);
}

export function writeSlot(widgetId: number, slot: number): Promise<void> {
  return AsyncStorage.setItem(getSlotStorageKey(widgetId), String(slot));
}

export function removeSlot(widgetId: number): Promise<void> {
  return AsyncStorage.removeItem(getSlotStorageKey(widgetId));
}
