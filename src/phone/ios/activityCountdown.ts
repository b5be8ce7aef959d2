import { widgetsDirectory, type LiveActivityFactory } from 'expo-widgets';
import { remainingMs, type Session } from '@/models/session';
import { parseSharedState } from '@/models/widget';
import type { Clock } from '@/services/clock';
import type { Countdown } from '@/services/notifier';
import type { SharedStore } from '@/services/sharedStore';
import { getActivityContent, type ActivityProps } from './activityContent';

export function createActivityCountdown(
  factory: LiveActivityFactory<ActivityProps>,
  sharedStore: SharedStore,
  clock: Clock,
): Countdown {
  let shownSessionId: string | null = null;

  /** Whether a button has stored an active session that the app has not published yet. */
  async function hasUnadoptedSession(): Promise<boolean> {
    const { appSession, intentSession } = parseSharedState({
      intentSession: await sharedStore.get('intentSession'),
      appSession: await sharedStore.get('appSession'),
    });
    if (!intentSession || remainingMs(intentSession, clock()) === 0) return false;
    if (!appSession) return true;
    return intentSession.id !== appSession.id && intentSession.revision >= appSession.revision;
  }

  /** Whether the app, and not a button, started `session` in place of the one shown. */
  async function isReplacementByApp(session: Session): Promise<boolean> {
    if (shownSessionId === null || shownSessionId === session.id) return false;
    const { intentSession } = parseSharedState({
      intentSession: await sharedStore.get('intentSession'),
    });
    return intentSession?.id !== session.id;
  }

  async function endActivities(): Promise<void> {
    const activities = factory.getInstances();
    // The app cannot start an activity from the background, so it must not end a concurrent tap's.
    if (activities.length === 0 || (await hasUnadoptedSession())) return;
    await Promise.all(activities.map((activity) => activity.end('immediate')));
  }

  return {
    async show(session) {
      // A new activity restarts the 8-hour limit.
      if (await isReplacementByApp(session)) await endActivities();
      shownSessionId = session.id;

      const snapshot = await sharedStore.get('snapshot');
      const sharedProps = { snapshot, imageDirectoryUri: widgetsDirectory };
      const activityContent = getActivityContent(session, sharedProps, clock());
      if (!activityContent) return endActivities();

      const { props, staleAtMs } = activityContent;
      const staleDate = staleAtMs === undefined ? undefined : new Date(staleAtMs);
      const activities = factory.getInstances();
      if (activities.length > 0) {
        await Promise.all(activities.map((activity) => activity.update(props, staleDate)));
      } else {
        // Throws when Live Activities are disabled. The runner schedules the alert independently.
        factory.start(props, props.content.url, staleDate);
      }
    },
    clear: endActivities,
  };
}
