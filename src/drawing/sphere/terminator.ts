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

/** Indigo, because black turns pale clouds a muddy grey. */
export const NIGHT_COLOR = '#050D32';

export const DEFAULT_TWILIGHT: TwilightProfile = [
  [26, '#341812', 0],
  [16, '#341812', 0.05],
  [9, '#2C1420', 0.16],
  [3, '#1C102A', 0.34],
  [-1, '#0F0E2E', 0.49],
  [-5, NIGHT_COLOR, 0.6],
  [-11, NIGHT_COLOR, 0.66],
];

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
    stops: createStops((x) => Math.abs(x - centreX) / radius),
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
