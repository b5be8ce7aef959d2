import rotations from './data/rotations.json';
import {
  atan2Deg,
  cosDeg,
  cross,
  dot,
  linear,
  negate,
  sinDeg,
  sumWaves,
  type Vector,
} from './math';
import type { PlanetId } from './planets';
import { planetPlace } from './position';
import { utcDaysSinceJ2000 } from './timeScales';
import { DAYS_PER_CENTURY } from './units';

/** IAU 1976, the tilt of the frame in which the orbital elements are given. */
const OBLIQUITY_J2000_DEG = 23.439291111;
const COS_OBLIQUITY = cosDeg(OBLIQUITY_J2000_DEG);
const SIN_OBLIQUITY = sinDeg(OBLIQUITY_J2000_DEG);

/** Where the Sun stands overhead, and how far round the year it is. Angles are not reduced. */
export interface SunOverhead {
  longitudeEastDeg: number;
  latitudeDeg: number;
  solarLongitudeDeg: number;
}

function equatorialToEcliptic(x: number, y: number, z: number): Vector {
  return { x, y: y * COS_OBLIQUITY + z * SIN_OBLIQUITY, z: z * COS_OBLIQUITY - y * SIN_OBLIQUITY };
}

function primeMeridianDeg(planet: PlanetId, utcMs: number, ttDays: number): number {
  const centuries = ttDays / DAYS_PER_CENTURY;
  if (planet === 'earth') {
    // Earth's turning follows UTC; the uniform IAU angle is up to 79 s off.
    const { w0, perUtcDay, perCentury } = rotations.earthClockW;
    return w0 + perUtcDay * utcDaysSinceJ2000(utcMs) + perCentury * centuries;
  }
  const { w, wSin } = rotations[planet];
  return linear(w, ttDays) + sumWaves(wSin, centuries, sinDeg);
}

/** Projects the Sun through the IAU north pole onto the planet. */
export function sunOverhead(planet: PlanetId, utcMs: number, ttDays: number): SunOverhead {
  const centuries = ttDays / DAYS_PER_CENTURY;
  const { poleRa, poleDec, raSin, decCos } = rotations[planet];
  const raDeg = linear(poleRa, centuries) + sumWaves(raSin, centuries, sinDeg);
  const decDeg = linear(poleDec, centuries) + sumWaves(decCos, centuries, cosDeg);
  const cosRa = cosDeg(raDeg);
  const sinRa = sinDeg(raDeg);
  const cosDec = cosDeg(decDeg);
  const pole = equatorialToEcliptic(cosDec * cosRa, cosDec * sinRa, sinDeg(decDeg));
  const equatorNode = equatorialToEcliptic(-sinRa, cosRa, 0);

  const { positionAu, orbit } = planetPlace(planet, ttDays);
  const sun = negate(positionAu);
  const sunX = dot(sun, equatorNode);
  const sunY = dot(sun, cross(pole, equatorNode));
  const equinox = cross(pole, orbit.normal);

  return {
    longitudeEastDeg: atan2Deg(sunY, sunX) - primeMeridianDeg(planet, utcMs, ttDays),
    latitudeDeg: atan2Deg(dot(sun, pole), Math.sqrt(sunX * sunX + sunY * sunY)),
    solarLongitudeDeg: atan2Deg(dot(sun, cross(orbit.normal, equinox)), dot(sun, equinox)),
  };
}
