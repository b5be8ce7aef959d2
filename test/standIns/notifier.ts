import type { Session } from '@/models/session';
import type { Clock } from '@/services/clock';
import { alertIdPerRun, type AlertTiming, type Permission } from '@/services/notifier';

interface Alert {
  id: string;
  atMs: number;
  title: string;
  body: string;
}

/** A phone's notification centre. It outlives an app, so share one between launches. */
export function createNotifier(clock: Clock) {
  const scheduled = new Map<string, Alert>();

  const notifier = {
    /** What the user allows, and answers when asked. */
    answer: 'granted' as Permission,
    timing: 'exact' as AlertTiming,
    liveActivitiesEnabled: true,
    delivered: [] as Alert[],
    onLockScreen: null as Session | null,

    /** Delivers what is due, and gives the rest. */
    pending() {
      for (const alert of scheduled.values()) {
        if (alert.atMs > clock()) continue;
        scheduled.delete(alert.id);
        notifier.delivered.push(alert);
      }
      return [...scheduled.values()];
    },

    requestPermission: async () => notifier.answer,
    permission: async () => notifier.answer,
    alertId: alertIdPerRun,
    async schedule(id: string, atMs: number, title: string, body: string) {
      scheduled.set(id, { id, atMs, title, body });
      return notifier.timing;
    },
    cancel: async (id: string) => void scheduled.delete(id),
    pendingIds: async () => notifier.pending().map(({ id }) => id),
    countdown: {
      show: async (session: Session) => void (notifier.onLockScreen = session),
      clear: async () => void (notifier.onLockScreen = null),
    },
  };
  return notifier;
}
