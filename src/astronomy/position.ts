import corrections from './data/corrections.json';
import { keplerOrbit, type KeplerOrbit } from './kepler';
import { cross, linear, sumWaves, type Vector } from './math';
import type { PlanetId } from './planets';
import { DAYS_PER_CENTURY } from './units';

export interface PlanetPlace {
  ttDays: number;
  orbit: KeplerOrbit;
  /** From the Sun, in the ecliptic frame of J2000. */
  positionAu: Vector;
}

function correction(series: { poly: number[]; terms: number[][] }, centuries: number): number {
  return linear(series.poly, centuries) + sumWaves(series.terms, centuries, Math.cos);
}

/** The place on a Kepler orbit, optionally shifted along it, outward and out of its plane. */
export function positionOnOrbitAu(
  orbit: KeplerOrbit,
  alongRad = 0,
  outwardAu = 0,
  upRad = 0,
): Vector {
  const { node, normal } = orbit;
  const ahead = cross(normal, node);
  const radiusAu = orbit.radiusAu + outwardAu;
  const angleRad = orbit.angleFromNodeRad + alongRad;
  const nodeAu = radiusAu * Math.cos(angleRad);
  const aheadAu = radiusAu * Math.sin(angleRad);
  const upAu = radiusAu * upRad;
  return {
    x: nodeAu * node.x + aheadAu * ahead.x + upAu * normal.x,
    y: nodeAu * node.y + aheadAu * ahead.y + upAu * normal.y,
    z: aheadAu * ahead.z + upAu * normal.z,
  };
}

// Readings of one instant ask for the same place many times, Earth's above all.
const lastPlaces: Partial<Record<PlanetId, PlanetPlace>> = {};

export function planetPlace(planet: PlanetId, ttDays: number): PlanetPlace {
  const last = lastPlaces[planet];
  if (last?.ttDays === ttDays) return last;

  const centuries = ttDays / DAYS_PER_CENTURY;
  const { u, r, b } = corrections[planet];
  const orbit = keplerOrbit(planet, ttDays);
  const positionAu = positionOnOrbitAu(
    orbit,
    correction(u, centuries),
    correction(r, centuries),
    correction(b, centuries),
  );
  return (lastPlaces[planet] = { ttDays, orbit, positionAu });
}
