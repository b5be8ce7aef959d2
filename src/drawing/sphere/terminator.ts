// The night side is one gradient, so that it is smooth and cheap to redraw. The terminator projects
// to half an ellipse; the gradient follows the circle that fits it to within 3% of the radius.
import { atan2Deg, sinDeg, type Vector } from '@/astronomy/math';
import type { Gradient, GradientStop, Shape } from '../shapes';
import { drawDisc, SPHERE_RADIUS } from './disc';

/** The overlay's colour by solar elevation, descending from day to night. */
export type TwilightProfile = readonly (readonly [
  elevationDeg: number,
  color: string,
  opacity: number,
])[];

export const NIGHT_COLOR = '#050D32';

/**
 * Darkest just past the terminator and lighter towards midnight, so that a globe seen from its
 * night side keeps its colours and its round shape.
 */
export function createTwilightProfile(nightColor = NIGHT_COLOR): TwilightProfile {
  return [
    [26, nightColor, 0],
    [16, nightColor, 0.05],
    [9, nightColor, 0.16],
    [3, nightColor, 0.34],
    [-1, nightColor, 0.5],
    [-5, nightColor, 0.63],
    [-12, nightColor, 0.72],
    [-30, nightColor, 0.7],
    [-50, nightColor, 0.61],
    [-60, nightColor, 0.57],
    [-70, nightColor, 0.545],
    [-80, nightColor, 0.535],
  ];
}

/** The circle meets the ellipse on the Sun's axis and at this distance from it. */
const FIT_HEIGHT_RADII = 0.85;
/** Below this sagitta the circle is too large to render precisely, and a line fits as well. */
const MIN_SAGITTA_RADII = 0.01;
/** Covers the globe's antialiased edge. */
const EDGE_OVERLAP = 3;

/** A gradient for a Sun in the +x direction, `phaseDeg` from the line of sight. */
function createTwilightGradient(phaseDeg: number, profile: TwilightProfile): Gradient {
  const getAxisX = (elevationDeg: number): number =>
    sinDeg(Math.max(-90, Math.min(90, phaseDeg - 90 + elevationDeg)));
  // The small linear term keeps stops distinct when their elevations lie beyond the limb.
  const createStops = (getOffset: (x: number) => number): GradientStop[] =>
    profile
      .map(([elevationDeg, color, opacity]): GradientStop => {
        return [getOffset(getAxisX(elevationDeg) + elevationDeg / 2000), color, opacity];
      })
      .filter(([offset]) => offset >= 0)
      .sort((a, b) => a[0] - b[0]);

  const terminatorX = getAxisX(0);
  const sagitta = -terminatorX * (1 - Math.sqrt(1 - FIT_HEIGHT_RADII ** 2));
  if (Math.abs(sagitta) < MIN_SAGITTA_RADII) {
    const stops = createStops((x) => (x + 1) / 2);
    return { kind: 'linearGradient', x1: -SPHERE_RADIUS, y1: 0, x2: SPHERE_RADIUS, y2: 0, stops };
  }
  const centreX = terminatorX + (FIT_HEIGHT_RADII ** 2 + sagitta ** 2) / (2 * sagitta);
  const radius = Math.abs(centreX) + 1.1;
  return {
    kind: 'radialGradient',
    cx: Math.round(centreX * SPHERE_RADIUS),
    cy: 0,
    r: Math.round(radius * SPHERE_RADIUS),
    // A stop beyond the centre has a negative offset and is dropped.
    stops: createStops((x) => (Math.sign(terminatorX) * (x - centreX)) / radius),
  };
}

/** `sun` points at the Sun: x to the right, y down and z towards the viewer. */
export function drawTwilight(sun: Vector, profile: TwilightProfile): Shape {
  const phaseDeg = atan2Deg(Math.hypot(sun.x, sun.y), sun.z);
  return {
    ...drawDisc(createTwilightGradient(phaseDeg, profile), SPHERE_RADIUS + EDGE_OVERLAP),
    transform: `rotate(${atan2Deg(sun.y, sun.x).toFixed(2)})`,
  };
}
