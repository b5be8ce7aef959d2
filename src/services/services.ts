import type { Mission } from '@/models/mission';
import type { Preset } from '@/models/preset';
import type { WidgetConfig } from '@/models/widgetConfig';
import { createCollection, type Collection } from './collection';
import { createDatabase, type Database } from './database';
import type { Device } from './device';
import { createMissions } from './missions';
import { PRESET_TABLE } from './presets';
import { createSessionRunner, type SessionRunner } from './sessionRunner';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createOutsideSession } from './sharedStore';
import { WIDGET_CONFIG_TABLE } from './widgetConfigs';
import { createWidgetPublisher, type WidgetPublisher } from './widgetPublisher';

/** Built once by an entry point and shared by the screens and the background handlers. */
export interface Services {
  device: Device;
  settings: SettingsStore;
  database: Database;
  missions: Collection<Mission>;
  presets: Collection<Preset>;
  sessionRunner: SessionRunner;
  widgetConfigs: Collection<WidgetConfig>;
  widgetPublisher: WidgetPublisher;
}

export function createServices(device: Device): Services {
  const settings = createSettingsStore(device.settingsStorage);
  const database = createDatabase(device.openDatabase);
  const missions = createMissions(database);
  const presets = createCollection(database, PRESET_TABLE);
  const sessionRunner = createSessionRunner(database, {
    clock: device.clock,
    notifier: device.notifier,
    outsideSession: createOutsideSession(device.sharedStore),
  });
  const widgetConfigs = createCollection(database, WIDGET_CONFIG_TABLE);
  const widgetPublisher = createWidgetPublisher(device.sharedStore, {
    settings,
    presets,
    widgetConfigs,
  });
  return {
    device,
    settings,
    database,
    missions,
    presets,
    sessionRunner,
    widgetConfigs,
    widgetPublisher,
  };
}
