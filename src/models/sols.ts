import { localDayCount, solarReading, utcMsAtLocalDayCount, type PlanetId } from '@/astronomy';
import { modulo } from '@/astronomy/math';
import { MS_PER_SEC } from '@/astronomy/units';
import { landerWithId, type Lander } from './landers';
import type { Landing } from './mission';

/**
 * Thirty local minutes. A published clock epoch is a midnight at the planned site, which can be
 * just before midnight at the real one (22 minutes for Viking 2), and must not cost a whole sol.
 */
const MIDNIGHT_GRACE_DAYS = 1 / 48;
/** More than the rounding in a day count, which must not cost a whole second or sol. */
const ROUNDING_MS = 0.01;

export interface MissionClock {
  planet: PlanetId;
  /** Where solar time is the mission's time: not the site, for an official clock. */
  longitudeEastDeg: number;
  epochUtcMs: number;
  firstSol: number;
  /** Of a mission that has ended, counted from `firstSol`. */
  lastSol?: number;
  /** The local day count at the midnight that began the first sol. */
  firstDayCount: number;
  lander?: Lander;
}

export interface SolReading {
  /** Never under the first sol. */
  sol: number;
  /** Rounded up; 0 from the epoch on. */
  solsToLanding: number;
  stretchedHours: number;
}

/** The first and last whole seconds of UTC that lie within a sol. */
export interface SolSpan {
  firstUtcMs: number;
  lastUtcMs: number;
}

export function missionClock(landing: Landing): MissionClock {
  const { planet, solStart: firstSol } = landing;
  const lander = landerWithId(landing.lander);
  const longitudeEastDeg = lander?.clockLongitudeEastDeg ?? landing.longitudeDeg;
  const epochUtcMs = Date.parse(landing.epochUtc);
  const firstDayCount = Math.floor(
    localDayCount(planet, epochUtcMs, longitudeEastDeg) + MIDNIGHT_GRACE_DAYS,
  );
  const lastSol = lander?.lastSol && lander.lastSol - lander.firstSol + firstSol;
  return { planet, longitudeEastDeg, epochUtcMs, firstSol, lastSol, firstDayCount, lander };
}

function daysAheadOfMeanTime(clock: MissionClock, utcMs: number): number {
  return clock.lander?.keepsTrueTime
    ? solarReading(clock.planet, utcMs, clock.longitudeEastDeg).equationOfTimeHours / 24
    : 0;
}

function dayCountAt(clock: MissionClock, utcMs: number): number {
  return (
    localDayCount(clock.planet, utcMs, clock.longitudeEastDeg) + daysAheadOfMeanTime(clock, utcMs)
  );
}

export function solReading(clock: MissionClock, utcMs: number): SolReading {
  const dayCount = dayCountAt(clock, utcMs + ROUNDING_MS);
  return {
    sol: clock.firstSol + Math.max(0, Math.floor(dayCount) - clock.firstDayCount),
    solsToLanding:
      utcMs < clock.epochUtcMs ? Math.ceil(dayCountAt(clock, clock.epochUtcMs) - dayCount) : 0,
    stretchedHours: 24 * modulo(dayCount, 1),
  };
}

function firstSecondUtcMs(clock: MissionClock, sol: number): number {
  const dayCount = clock.firstDayCount + sol - clock.firstSol;
  const midnightMs = (aheadDays: number): number =>
    utcMsAtLocalDayCount(clock.planet, dayCount - aheadDays, clock.longitudeEastDeg);
  // The equation of time changes so slowly that two corrections reach a millisecond.
  const estimateMs = midnightMs(daysAheadOfMeanTime(clock, midnightMs(0)));
  const exactMs = midnightMs(daysAheadOfMeanTime(clock, estimateMs));
  return Math.ceil((exactMs - ROUNDING_MS) / MS_PER_SEC) * MS_PER_SEC;
}

export function solSpan(clock: MissionClock, sol: number): SolSpan {
  return {
    firstUtcMs: firstSecondUtcMs(clock, sol),
    lastUtcMs: firstSecondUtcMs(clock, sol + 1) - MS_PER_SEC,
  };
}
