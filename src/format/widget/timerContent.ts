import { MS_PER_MINUTE } from '@/astronomy/units';
import {
  endsAtMs,
  isFinishUnseen,
  isUnderWay,
  newerSession,
  reduceSession,
  type Session,
} from '@/models/session';
import type { ResolvedWidget, SharedState, WidgetSnapshot } from '@/models/widget';
import { formatLocalTime } from '../earthTime';
import {
  finishTitle,
  formatEarthEquivalent,
  formatEarthRemaining,
  formatPlanetLength,
  sessionTitle,
} from '../session';
import { formatSessionEndLabel } from '../sessionEnd';
import type { ActiveTimerContent, WidgetContent } from './content';
import { TIMER_URL, WIDGET_LIST_URL } from './links';
import { formatWidgetName } from './names';

/** How long a timer widget reports a finished session that the app has not announced. */
const FINISHED_STATE_DURATION_MS = 60 * MS_PER_MINUTE;

/** Shared by timer widgets and the Live Activity. */
export function getActiveTimerContent(
  session: Session & { state: ActiveTimerContent['state'] },
  { appearance, clock24 }: Omit<WidgetSnapshot, 'widgets'>,
  utcMs: number,
): ActiveTimerContent {
  const runningStatus = {
    label: formatSessionEndLabel(session, utcMs),
    value: formatLocalTime(endsAtMs(session), clock24),
  };
  const pausedStatus = {
    label: 'Paused, left on Earth',
    value: formatEarthRemaining(session, utcMs),
  };
  return {
    state: session.state,
    title: sessionTitle(session),
    subtitle: formatPlanetLength(session),
    url: TIMER_URL,
    planet: session.planet,
    appearance,
    utcMs,
    session,
    status: session.state === 'running' ? runningStatus : pausedStatus,
  };
}

export function getTimerContent(
  widget: ResolvedWidget,
  snapshot: WidgetSnapshot,
  session: Session | null,
  utcMs: number,
): WidgetContent {
  if (isUnderWay(session)) return getActiveTimerContent(session, snapshot, utcMs);

  const { plan } = widget;
  if (!plan) {
    return {
      state: 'choosePreset',
      title: 'Choose a preset',
      subtitle: `Tap to pick the timer that ${formatWidgetName(widget)} starts.`,
      url: WIDGET_LIST_URL,
    };
  }

  const isRecentlyFinished =
    isFinishUnseen(session) && utcMs < endsAtMs(session) + FINISHED_STATE_DURATION_MS;
  return {
    state: isRecentlyFinished ? 'finished' : 'idle',
    title: isRecentlyFinished ? finishTitle(session.planet) : sessionTitle(plan),
    subtitle: formatPlanetLength(plan),
    url: TIMER_URL,
    planet: plan.planet,
    appearance: snapshot.appearance,
    utcMs,
    earthLength: formatEarthEquivalent(plan),
    plan,
  };
}

/** The newer of the two stored sessions, advanced to `utcMs`. */
export function getCurrentSession(sharedState: SharedState, utcMs: number): Session | null {
  const { appSession = null, intentSession = null } = sharedState;
  return reduceSession(newerSession(appSession, intentSession), { type: 'settle' }, utcMs);
}
