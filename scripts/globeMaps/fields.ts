import { centredModulo, cosDeg, sinDeg } from '@/astronomy/math';
import type { GeoPoint } from '@/drawing/sphere/encoding';
import type { RoundFeature } from '@/drawing/sphere/relief';
import { createNoise } from './noise';

/** The strength of a tint at each point of the sphere. */
export type Field = (point: GeoPoint) => number;

/** A strength, then the circles along the region's spine. */
export type Region = readonly [strength: number, ...spine: RoundFeature[]];

export interface Vortex {
  centre: GeoPoint;
  radiusDeg: number;
  /** Rotation at the centre; positive is clockwise. */
  twistDeg: number;
  /** Width divided by height. */
  aspectRatio: number;
}

/** Rises smoothly from 0 at `from` to 1 at `to`; `to` may be the smaller. */
export function smoothStep(from: number, to: number, value: number): number {
  const fraction = Math.max(0, Math.min(1, (value - from) / (to - from)));
  return fraction * fraction * (3 - 2 * fraction);
}

export function evaluateGaussian(offset: number, width: number): number {
  return Math.exp(-((offset / width) ** 2));
}

/** Degrees of arc east and north from `origin` to `point`, in a local flat approximation. */
function getOffsetDeg(point: GeoPoint, origin: GeoPoint | RoundFeature): [number, number] {
  return [centredModulo(point[0] - origin[0], 360) * cosDeg(point[1]), point[1] - origin[1]];
}

/** The signed distance to the tapered capsule between two circles: negative inside. */
function getCapsuleDistanceDeg(point: GeoPoint, start: RoundFeature, end: RoundFeature): number {
  const [x, y] = getOffsetDeg(point, start);
  const axisX = centredModulo(end[0] - start[0], 360) * cosDeg(point[1]);
  const axisY = end[1] - start[1];
  const projection = (x * axisX + y * axisY) / (axisX * axisX + axisY * axisY || 1);
  const fraction = Math.max(0, Math.min(1, projection));
  const radiusDeg = start[2] + (end[2] - start[2]) * fraction;
  return Math.sqrt((x - axisX * fraction) ** 2 + (y - axisY * fraction) ** 2) - radiusDeg;
}

/** The strongest of `regions` at `point`. Edges fade over `featherDeg` to either side. */
export function sampleRegions(
  regions: readonly Region[],
  point: GeoPoint,
  featherDeg: number,
): number {
  let maximum = 0;
  for (const [strength, ...spine] of regions) {
    spine.forEach((start, index) => {
      const distanceDeg = getCapsuleDistanceDeg(point, start, spine[index + 1] ?? start);
      maximum = Math.max(maximum, strength * smoothStep(featherDeg, -featherDeg, distanceDeg));
    });
  }
  return maximum;
}

/** Returns a function that displaces points by noise, which roughens the edges of regions. */
export function createWarp(
  seed: number,
  frequency: number,
  amplitudeDeg: number,
): (point: GeoPoint) => GeoPoint {
  const eastNoise = createNoise({ seed, frequency, octaveCount: 4 });
  const northNoise = createNoise({ seed: seed + 1, frequency, octaveCount: 4 });
  return (point) => [
    point[0] + (amplitudeDeg * eastNoise(point)) / Math.max(0.2, cosDeg(point[1])),
    point[1] + amplitudeDeg * northNoise(point),
  ];
}

/** Rotates `point` about each vortex in turn, so that a field sampled there curls into spirals. */
export function applyVortices(point: GeoPoint, vortices: readonly Vortex[]): GeoPoint {
  let [longitudeDeg, latitudeDeg] = point;
  for (const { centre, radiusDeg, twistDeg, aspectRatio } of vortices) {
    const y = latitudeDeg - centre[1];
    if (Math.abs(y) > 3 * radiusDeg) continue;
    const eastScale = cosDeg(centre[1]) / aspectRatio;
    const x = centredModulo(longitudeDeg - centre[0], 360) * eastScale;
    if (Math.abs(x) > 3 * radiusDeg) continue;
    const angleDeg = twistDeg * evaluateGaussian(Math.hypot(x, y), radiusDeg);
    longitudeDeg = centre[0] + (x * cosDeg(angleDeg) - y * sinDeg(angleDeg)) / eastScale;
    latitudeDeg = centre[1] + x * sinDeg(angleDeg) + y * cosDeg(angleDeg);
  }
  return [longitudeDeg, latitudeDeg];
}
