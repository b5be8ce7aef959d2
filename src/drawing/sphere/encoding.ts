// The text format of worlds/data. A contour is a space-separated list of point sequences. Each is
// its bounding radius (1 digit), its first point (4) and a delta to every later point (2 each).
import { geoDistance, type GeoStream } from 'd3-geo';
import { centredModulo, modulo } from '@/astronomy/math';
import { RAD_PER_DEG } from '@/astronomy/units';

export type GeoPoint = [longitudeEastDeg: number, latitudeDeg: number];

export const QUANTUM_DEG = 0.375;
export const SEQUENCE_SEPARATOR = ' ';
/** Stands for the sphere's outline, which inverts an even-odd fill. */
export const WHOLE_SPHERE = '!';

const FIRST_CHAR_CODE = 35;
const RADIX = 91;
const MAX_DELTA = 45;
const ZERO_DELTA_CHAR_CODE = FIRST_CHAR_CODE + MAX_DELTA;
const HEADER_LENGTH = 5;
const RADIUS_QUANTUM_DEG = 2;

export const MAX_DELTA_DEG = MAX_DELTA * QUANTUM_DEG;

function decodeDigit(sequence: string, index: number): number {
  return sequence.charCodeAt(index) - FIRST_CHAR_CODE;
}

function decodeAngleDeg(sequence: string, index: number): number {
  return (decodeDigit(sequence, index) * RADIX + decodeDigit(sequence, index + 1)) * QUANTUM_DEG;
}

/** No point of `sequence` is farther than this from its first point. */
export function decodeBoundingRadiusDeg(sequence: string): number {
  return decodeDigit(sequence, 0) * RADIUS_QUANTUM_DEG;
}

export function decodeFirstPoint(sequence: string): GeoPoint {
  return [decodeAngleDeg(sequence, 1), decodeAngleDeg(sequence, 3) - 90];
}

/** Sends each point to `stream`, allocating nothing. Longitudes are not normalised. */
export function decodePoints(sequence: string, stream: Pick<GeoStream, 'point'>): void {
  let [longitudeDeg, latitudeDeg] = decodeFirstPoint(sequence);
  stream.point(longitudeDeg, latitudeDeg);
  for (let index = HEADER_LENGTH; index < sequence.length; index += 2) {
    longitudeDeg += (sequence.charCodeAt(index) - ZERO_DELTA_CHAR_CODE) * QUANTUM_DEG;
    latitudeDeg += (sequence.charCodeAt(index + 1) - ZERO_DELTA_CHAR_CODE) * QUANTUM_DEG;
    stream.point(longitudeDeg, latitudeDeg);
  }
}

function encodeAngle(angleDeg: number): number[] {
  const quantumCount = angleDeg / QUANTUM_DEG;
  return [Math.floor(quantumCount / RADIX), quantumCount % RADIX];
}

function encodeDelta(deltaDeg: number): number {
  if (Math.abs(deltaDeg) > MAX_DELTA_DEG) {
    throw new RangeError(`deltaDeg ${deltaDeg} is outside ±${MAX_DELTA_DEG}`);
  }
  return deltaDeg / QUANTUM_DEG + MAX_DELTA;
}

/** `points` must be non-empty, and their coordinates multiples of `QUANTUM_DEG`. */
export function encodePoints(points: readonly GeoPoint[]): string {
  const first = points[0]!;
  const radiusDeg = Math.max(...points.map((point) => geoDistance(first, point))) / RAD_PER_DEG;
  const deltas = points.slice(1).flatMap(([longitudeDeg, latitudeDeg], index) => {
    const previous = points[index]!;
    return [centredModulo(longitudeDeg - previous[0], 360), latitudeDeg - previous[1]];
  });
  const digits = [
    Math.ceil(radiusDeg / RADIUS_QUANTUM_DEG),
    ...encodeAngle(modulo(first[0], 360)),
    ...encodeAngle(first[1] + 90),
    ...deltas.map(encodeDelta),
  ];
  return String.fromCharCode(...digits.map((digit) => digit + FIRST_CHAR_CODE));
}
