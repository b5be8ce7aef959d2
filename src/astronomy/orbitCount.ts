import orbits from './data/orbits.json';
import type { PlanetId } from './planets';
import { ttDaysSinceJ2000, utcMsAtTtDays } from './timeScales';
import { DAYS_PER_CENTURY } from './units';

function getMeanAnomalyTurns(planet: PlanetId): { atJ2000: number; perDay: number } {
  const { L, longPeri } = orbits[planet];
  return {
    atJ2000: (L[0]! - longPeri[0]!) / 360,
    perDay: (L[1]! - longPeri[1]!) / 360 / DAYS_PER_CENTURY,
  };
}

/** The unwrapped mean anomaly in revolutions: linear in time, and an integer at perihelion. */
export function computeOrbitCount(planet: PlanetId, utcMs: number): number {
  const { atJ2000, perDay } = getMeanAnomalyTurns(planet);
  return atJ2000 + perDay * ttDaysSinceJ2000(utcMs);
}

/** The inverse of `computeOrbitCount`, in fractional milliseconds. */
export function convertOrbitCountToUtcMs(planet: PlanetId, orbitCount: number): number {
  const { atJ2000, perDay } = getMeanAnomalyTurns(planet);
  return utcMsAtTtDays((orbitCount - atJ2000) / perDay);
}
