import type { Preset } from '@/models/preset';
import { buildWidgetSnapshot, type WidgetConfig } from '@/models/widgetConfig';
import type { Collection } from './collection';
import { createQueue } from './queue';
import type { SettingsStore } from './settingsStore';
import { setIfChanged, type SharedStore } from './sharedStore';

export interface WidgetPublisher {
  /** Writes the current snapshot to the `SharedStore`. Rejects if that write fails. */
  publishSnapshot(): Promise<void>;
  /** Calls `listener` when an input of the snapshot changes. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

interface SnapshotSources {
  settings: SettingsStore;
  presets: Collection<Preset>;
  widgetConfigs: Collection<WidgetConfig>;
}

export function createWidgetPublisher(
  sharedStore: SharedStore,
  { settings, presets, widgetConfigs }: SnapshotSources,
): WidgetPublisher {
  const enqueue = createQueue();

  async function writeSnapshot(): Promise<void> {
    await Promise.all([settings.load(), presets.load(), widgetConfigs.load()]);
    const presetState = presets.state.getState();
    const configState = widgetConfigs.state.getState();
    // An unreadable database must not replace the last valid snapshot with an empty one.
    if (presetState.status !== 'ready' || configState.status !== 'ready') return;

    const snapshot = buildWidgetSnapshot(
      configState.items,
      presetState.items,
      settings.state.getState(),
    );
    await setIfChanged(sharedStore, 'snapshot', snapshot);
  }

  return {
    publishSnapshot: () => enqueue(writeSnapshot),
    subscribe(listener) {
      const unsubscribers = [settings, presets, widgetConfigs].map((source) =>
        source.state.subscribe(listener),
      );
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
