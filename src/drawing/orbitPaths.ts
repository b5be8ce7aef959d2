// SVG path data for the orbit diagram's annotations. Worklets, in the coordinates of ellipse.ts.
import { computeRadius, convertPolarToPoint, formatPoint, type OrbitEllipse } from './ellipse';

const TRAIL_SWEEP_RAD = 1.7;
const TRAIL_SEGMENT_COUNT = 28;

/** The shortest signed rotation from `fromRad` to `toRad`, in [−π, π]. */
export function computeSweepRad(fromRad: number, toRad: number): number {
  'worklet';
  return Math.atan2(Math.sin(toRad - fromRad), Math.cos(toRad - fromRad));
}

/** A closed outline that tapers from `width` at the planet to zero along its past positions. */
export function buildTrailPath(orbit: OrbitEllipse, width: number): string {
  'worklet';
  const outerEdge: string[] = [];
  const innerEdge: string[] = [];
  for (let index = 0; index <= TRAIL_SEGMENT_COUNT; index++) {
    const fraction = index / TRAIL_SEGMENT_COUNT;
    const angleRad = orbit.positionRad + fraction * TRAIL_SWEEP_RAD;
    const radius = computeRadius(orbit, angleRad);
    const halfWidth = (width / 2) * (1 - fraction);
    outerEdge.push(formatPoint(convertPolarToPoint(radius + halfWidth, angleRad)));
    innerEdge.push(formatPoint(convertPolarToPoint(radius - halfWidth, angleRad)));
  }
  return `M${outerEdge.join('L')}L${innerEdge.reverse().join('L')}Z`;
}

/** The two sides of the Earth–Sun–planet angle. */
export function buildRaysPath(earth: OrbitEllipse, planet: OrbitEllipse): string {
  'worklet';
  return `M${formatPoint(earth.position)}L0 0L${formatPoint(planet.position)}`;
}

export function buildSignalPath(earth: OrbitEllipse, planet: OrbitEllipse): string {
  'worklet';
  return `M${formatPoint(earth.position)}L${formatPoint(planet.position)}`;
}

/** The arc of the Earth–Sun–planet angle at `radius` from the Sun. */
export function buildAnglePath(earth: OrbitEllipse, planet: OrbitEllipse, radius: number): string {
  'worklet';
  const sweepFlag = computeSweepRad(earth.positionRad, planet.positionRad) > 0 ? 1 : 0;
  const start = formatPoint(convertPolarToPoint(radius, earth.positionRad));
  const end = formatPoint(convertPolarToPoint(radius, planet.positionRad));
  return `M${start}A${radius.toFixed(2)} ${radius.toFixed(2)} 0 0 ${sweepFlag} ${end}`;
}
