// Clips projected polygons at the limb by moving their hidden points onto it. This is over twice
// as fast as d3-geo's general circle clip, which alone would exceed a frame without a JIT.
import { SPHERE_RADIUS } from './disc';

export interface PathWriter {
  addVisiblePoint: (x: number, y: number) => void;
  addHiddenPoint: (x: number, y: number) => void;
  /** Returns the path data of the points added since the last call. They must run clockwise. */
  closePolygon: () => string;
}

const FULL_TURN_RAD = 2 * Math.PI;
const LIMB_STEP_RAD = 0.14;
/** Compensates for smoothing, which cuts the corners between limb points. */
const LIMB_RADIUS = SPHERE_RADIUS / Math.cos(LIMB_STEP_RAD / 2);
/** Far below any area that rounding or a sliver at the limb can produce. */
const MAX_INVERTED_AREA = -0.1 * SPHERE_RADIUS ** 2;

const HALF_DISC_ARC = `A${SPHERE_RADIUS} ${SPHERE_RADIUS} 0 0 1`;
export const DISC_PATH = `M0 ${SPHERE_RADIUS}${HALF_DISC_ARC} 0 ${-SPHERE_RADIUS}${HALF_DISC_ARC} 0 ${SPHERE_RADIUS}Z`;

/** A closed curve through the midpoints of a polygon's edges. `coordinates` alternates x and y. */
function buildSmoothPath(coordinates: readonly number[]): string {
  const { length } = coordinates;
  let x = coordinates[0]!;
  let y = coordinates[1]!;
  let doubleArea = 0;
  let path = `M${(x + coordinates[length - 2]!) >> 1} ${(y + coordinates[length - 1]!) >> 1}`;
  for (let index = 2; index <= length; index += 2) {
    const nextX = coordinates[index % length]!;
    const nextY = coordinates[(index + 1) % length]!;
    path += `Q${x} ${y} ${(x + nextX) >> 1} ${(y + nextY) >> 1}`;
    doubleArea += x * nextY - nextX * y;
    x = nextX;
    y = nextY;
  }
  // A polygon round the centre of the far side projects to its complement, running anticlockwise.
  return doubleArea / 2 < MAX_INVERTED_AREA ? `${path}Z${DISC_PATH}` : `${path}Z`;
}

export function createPathWriter(): PathWriter {
  let coordinates: number[] = [];
  let hasVisiblePoint = false;
  /** The azimuth of the last point if it is on the limb, otherwise null. */
  let limbAzimuthRad: number | null = null;
  let hiddenAzimuthRad = 0;

  function addLimbPoint(azimuthRad: number): void {
    limbAzimuthRad = azimuthRad;
    coordinates.push(
      (LIMB_RADIUS * Math.cos(azimuthRad)) | 0,
      (LIMB_RADIUS * Math.sin(azimuthRad)) | 0,
    );
  }

  function leaveLimb(): void {
    addLimbPoint(hiddenAzimuthRad);
    limbAzimuthRad = null;
  }

  return {
    addVisiblePoint(x, y) {
      if (limbAzimuthRad !== null) leaveLimb();
      hasVisiblePoint = true;
      coordinates.push(x | 0, y | 0);
    },
    addHiddenPoint(x, y) {
      const azimuthRad = Math.atan2(y, x);
      const turnCount = Math.round((hiddenAzimuthRad - azimuthRad) / FULL_TURN_RAD);
      hiddenAzimuthRad = azimuthRad + turnCount * FULL_TURN_RAD;
      if (limbAzimuthRad === null) return addLimbPoint(hiddenAzimuthRad);
      while (Math.abs(hiddenAzimuthRad - limbAzimuthRad) > LIMB_STEP_RAD) {
        addLimbPoint(limbAzimuthRad + Math.sign(hiddenAzimuthRad - limbAzimuthRad) * LIMB_STEP_RAD);
      }
    },
    closePolygon() {
      const path = hasVisiblePoint ? buildSmoothPath(coordinates) : '';
      coordinates = [];
      hasVisiblePoint = false;
      limbAzimuthRad = null;
      return path;
    },
  };
}
