import { localDayCount, utcMsAtLocalDayCount, type PlanetId } from '@/astronomy';
import { modulo } from '@/astronomy/math';
import { MS_PER_SEC } from '@/astronomy/units';
import { faceSecondsPerDay, type HourMode } from './hourMode';

export function msUntilEarthSecond(utcMs: number): number {
  return MS_PER_SEC - modulo(utcMs, MS_PER_SEC);
}

/** Until a planet's mean clock shows its next second, or its midnight if that is sooner. */
export function msUntilFaceSecond(
  planet: PlanetId,
  hourMode: HourMode,
  longitudeEastDeg: number,
  utcMs: number,
): number {
  const secondsPerDay = faceSecondsPerDay(planet, hourMode);
  // Looking half a millisecond ahead keeps rounding from picking the second that has just begun.
  const dayCount = localDayCount(planet, utcMs + 0.5, longitudeEastDeg);
  const day = Math.floor(dayCount);
  const nextShare = Math.min(1, (Math.floor((dayCount - day) * secondsPerDay) + 1) / secondsPerDay);
  return Math.ceil(utcMsAtLocalDayCount(planet, day + nextShare, longitudeEastDeg) - utcMs);
}

/** The first of the equal steps, none over an Earth second, that add up to a wait. */
export function firstStepMs(waitMs: number): number {
  return Math.ceil(waitMs / Math.max(1, Math.ceil(waitMs / MS_PER_SEC)));
}
