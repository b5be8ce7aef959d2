import type { SystemSetting } from '@/services/notifier';
import { createKeyValueStorage } from './keyValueStorage';
import { createNotifier } from './notifier';
import { createSharedStore } from './sharedStore';
import { createSqlite } from './sqlite';

/** A whole phone with a stopped clock. Each `createServices(device)` is a launch of the app. */
export async function createDevice(utc = '2026-03-01T09:00:00Z') {
  let nowMs = Date.parse(utc);
  const clock = () => nowMs;
  const sqlite = await createSqlite();

  const device = {
    clock,
    settingsStorage: createKeyValueStorage(),
    openDatabase: async () => sqlite,
    notifier: createNotifier(clock),
    sharedStore: createSharedStore(),
    playFinishHaptic: () => void device.hapticCount++,
    keepScreenAwake() {
      device.isKeptAwake = true;
      return () => void (device.isKeptAwake = false);
    },
    openSystemSetting: async (setting: SystemSetting) => void device.openedSettings.push(setting),

    sqlite,
    hapticCount: 0,
    isKeptAwake: false,
    openedSettings: [] as SystemSetting[],
    /** Moves the clock either way, and delivers the alerts that fall due. */
    advance(byMs: number) {
      nowMs += byMs;
      device.notifier.pending();
    },
  };
  return device;
}
