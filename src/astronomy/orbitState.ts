import { orbitalPeriodDays } from './kepler';
import { atan2Deg, magnitude } from './math';
import type { PlanetId } from './planets';
import { planetPlace } from './position';
import { ttDaysSinceJ2000 } from './timeScales';
import { KM_PER_AU, SEC_PER_DAY } from './units';

/** A planet's heliocentric orbit and position. Longitudes refer to the J2000 ecliptic. */
export interface OrbitState {
  semiMajorAxisAu: number;
  eccentricity: number;
  perihelionLongitudeDeg: number;
  longitudeDeg: number;
  sunDistanceAu: number;
  speedKmPerSec: number;
}

export function computeOrbitState(planet: PlanetId, utcMs: number): OrbitState {
  const { orbit, positionAu } = planetPlace(planet, ttDaysSinceJ2000(utcMs));
  const { semiMajorAxisAu, eccentricity, perihelionLongitudeDeg } = orbit;
  const sunDistanceAu = magnitude(positionAu);
  const circularSpeedKmPerSec =
    (2 * Math.PI * semiMajorAxisAu * KM_PER_AU) / (orbitalPeriodDays(planet) * SEC_PER_DAY);
  return {
    semiMajorAxisAu,
    eccentricity,
    perihelionLongitudeDeg,
    longitudeDeg: atan2Deg(positionAu.y, positionAu.x),
    sunDistanceAu,
    // The vis-viva equation.
    speedKmPerSec: circularSpeedKmPerSec * Math.sqrt((2 * semiMajorAxisAu) / sunDistanceAu - 1),
  };
}
