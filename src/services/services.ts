import { createDatabase, type Database } from './database';
import type { Device } from './device';
import { createSettingsStore, type SettingsStore } from './settingsStore';

/** Built once by an entry point and shared by the screens and the background handlers. */
export interface Services {
  device: Device;
  settings: SettingsStore;
  database: Database;
}

export function createServices(device: Device): Services {
  const settings = createSettingsStore(device.settingsStorage);
  const database = createDatabase(device.openDatabase);
  return { device, settings, database };
}
