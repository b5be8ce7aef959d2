import { solarDaySec } from './meanTime';
import type { PlanetId } from './planets';
import { solarReading } from './solarReading';
import { MS_PER_SEC } from './units';

/** True time never runs this much faster than mean time, so a step cannot jump over noon. */
const MAX_TRUE_RATE = 2;
const MIN_STEP_HOURS = 0.001;

/**
 * When the Sun next crosses the meridian. It creeps up on the crossing instead of solving for it,
 * because Mercury's Sun can turn back and cross three times in one day.
 */
export function nextNoonUtcMs(planet: PlanetId, utcMs: number, longitudeEastDeg: number): number {
  const msPerHour = (solarDaySec(planet) * MS_PER_SEC) / 24;
  const pastNoonHoursAt = (atMs: number): number =>
    solarReading(planet, atMs, longitudeEastDeg).trueHours - 12;

  let atMs = utcMs;
  let beforeHours = pastNoonHoursAt(atMs);
  while (Number.isFinite(beforeHours)) {
    const stepMs = Math.max(Math.abs(beforeHours) / MAX_TRUE_RATE, MIN_STEP_HOURS) * msPerHour;
    const afterHours = pastNoonHoursAt(atMs + stepMs);
    // The sign also flips at midnight.
    const crossed = beforeHours < 0 !== afterHours < 0 && Math.abs(beforeHours) < 1;
    if (crossed) return atMs + (stepMs * beforeHours) / (beforeHours - afterHours);
    atMs += stepMs;
    beforeHours = afterHours;
  }
  throw new RangeError('The time and the longitude must be finite.');
}
