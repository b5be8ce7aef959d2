// expo-widgets has no key-value API, so each value is the props of a hidden widget named after its
// key. With one widget per key, the app and the button intent never write the same record.
import type { Widget } from 'expo-widgets';
import type { SharedStore } from '@/services/sharedStore';
import type { SharedProps } from './layoutProps';
import { registerWidget } from './registerLayout';

function openRecord(key: keyof SharedProps): Widget<{ value?: string }> {
  return registerWidget(key, '');
}

export function writeSharedValue(key: keyof SharedProps, value: string): void {
  openRecord(key).updateSnapshot({ value });
}

export function createAppGroupStore(reloadWidgets: () => void): SharedStore {
  return {
    async get(key) {
      const [entry] = await openRecord(key).getTimeline();
      return entry?.props.value ?? null;
    },
    async set(key, value) {
      writeSharedValue(key, value);
      reloadWidgets();
    },
    async remove(key) {
      // UserDefaults cannot store null.
      openRecord(key).updateSnapshot({});
      reloadWidgets();
    },
  };
}
