import { cosDeg, sinDeg } from '@/astronomy/math';
import { seededRandom } from '../random';
import type { Shape } from '../shapes';
import type { Camera } from './camera';
import { mixColors } from './color';
import { drawDisc, SPHERE_RADIUS } from './disc';
import { DISC_PATH } from './pathWriter';

/** Colours by latitude, ascending from −90 to 90. */
export type BandProfile = readonly (readonly [latitudeDeg: number, color: string])[];

const BAND_WIDTH_DEG = 2;

/** One gradient. Exact for a camera over the equator, and close enough for any small globe. */
export function drawStraightBands(camera: Camera, profile: BandProfile): Shape {
  return drawDisc({
    kind: 'linearGradient',
    x1: 0,
    y1: SPHERE_RADIUS,
    x2: 0,
    y2: -SPHERE_RADIUS,
    stops: profile.map(([latitudeDeg, color]) => [
      (1 + sinDeg(Math.max(-90, latitudeDeg - camera.latitudeDeg))) / 2,
      color,
    ]),
  });
}

/** All that is visible north of `latitudeDeg`. The camera must be north of the equator. */
function buildNorthCapPath(camera: Camera, latitudeDeg: number): string {
  if (latitudeDeg >= 90) return '';
  const radius = SPHERE_RADIUS * cosDeg(latitudeDeg);
  const height = SPHERE_RADIUS * sinDeg(latitudeDeg);
  const limbY = -height / cosDeg(camera.latitudeDeg);
  if (limbY >= SPHERE_RADIUS) return DISC_PATH;

  const rx = radius.toFixed(3);
  const parallelArc = `A${rx} ${(radius * sinDeg(camera.latitudeDeg)).toFixed(3)} 0`;
  if (limbY <= -SPHERE_RADIUS) {
    const centreY = (-height * cosDeg(camera.latitudeDeg)).toFixed(3);
    return `M-${rx} ${centreY}${parallelArc} 0 0 ${rx} ${centreY}${parallelArc} 0 0 -${rx} ${centreY}Z`;
  }
  const x = Math.sqrt(SPHERE_RADIUS ** 2 - limbY ** 2).toFixed(3);
  const y = limbY.toFixed(3);
  const isNorthern = latitudeDeg > 0;
  const limbArc = `A${SPHERE_RADIUS} ${SPHERE_RADIUS} 0 ${Number(!isNorthern)} 0 -${x} ${y}`;
  return `M-${x} ${y}${parallelArc} ${Number(isNorthern)} 0 ${x} ${y}${limbArc}Z`;
}

/** Flat bands that follow the parallels. Each colour of `profile` starts at its latitude. */
export function drawSteppedBands(camera: Camera, profile: BandProfile): Shape[] {
  const capPaths = profile.map(([latitudeDeg]) => buildNorthCapPath(camera, latitudeDeg));
  // A band runs under the next to hide the seam. Whole caps would stack into a jagged limb.
  return profile.map(([, fill], index) => ({
    kind: 'path',
    d: `${capPaths[index]}${capPaths[index + 2] ?? ''}`,
    fill,
    fillRule: 'evenodd',
  }));
}

function sampleProfile(profile: BandProfile, latitudeDeg: number): string {
  const northIndex = profile.findIndex((stop) => stop[0] > latitudeDeg);
  const [southDeg, southColor] = profile[northIndex - 1]!;
  const [northDeg, northColor] = profile[northIndex]!;
  return mixColors(southColor, northColor, (latitudeDeg - southDeg) / (northDeg - southDeg));
}

/** Narrow bands that follow the parallels, each darkened at random by up to `contrast` (0 to 1). */
export function drawCurvedBands(camera: Camera, profile: BandProfile, contrast: number): Shape[] {
  const random = seededRandom(1655);
  const southDeg = camera.latitudeDeg - 90 - BAND_WIDTH_DEG / 2;
  const bandCount = Math.floor((90 - southDeg) / BAND_WIDTH_DEG);
  const bands = Array.from({ length: bandCount }, (_, index): BandProfile[number] => {
    const latitudeDeg = southDeg + index * BAND_WIDTH_DEG;
    const color = mixColors(sampleProfile(profile, latitudeDeg), '#000000', random() * contrast);
    return [latitudeDeg, color];
  });
  return drawSteppedBands(camera, bands);
}
