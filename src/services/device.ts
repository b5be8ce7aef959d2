import type { Clock } from './clock';
import type { SqlConnection } from './database';
import type { DatePicker } from './datePicker';
import type { Notifier, SystemSetting } from './notifier';
import type { KeyValueStorage } from './settingsStore';
import type { SharedStore } from './sharedStore';

/** All that the app needs from what it runs on. Each entry point hands in its own. */
export interface Device {
  clock: Clock;
  settingsStorage: KeyValueStorage;
  openDatabase(name: string): Promise<SqlConnection>;
  notifier: Notifier;
  openSystemSetting(setting: SystemSetting): Promise<void>;
  playFinishHaptic(): void;
  /** Returns what lets the screen sleep again. */
  keepScreenAwake(): () => void;
  sharedStore: SharedStore;
  /** Without one, dates are only typed. */
  DatePicker?: DatePicker;
}
