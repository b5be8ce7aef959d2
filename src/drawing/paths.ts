import { cosDeg, sinDeg } from '@/astronomy/math';

/** "x y" at an angle clockwise from the top, as on a clock. */
export function clockPoint(radius: number, angleDeg: number): string {
  return `${(radius * sinDeg(angleDeg)).toFixed(2)} ${(-radius * cosDeg(angleDeg)).toFixed(2)}`;
}

/** A clockwise arc about the centre. Drawn in two halves, so that it can be a whole circle. */
export function arcPath(radius: number, fromDeg: number, toDeg: number): string {
  const arcTo = (angleDeg: number): string =>
    `A${radius} ${radius} 0 0 1 ${clockPoint(radius, angleDeg)}`;
  return `M${clockPoint(radius, fromDeg)}${arcTo((fromDeg + toDeg) / 2)}${arcTo(toDeg)}`;
}

/** Many dots as one path: stroke it with round caps. */
export function dotsPath(points: readonly (readonly [number, number])[]): string {
  return points.map(([x, y]) => `M${x.toFixed(1)} ${y.toFixed(1)}h.01`).join('');
}
