import { cosDeg, sinDeg, type Vector } from '@/astronomy/math';
import type { Shape } from '../shapes';
import { createCentredGradient, drawDisc, SPHERE_RADIUS } from './disc';

/** How far an atmosphere's glow extends, in planet radii. */
export const GLOW_EXTENT_RADII = 1.05;

const LIGHT_DIRECTION_DEG = 217;
const BACKLIGHT_OFFSET = 0.05 * SPHERE_RADIUS;
const HIGHLIGHT_OFFSET = 0.42 * SPHERE_RADIUS;

export function drawLimbDarkening(color: string, opacity: number): Shape {
  return drawDisc(
    createCentredGradient([
      [0.3, color, 0],
      [0.6, color, 0.11 * opacity],
      [0.8, color, 0.32 * opacity],
      [0.92, color, 0.6 * opacity],
      [1, color, opacity],
    ]),
  );
}

/** Light from the screen's upper left, for a sphere that will be rotated by `rollDeg`. */
export function drawFixedLight(color: string, rollDeg: number): Shape {
  return drawDisc({
    kind: 'radialGradient',
    cx: Math.round(HIGHLIGHT_OFFSET * cosDeg(LIGHT_DIRECTION_DEG - rollDeg)),
    cy: Math.round(HIGHLIGHT_OFFSET * sinDeg(LIGHT_DIRECTION_DEG - rollDeg)),
    r: SPHERE_RADIUS + HIGHLIGHT_OFFSET,
    stops: [
      [0, '#FFFFFF', 0.08],
      [0.45, '#FFFFFF', 0],
      [0.46, color, 0],
      [0.66, color, 0.14],
      [0.84, color, 0.42],
      [1, color, 0.76],
    ],
  });
}

/** Haze inside the limb and a glow outside it. `opacity` is the value at the limb. */
export function drawAtmosphere({ color, opacity }: { color: string; opacity: number }): Shape {
  const radius = SPHERE_RADIUS * GLOW_EXTENT_RADII;
  const limbOffset = 1 / GLOW_EXTENT_RADII;
  const stops = [
    [limbOffset - 0.2, color, 0],
    [limbOffset - 0.07, color, 0.16 * opacity],
    [limbOffset - 0.02, color, 0.5 * opacity],
    [limbOffset, color, opacity],
    [limbOffset + 0.008, color, 0.42 * opacity],
    [limbOffset + 0.022, color, 0.14 * opacity],
    [1, color, 0],
  ] as const;
  return drawDisc(createCentredGradient(stops, radius), radius);
}

/** The rim that an atmosphere scatters forward when `sun` is behind the globe (`sun.z` < 0). */
export function drawBacklight(sun: Vector, color: string): Shape[] {
  if (sun.z >= 0) return [];
  const opacity = sun.z ** 2;
  // Centred away from the Sun, so that the rim is widest on the sunward limb.
  const rim = drawDisc({
    kind: 'radialGradient',
    cx: Math.round(-sun.x * BACKLIGHT_OFFSET),
    cy: Math.round(-sun.y * BACKLIGHT_OFFSET),
    r: Math.round(SPHERE_RADIUS + Math.hypot(sun.x, sun.y) * BACKLIGHT_OFFSET),
    stops: [
      [0.86, color, 0],
      [0.94, color, 0.1 * opacity],
      [0.98, color, 0.36 * opacity],
      [1, color, 0.9 * opacity],
    ],
  });
  return [rim, drawAtmosphere({ color, opacity: 0.7 * opacity ** 3 })];
}
