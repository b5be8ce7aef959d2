// The text and state of a widget. The iOS layouts, the Android layouts and the editor all render it.
import {
  isGiant,
  orbitReading,
  planetName,
  solarReading,
  type PlanetId,
  type SolarReading,
} from '@/astronomy';
import { MS_PER_MINUTE } from '@/astronomy/units';
import type { Appearance } from '@/models/appearance';
import {
  endsAtMs,
  isFinishUnseen,
  isUnderWay,
  newerSession,
  reduceSession,
  type Session,
  type SessionPlan,
} from '@/models/session';
import type {
  ResolvedWidget,
  SharedState,
  WidgetKind,
  WidgetSlot,
  WidgetSnapshot,
} from '@/models/widget';
import { clockText, formatClock, type ClockText } from './clock';
import { formatDurationInWords } from './duration';
import { formatLocalDay, formatLocalTime } from './earthTime';
import { formatLongitude } from './longitude';
import { formatFixed, formatGrouped } from './numbers';
import { partOfDay } from './readings';
import { seasonName } from './season';
import {
  finishTitle,
  formatEarthEquivalent,
  formatEarthRemaining,
  formatPlanetLength,
  sessionTitle,
} from './session';

/** How long a timer widget reports a finished session that the app has not announced. */
const FINISHED_STATE_DURATION_MS = 60 * MS_PER_MINUTE;

const URL_PREFIX = 'othernoon://';
const WIDGET_LIST_URL = `${URL_PREFIX}settings/widgets`;
export const TIMER_URL = `${URL_PREFIX}timer`;

export const WIDGET_KIND_NAMES: Record<WidgetKind, string> = {
  dial: 'Dial',
  orbit: 'Orbit',
  timer: 'Timer',
};

const DAY_COUNT_LABELS: Partial<Record<PlanetId, string>> = { earth: 'MJD', mars: 'MSD' };

export interface WidgetDetail {
  label: string;
  value: string;
}

interface BaseContent {
  title: string;
  subtitle: string;
  /** The deep link that a tap opens. */
  url: string;
}

interface PlanetContent extends BaseContent {
  planet: PlanetId;
  appearance: Appearance;
  /** The instant that the content describes. */
  utcMs: number;
}

export interface MessageContent extends BaseContent {
  state: 'unconfigured' | 'choosePreset';
}

export interface DialContent extends PlanetContent {
  state: 'dial';
  time: ClockText;
  longitudeEastDeg: number;
  reading: SolarReading;
  details: WidgetDetail[];
  /** "As of 14:05": the system redraws widgets only every few minutes. */
  updatedLabel: string;
}

export interface OrbitContent extends PlanetContent {
  state: 'orbit';
  /** "1.412 AU", or "You are here" for Earth. */
  distance: string;
  /** "Compressed scale", or null when the diagram is at true scale. */
  scaleLabel: string | null;
  details: WidgetDetail[];
  updatedLabel: string;
}

/** `subtitle` is the length in planet minutes. */
export interface StartableTimerContent extends PlanetContent {
  state: 'idle' | 'finished';
  /** "26 min on Earth". */
  earthLength: string;
  /** The session that the Start button begins. */
  plan: SessionPlan;
}

/** `subtitle` is the length in planet minutes. */
export interface ActiveTimerContent extends PlanetContent {
  state: 'running' | 'paused';
  session: Session;
  /** The end time while running, and the remaining Earth time while paused. */
  status: WidgetDetail;
}

export type WidgetContent =
  MessageContent | DialContent | OrbitContent | StartableTimerContent | ActiveTimerContent;

/** "Dial 2". */
export function formatWidgetName({ kind, slot }: WidgetSlot): string {
  return `${WIDGET_KIND_NAMES[kind]} ${slot}`;
}

function getDialContent(
  { planet, hourMode, longitudeEastDeg }: ResolvedWidget,
  { appearance, clock24 }: WidgetSnapshot,
  utcMs: number,
): DialContent {
  const face = { planet, hourMode, clock24 };
  const reading = solarReading(planet, utcMs, longitudeEastDeg);
  return {
    state: 'dial',
    title: planetName(planet),
    subtitle: `${partOfDay(reading.trueHours)} at ${formatLongitude(longitudeEastDeg)}`,
    url: `${URL_PREFIX}clock?planet=${planet}`,
    planet,
    appearance,
    utcMs,
    time: clockText(reading.meanHours, face, 'minutes'),
    longitudeEastDeg,
    reading,
    details: [
      { label: 'True solar', value: formatClock(reading.trueHours, face, 'minutes') },
      {
        label: DAY_COUNT_LABELS[planet] ?? 'Sol',
        value: formatFixed(Math.floor(reading.dayCount), 0),
      },
      { label: 'Season', value: `Northern ${seasonName(reading.solarLongitudeDeg, 'north')}` },
    ],
    updatedLabel: `As of ${formatLocalTime(utcMs, clock24)}`,
  };
}

function getOrbitContent(
  { planet }: ResolvedWidget,
  { appearance, clock24 }: WidgetSnapshot,
  utcMs: number,
): OrbitContent {
  const commonContent = {
    state: 'orbit' as const,
    title: planetName(planet),
    url: `${URL_PREFIX}orbit?planet=${planet}`,
    planet,
    appearance,
    utcMs,
    scaleLabel: isGiant(planet) ? 'Compressed scale' : null,
    updatedLabel: `As of ${formatLocalTime(utcMs, clock24)}`,
  };
  if (planet === 'earth') {
    const { solarLongitudeDeg } = solarReading(planet, utcMs, 0);
    const subtitle = `Northern ${seasonName(solarLongitudeDeg, 'north')}`;
    return { ...commonContent, subtitle, distance: 'You are here', details: [] };
  }

  const { distanceAu, distanceKm, lightTimeSec, earthSunPlanetDeg } = orbitReading(planet, utcMs);
  return {
    ...commonContent,
    subtitle: `Signal ${formatDurationInWords(lightTimeSec)}`,
    distance: `${formatFixed(distanceAu, 3)} AU`,
    details: [
      { label: 'Distance', value: `${formatGrouped(distanceKm / 1e6)} million km` },
      { label: 'Angle at the Sun', value: `${formatFixed(earthSunPlanetDeg, 0)}°` },
    ],
  };
}

/** Shared by timer widgets and the Live Activity. */
export function getActiveTimerContent(
  session: Session & { state: ActiveTimerContent['state'] },
  { appearance, clock24 }: Omit<WidgetSnapshot, 'widgets'>,
  utcMs: number,
): ActiveTimerContent {
  const endDay = formatLocalDay(endsAtMs(session), utcMs);
  const runningStatus = {
    label: endDay === 'Today' ? 'Ends at' : `Ends ${endDay.replace('Tomorrow', 'tomorrow')} at`,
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

function getTimerContent(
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

export function getWidgetContent(
  { kind, slot }: WidgetSlot,
  sharedState: SharedState,
  utcMs: number,
): WidgetContent {
  const { snapshot } = sharedState;
  const widget = snapshot?.widgets.find((other) => other.kind === kind && other.slot === slot);
  if (!snapshot || !widget) {
    return {
      state: 'unconfigured',
      title: `Set up ${formatWidgetName({ kind, slot })}`,
      subtitle: 'Tap to choose what it shows.',
      url: WIDGET_LIST_URL,
    };
  }

  switch (kind) {
    case 'dial':
      return getDialContent(widget, snapshot, utcMs);
    case 'orbit':
      return getOrbitContent(widget, snapshot, utcMs);
    case 'timer':
      return getTimerContent(widget, snapshot, getCurrentSession(sharedState, utcMs), utcMs);
  }
}
