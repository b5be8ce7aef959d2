import { alertIdPerRun, type Notifier, type Permission } from '@/services/notifier';

const CHECK_EVERY_MS = 1000;

async function permission(): Promise<Permission> {
  const { state } = await navigator.permissions.query({ name: 'notifications' });
  return state === 'granted' ? 'granted' : 'denied';
}

/** Alerts as the browser's notifications. They ring only while the page is open. */
export function createBrowserNotifier(): Notifier {
  const intervals = new Map<string, ReturnType<typeof setInterval>>();

  function cancel(id: string): void {
    clearInterval(intervals.get(id));
    intervals.delete(id);
  }

  return {
    permission,
    requestPermission: async () => Notification.requestPermission().then(permission),
    alertId: alertIdPerRun,
    async schedule(id, atMs, title, body) {
      const ringIfDue = (): void => {
        if (Date.now() < atMs) return;
        cancel(id);
        new Notification(title, { body, tag: id });
      };
      cancel(id);
      // One timeout would overflow past 24 days, and would not follow a change of the clock.
      intervals.set(id, setInterval(ringIfDue, CHECK_EVERY_MS));
      return 'exact';
    },
    cancel: async (id) => cancel(id),
    pendingIds: async () => [...intervals.keys()],
    // A browser has no Lock Screen.
    liveActivitiesEnabled: false,
    countdown: { show: async () => undefined, clear: async () => undefined },
  };
}
