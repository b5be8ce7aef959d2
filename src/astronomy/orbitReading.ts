import { angleBetweenDeg, magnitude, subtract } from './math';
import type { PlanetId } from './planets';
import { planetPlace } from './position';
import { ttDaysSinceJ2000 } from './timeScales';
import { KM_PER_AU, LIGHT_KM_PER_SEC } from './units';

export interface OrbitReading {
  distanceAu: number;
  distanceKm: number;
  lightTimeSec: number;
  /** At the Sun, from 0 to 180. */
  earthSunPlanetDeg: number;
  /** From the Sun in Earth's sky, from 0 to 180. */
  elongationDeg: number;
}

export function orbitReading(planet: PlanetId, utcMs: number): OrbitReading {
  const ttDays = ttDaysSinceJ2000(utcMs);
  const earthAu = planetPlace('earth', ttDays).positionAu;
  const planetAu = planetPlace(planet, ttDays).positionAu;
  const planetToEarthAu = subtract(earthAu, planetAu);
  const distanceAu = magnitude(planetToEarthAu);
  const distanceKm = distanceAu * KM_PER_AU;
  return {
    distanceAu,
    distanceKm,
    lightTimeSec: distanceKm / LIGHT_KM_PER_SEC,
    earthSunPlanetDeg: angleBetweenDeg(earthAu, planetAu),
    elongationDeg: angleBetweenDeg(earthAu, planetToEarthAu),
  };
}
