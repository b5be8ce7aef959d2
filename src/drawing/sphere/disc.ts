import type { Gradient, GradientStop, Shape, Style } from '../shapes';

/** Large enough for integer coordinates, which are much faster to format than fractions. */
export const SPHERE_RADIUS = 1000;

export function drawDisc(fill: Style['fill'], radius = SPHERE_RADIUS): Shape {
  return { kind: 'circle', cx: 0, cy: 0, r: radius, fill };
}

export function createCentredGradient(
  stops: readonly GradientStop[],
  radius = SPHERE_RADIUS,
): Gradient {
  return { kind: 'radialGradient', cx: 0, cy: 0, r: radius, stops };
}
