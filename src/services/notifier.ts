import { endsAtMs, type Session } from '@/models/session';

export type Permission = 'granted' | 'denied';

/** The system's settings that can stand in an alert's way. */
export type SystemSetting = 'notifications' | 'exactAlarms';

/** An inexact alert may come minutes late. */
export type AlertTiming = 'exact' | 'inexact';

/** A session on the Lock Screen: a Live Activity on iOS, a chronometer notification on Android. */
export interface Countdown {
  /** Starts or updates it for a session under way. May be called again with nothing changed. */
  show(session: Session): Promise<void>;
  /** May be called with nothing showing. */
  clear(): Promise<void>;
}

export interface Notifier {
  /** Prompts the user if the system still allows that, and so may take any time. */
  requestPermission(): Promise<Permission>;
  /** Never prompts. */
  permission(): Promise<Permission>;
  /** The id of a session's alert. It must not change when the session finishes. */
  alertId(session: Session): string;
  /** Replaces a pending alert with the same id. The words are plain text. */
  schedule(id: string, atMs: number, title: string, body: string): Promise<AlertTiming>;
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** While false, no countdown is shown and the alert alone is used. */
  liveActivitiesEnabled: boolean;
  countdown: Countdown;
}

/** An alert id that changes with every resume, since each moves the end. */
export function alertIdPerRun(session: Session): string {
  return `session-${session.id}-${endsAtMs(session)}`;
}
