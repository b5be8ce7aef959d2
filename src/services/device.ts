import type { Clock } from './clock';
import type { SqlConnection } from './database';
import type { DatePicker } from './datePicker';
import type { KeyValueStorage } from './settingsStore';

/** All that the app needs from what it runs on. Each entry point hands in its own. */
export interface Device {
  clock: Clock;
  settingsStorage: KeyValueStorage;
  openDatabase(name: string): Promise<SqlConnection>;
  /** Without one, dates are only typed. */
  DatePicker?: DatePicker;
}
