import meanClocks from './data/meanClocks.json';
import { MSD_AT_J2000, SOL_DAYS } from './mars24';
import type { PlanetId } from './planets';
import { ttDaysSinceJ2000, utcMsAtTtDays } from './timeScales';
import { MS_PER_DAY, SEC_PER_DAY, SEC_PER_HOUR } from './units';

const MJD_AT_UNIX_EPOCH = 40_587;

// Mercury's published day, 4222:28, comes from these rounded periods.
const MERCURY_ROTATION_SEC = 1407.5 * SEC_PER_HOUR;
const MERCURY_YEAR_SEC = 87.969 * SEC_PER_DAY;
const MERCURY_DAY_SEC =
  (MERCURY_ROTATION_SEC * MERCURY_YEAR_SEC) / (MERCURY_YEAR_SEC - MERCURY_ROTATION_SEC);

/** The day length that faces and timers use. The day's phase uses the exact rates instead. */
export function solarDaySec(planet: PlanetId): number {
  return planet === 'mercury' ? MERCURY_DAY_SEC : meanClocks[planet].solarDaySec;
}

/** Earth seconds in one 86,400th of the planet's day. */
export function stretchedSecondSec(planet: PlanetId): number {
  return solarDaySec(planet) / SEC_PER_DAY;
}

/** −1 where the Sun rises in the west, so that local time is earlier to the east. */
export function spinSign(planet: PlanetId): number {
  return meanClocks[planet].spin;
}

function uniformClock(planet: Exclude<PlanetId, 'earth'>): { atJ2000: number; dayTtDays: number } {
  if (planet === 'mars') return { atJ2000: MSD_AT_J2000, dayTtDays: SOL_DAYS };
  const clock = meanClocks[planet];
  return { atJ2000: clock.phaseAtJ2000, dayTtDays: clock.solarDaySec / SEC_PER_DAY };
}

export function longitudeShiftDays(planet: PlanetId, longitudeEastDeg: number): number {
  return (spinSign(planet) * longitudeEastDeg) / 360;
}

/** MSD on Mars, MJD on Earth and solar days from J2000 elsewhere. */
export function primeDayCount(planet: PlanetId, utcMs: number, ttDays: number): number {
  if (planet === 'earth') return MJD_AT_UNIX_EPOCH + utcMs / MS_PER_DAY;
  const clock = uniformClock(planet);
  return clock.atJ2000 + ttDays / clock.dayTtDays;
}

/** The day count at a longitude: whole at local mean midnight. */
export function localDayCount(planet: PlanetId, utcMs: number, longitudeEastDeg: number): number {
  return (
    primeDayCount(planet, utcMs, ttDaysSinceJ2000(utcMs)) +
    longitudeShiftDays(planet, longitudeEastDeg)
  );
}

/** The inverse of `localDayCount`, in fractional milliseconds. */
export function utcMsAtLocalDayCount(
  planet: PlanetId,
  dayCount: number,
  longitudeEastDeg: number,
): number {
  const primeCount = dayCount - longitudeShiftDays(planet, longitudeEastDeg);
  if (planet === 'earth') return (primeCount - MJD_AT_UNIX_EPOCH) * MS_PER_DAY;
  const clock = uniformClock(planet);
  return utcMsAtTtDays((primeCount - clock.atJ2000) * clock.dayTtDays);
}
