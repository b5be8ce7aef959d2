import { sinDeg } from '@/astronomy/math';
import { RAD_PER_DEG } from '@/astronomy/units';
import { seededRandom } from '../random';
import type { Shape } from '../shapes';
import type { Camera } from './camera';
import { SPHERE_RADIUS } from './disc';

export type RoundFeature = readonly [
  longitudeEastDeg: number,
  latitudeDeg: number,
  radiusDeg: number,
];

/**
 * The area between two arcs that share their ends. A bulge of 1 is the feature's edge on the side
 * of the light, −1 its opposite edge, and 0 its diameter.
 */
export interface Crescent {
  bulges: readonly [number, number];
  color: string;
  opacity: number;
}

/** A feature's centre, and its foreshortened radii towards the light and across it. */
interface Frame {
  x: number;
  y: number;
  lightX: number;
  lightY: number;
  acrossX: number;
  acrossY: number;
}

const LIGHT_X = -0.8;
const LIGHT_Y = -0.6;
/** The control-point distance at which one cubic Bézier approximates a half circle. */
const HALF_CIRCLE_HANDLE = 4 / 3;

function projectFeature(camera: Camera, feature: RoundFeature): Frame | null {
  const centre = camera.projectPoint(feature[0], feature[1]);
  if (!centre) return null;
  const unitX = centre[0] / SPHERE_RADIUS;
  const unitY = centre[1] / SPHERE_RADIUS;
  const depth = Math.sqrt(Math.max(0, 1 - unitX * unitX - unitY * unitY));
  const radiusRad = feature[2] * RAD_PER_DEG;
  // A flat feature this near the limb would protrude from the disc.
  if (depth < 2.4 * radiusRad) return null;

  const radius = radiusRad * SPHERE_RADIUS;
  const lightShrink = (LIGHT_X * unitX + LIGHT_Y * unitY) / (1 + depth);
  const acrossShrink = (LIGHT_X * unitY - LIGHT_Y * unitX) / (1 + depth);
  return {
    x: Math.round(centre[0]),
    y: Math.round(centre[1]),
    lightX: radius * (LIGHT_X - lightShrink * unitX),
    lightY: radius * (LIGHT_Y - lightShrink * unitY),
    acrossX: Math.round(radius * (-LIGHT_Y - acrossShrink * unitX)),
    acrossY: Math.round(radius * (LIGHT_X - acrossShrink * unitY)),
  };
}

function buildArc(frame: Frame, bulge: number, direction: 1 | -1): string {
  const handleX = Math.round(frame.lightX * bulge * HALF_CIRCLE_HANDLE);
  const handleY = Math.round(frame.lightY * bulge * HALF_CIRCLE_HANDLE);
  const endX = 2 * direction * frame.acrossX;
  const endY = 2 * direction * frame.acrossY;
  return `c${handleX} ${handleY} ${handleX + endX} ${handleY + endY} ${endX} ${endY}`;
}

function buildCrescentPath(frame: Frame, { bulges }: Crescent): string {
  const start = `M${frame.x - frame.acrossX} ${frame.y - frame.acrossY}`;
  return `${start}${buildArc(frame, bulges[0], 1)}${buildArc(frame, bulges[1], -1)}z`;
}

/** Shades craters or mountains, with one path for each of `crescents`. */
export function drawRelief(
  camera: Camera,
  features: readonly RoundFeature[],
  crescents: readonly Crescent[],
): Shape[] {
  const frames = features
    .map((feature) => projectFeature(camera, feature))
    .filter((frame) => frame !== null);
  if (frames.length === 0) return [];
  return crescents.map((crescent) => ({
    kind: 'path',
    d: frames.map((frame) => buildCrescentPath(frame, crescent)).join(''),
    fill: crescent.color,
    fillOpacity: crescent.opacity,
  }));
}

/** A jittered Fibonacci lattice looks random but keeps craters from piling up. */
const GOLDEN_ANGLE_DEG = 137.508;
const SCATTER_JITTER_DEG = 5.5;

interface CraterField {
  seed: number;
  count: number;
  minRadiusDeg: number;
  maxRadiusDeg: number;
  maxLatitudeDeg: number;
}

/** Unnamed craters, spread evenly south of `maxLatitudeDeg`. Small ones are the most common. */
export function scatterCraters(field: CraterField): RoundFeature[] {
  const random = seededRandom(field.seed);
  const sineRange = 1 + sinDeg(field.maxLatitudeDeg);
  return Array.from({ length: field.count }, (_, index) => [
    (index * GOLDEN_ANGLE_DEG + random() * SCATTER_JITTER_DEG) % 360,
    Math.asin(((index + 0.5) / field.count) * sineRange - 1) / RAD_PER_DEG +
      (random() - 0.5) * SCATTER_JITTER_DEG,
    field.minRadiusDeg + (field.maxRadiusDeg - field.minRadiusDeg) * random() ** 4,
  ]);
}
