// Makes notifications match a stored session. Every step is safe to repeat after a kill.
import { finishTitle, sessionSummary } from '@/format/session';
import { endsAtMs, isUnderWay, type Session } from '@/models/session';
import type { Notifier } from './notifier';

/** The open app can see the end this long before the system rings, and must not silence it. */
const RING_DELAY_MS = 5000;

export type AlertProblem = 'denied' | 'inexact' | 'failed';

async function cancelAlerts(notifier: Notifier, exceptId: string | null): Promise<void> {
  for (const id of await notifier.pendingIds()) {
    if (id !== exceptId) await notifier.cancel(id);
  }
}

export async function matchAlert(
  notifier: Notifier,
  session: Session | null,
  nowMs: number,
): Promise<AlertProblem | null> {
  const isDenied = isUnderWay(session) && (await notifier.permission()) === 'denied';
  if (session?.state !== 'running' || isDenied) {
    const mayStillRing =
      session?.state === 'finished' &&
      (!session.alertSeen || nowMs < endsAtMs(session) + RING_DELAY_MS);
    await cancelAlerts(notifier, mayStillRing ? notifier.alertId(session) : null);
    return isDenied ? 'denied' : null;
  }

  const id = notifier.alertId(session);
  // Even if it is pending: iOS holds it in local time, and a forced stop on Android disarms it.
  const timing = await notifier
    .schedule(id, endsAtMs(session), finishTitle(session.planet), sessionSummary(session))
    .finally(() => cancelAlerts(notifier, id));
  return timing === 'exact' ? null : timing;
}

export async function matchCountdown(notifier: Notifier, session: Session | null): Promise<void> {
  if (notifier.liveActivitiesEnabled && isUnderWay(session)) await notifier.countdown.show(session);
  else await notifier.countdown.clear();
}
