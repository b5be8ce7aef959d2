// A session in words, for screens, notifications and widgets alike.
import { planetName, type PlanetId } from '@/astronomy';
import { MS_PER_SEC, SEC_PER_MINUTE } from '@/astronomy/units';
import {
  earthLengthMs,
  planetSecondMs,
  remainingMs,
  type Session,
  type SessionLength,
  type SessionPlan,
} from '@/models/session';
import { formatDuration, formatDurationInWords, formatMinutes } from './duration';
import { formatCount } from './numbers';

/** Below this, rounding to whole minutes would be off by more than a tenth. */
const WHOLE_MINUTES_FROM_SEC = 4.5 * SEC_PER_MINUTE;

function unlabelledTitle(planet: PlanetId): string {
  return `Session on ${planetName(planet)}`;
}

export function sessionTitle({ label, planet }: Pick<SessionPlan, 'label' | 'planet'>): string {
  return label ?? unlabelledTitle(planet);
}

export function finishTitle(planet: PlanetId): string {
  return `${unlabelledTitle(planet)} complete`;
}

/** "25 Mars minutes". */
export function formatPlanetLength({
  planet,
  planetMinutes,
}: Omit<SessionLength, 'hourMode'>): string {
  return formatCount(planetMinutes, `${planetName(planet)} minute`);
}

/** "26 min", "1 min 14 s", "122 days 1 h". */
export function formatEarthLength(length: SessionLength): string {
  const lengthSec = earthLengthMs(length) / MS_PER_SEC;
  return formatDurationInWords(lengthSec, lengthSec < WHOLE_MINUTES_FROM_SEC ? 1 : SEC_PER_MINUTE);
}

/** "26 min on Earth". */
export function formatEarthEquivalent(length: SessionLength): string {
  return `${formatEarthLength(length)} on Earth`;
}

/** "25 Mars minutes · 26 min on Earth". */
export function formatBothLengths(length: SessionLength): string {
  const own = formatPlanetLength(length);
  return length.planet === 'earth' ? own : `${own} · ${formatEarthEquivalent(length)}`;
}

/** "Deep work · 25 Mars minutes · 26 min on Earth". */
export function sessionSummary(plan: SessionPlan): string {
  return [plan.label, formatBothLengths(plan)].filter(Boolean).join(' · ');
}

/** In the session's own minutes and seconds. Never 0:00 early, though a second may last minutes. */
export function formatPlanetRemaining(session: Session, nowMs: number): string {
  const leftSec = remainingMs(session, nowMs) / planetSecondMs(session);
  return formatMinutes(leftSec && Math.max(1, leftSec));
}

export function formatEarthRemaining(session: Session, nowMs: number): string {
  const leftSec = remainingMs(session, nowMs) / MS_PER_SEC;
  return formatDuration(leftSec && Math.max(1, leftSec));
}

/** "15:16 on Mars · 15:41 on Earth". */
export function formatBothRemaining(session: Session, nowMs: number): string {
  const onEarth = `${formatEarthRemaining(session, nowMs)} on Earth`;
  if (session.planet === 'earth') return onEarth;
  return `${formatPlanetRemaining(session, nowMs)} on ${planetName(session.planet)} · ${onEarth}`;
}

export function formatPausedAt(session: Session, nowMs: number): string {
  return `Paused at ${formatBothRemaining(session, nowMs)}`;
}
