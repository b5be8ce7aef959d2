import { sinDeg } from '@/astronomy/math';
import type { GradientStop, Shape } from '../shapes';
import { createCentredGradient, SPHERE_RADIUS } from './disc';
import { NIGHT_COLOR } from './terminator';

export interface Annulus {
  innerRadii: number;
  outerRadii: number;
}

export interface Ring extends Annulus {
  /** Evenly spaced from the inner edge to the outer edge. */
  colors: readonly string[];
  opacity: number;
}

/** A ring at least this opaque hides the globe behind it. */
const MIN_OCCLUDING_OPACITY = 0.7;
const BOUND = 3 * SPHERE_RADIUS;
/** Clockwise, so that an anticlockwise subpath cuts a hole under either clip rule. */
const BOUNDS_PATH = `M-${BOUND} -${BOUND}H${BOUND}V${BOUND}H-${BOUND}Z`;
/** Nested shadows of these widths, in planet radii, make a penumbra. */
const SHADOW_WIDTHS_RADII = [1.02, 1, 0.98];
const SHADOW_LAYER_OPACITY = 0.38;
const MAX_SHADOW_LENGTH_RADII = 20;

/** An arc from (−endX, 0) to (endX, 0). */
function buildHalfEllipse(endX: number, axisRatio: number, isClockwise: boolean): string {
  const rx = Math.abs(endX);
  return `A${rx} ${Math.round(rx * axisRatio)} 0 0 ${Number(isClockwise)} ${endX} 0`;
}

function scaleAnnulus({ innerRadii, outerRadii }: Annulus): [inner: number, outer: number] {
  return [Math.round(innerRadii * SPHERE_RADIUS), Math.round(outerRadii * SPHERE_RADIUS)];
}

function buildCirclePath(radius: number, isClockwise: boolean): string {
  return `M${-radius} 0${buildHalfEllipse(radius, 1, isClockwise)}${buildHalfEllipse(-radius, 1, isClockwise)}Z`;
}

export function buildAnnulusPath(annulus: Annulus): string {
  const [inner, outer] = scaleAnnulus(annulus);
  return buildCirclePath(outer, true) + buildCirclePath(inner, false);
}

/** A ring seen from above its plane. */
export function drawRing(ring: Ring): Shape {
  const { innerRadii, outerRadii, colors, opacity } = ring;
  const innerOffset = innerRadii / outerRadii;
  const createStop = (color: string, index: number): GradientStop => [
    innerOffset + ((1 - innerOffset) * index) / (colors.length - 1),
    color,
  ];
  const fill =
    colors.length === 1
      ? colors[0]
      : createCentredGradient(colors.map(createStop), outerRadii * SPHERE_RADIUS);
  return { kind: 'path', d: buildAnnulusPath(ring), fill, fillOpacity: opacity };
}

/** The globe's shadow seen from above the ring plane. The Sun's azimuth is east of the camera. */
export function drawRingShadow(
  rings: readonly Ring[],
  sunAzimuthDeg: number,
  sunLatitudeDeg: number,
): Shape {
  const lengthRadii = Math.min(MAX_SHADOW_LENGTH_RADII, 1 / Math.abs(sinDeg(sunLatitudeDeg)));
  const shapes = SHADOW_WIDTHS_RADII.map((widthRadii): Shape => {
    const halfWidth = widthRadii * SPHERE_RADIUS;
    return {
      kind: 'path',
      d: `M${-halfWidth} 0${buildHalfEllipse(halfWidth, lengthRadii, true)}Z`,
      fill: NIGHT_COLOR,
      fillOpacity: SHADOW_LAYER_OPACITY,
      transform: `rotate(${(-sunAzimuthDeg).toFixed(2)})`,
    };
  });
  return { kind: 'g', clip: rings.map(buildAnnulusPath).join(''), shapes };
}

/** Tilts `shapes` into the ring plane and hides what passes behind the globe. */
export function projectRingPlane(
  shapes: readonly Shape[],
  viewLatitudeDeg: number,
  discAxisRatio: number,
): Shape {
  const upperDiscPath = `M${SPHERE_RADIUS} 0${buildHalfEllipse(-SPHERE_RADIUS, discAxisRatio, false)}Z`;
  return {
    kind: 'g',
    clip: BOUNDS_PATH + upperDiscPath,
    shapes: [{ kind: 'g', transform: `scale(1 ${sinDeg(viewLatitudeDeg).toFixed(4)})`, shapes }],
  };
}

/** A clip that excludes the near halves of the rings that hide the globe, if there are any. */
export function buildOcclusionClip(
  rings: readonly Ring[],
  viewLatitudeDeg: number,
): string | undefined {
  const axisRatio = sinDeg(viewLatitudeDeg);
  const holes = rings
    .filter(({ opacity }) => opacity >= MIN_OCCLUDING_OPACITY)
    .map(scaleAnnulus)
    .map(([inner, outer]) => {
      const outerArc = buildHalfEllipse(outer, axisRatio, false);
      return `M${-outer} 0${outerArc}H${inner}${buildHalfEllipse(-inner, axisRatio, true)}Z`;
    });
  return holes.length > 0 ? BOUNDS_PATH + holes.join('') : undefined;
}
