import orbits from './data/orbits.json';
import { linear, type Vector } from './math';
import type { PlanetId } from './planets';
import { DAYS_PER_CENTURY, RAD_PER_DEG } from './units';

const KEPLER_TOLERANCE_RAD = 1e-10;
const MAX_NEWTON_STEPS = 30;

/** An ellipse about the Sun and a place on it, in the ecliptic frame of J2000. */
export interface KeplerOrbit {
  semiMajorAxisAu: number;
  eccentricity: number;
  perihelionLongitudeDeg: number;
  radiusAu: number;
  angleFromNodeRad: number;
  /** Unit vector to the ascending node. */
  node: Vector;
  /** Unit vector about which the planet moves anticlockwise. */
  normal: Vector;
}

export function eccentricAnomalyRad(meanAnomalyRad: number, eccentricity: number): number {
  let anomalyRad = meanAnomalyRad + eccentricity * Math.sin(meanAnomalyRad);
  for (let step = 0; step < MAX_NEWTON_STEPS; step++) {
    const errorRad = anomalyRad - eccentricity * Math.sin(anomalyRad) - meanAnomalyRad;
    if (Math.abs(errorRad) < KEPLER_TOLERANCE_RAD) break;
    anomalyRad -= errorRad / (1 - eccentricity * Math.cos(anomalyRad));
  }
  return anomalyRad;
}

export function keplerOrbit(planet: PlanetId, ttDays: number): KeplerOrbit {
  const elements = orbits[planet];
  const centuries = ttDays / DAYS_PER_CENTURY;
  const semiMajorAxisAu = linear(elements.a, centuries);
  const eccentricity = linear(elements.e, centuries);
  const perihelionLongitudeDeg = linear(elements.longPeri, centuries);
  const nodeRad = linear(elements.longNode, centuries) * RAD_PER_DEG;
  const inclinationRad = linear(elements.i, centuries) * RAD_PER_DEG;
  const meanAnomalyDeg = (linear(elements.L, centuries) - perihelionLongitudeDeg) % 360;

  const anomalyRad = eccentricAnomalyRad(meanAnomalyDeg * RAD_PER_DEG, eccentricity);
  const cosAnomaly = Math.cos(anomalyRad);
  const trueAnomalyRad = Math.atan2(
    Math.sqrt(1 - eccentricity * eccentricity) * Math.sin(anomalyRad),
    cosAnomaly - eccentricity,
  );
  const node = { x: Math.cos(nodeRad), y: Math.sin(nodeRad), z: 0 };
  const tilt = Math.sin(inclinationRad);

  return {
    semiMajorAxisAu,
    eccentricity,
    perihelionLongitudeDeg,
    radiusAu: semiMajorAxisAu * (1 - eccentricity * cosAnomaly),
    angleFromNodeRad: trueAnomalyRad + perihelionLongitudeDeg * RAD_PER_DEG - nodeRad,
    node,
    normal: { x: tilt * node.y, y: -tilt * node.x, z: Math.cos(inclinationRad) },
  };
}

export function orbitalPeriodDays(planet: PlanetId): number {
  return (360 / orbits[planet].L[1]!) * DAYS_PER_CENTURY;
}
