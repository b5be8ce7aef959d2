import { geoDistance, geoOrthographic, type GeoStream } from 'd3-geo';
import { RAD_PER_DEG } from '@/astronomy/units';
import { SPHERE_RADIUS } from './disc';
import {
  decodeBoundingRadiusDeg,
  decodeFirstPoint,
  decodePoints,
  SEQUENCE_SEPARATOR,
  WHOLE_SPHERE,
  type GeoPoint,
} from './encoding';

export type ScreenPoint = readonly [x: number, y: number];

/** An orthographic view of a sphere of `SPHERE_RADIUS`, north up. */
export interface Camera {
  latitudeDeg: number;
  /** Returns path data for the visible part of an encoded contour. Fill it even-odd. */
  projectContour: (contour: string) => string;
  /** Returns null for a point on the far side. */
  projectPoint: (...point: GeoPoint) => ScreenPoint | null;
}

/** A closed curve through the midpoints of a polygon's edges. `coordinates` alternates x and y. */
function buildSmoothPath(coordinates: readonly number[]): string {
  const { length } = coordinates;
  if (length === 0) return '';
  let x = coordinates[0]!;
  let y = coordinates[1]!;
  let path = `M${(x + coordinates[length - 2]!) >> 1} ${(y + coordinates[length - 1]!) >> 1}`;
  for (let index = 2; index <= length; index += 2) {
    const nextX = coordinates[index % length]!;
    const nextY = coordinates[(index + 1) % length]!;
    path += `Q${x} ${y} ${(x + nextX) >> 1} ${(y + nextY) >> 1}`;
    x = nextX;
    y = nextY;
  }
  return `${path}Z`;
}

function streamPolygon(sequence: string, stream: GeoStream): void {
  stream.polygonStart();
  stream.lineStart();
  decodePoints(sequence, (longitudeDeg, latitudeDeg) => stream.point(longitudeDeg, latitudeDeg));
  stream.lineEnd();
  stream.polygonEnd();
}

export function createCamera(centre: GeoPoint): Camera {
  let coordinates: number[] = [];
  let path = '';
  const output: GeoStream = {
    point(x, y) {
      coordinates.push(Math.round(x), Math.round(y));
    },
    lineStart() {
      coordinates = [];
    },
    lineEnd() {
      path += buildSmoothPath(coordinates);
    },
    polygonStart() {},
    polygonEnd() {},
  };
  const projection = geoOrthographic()
    .scale(SPHERE_RADIUS)
    .translate([0, 0])
    .rotate([-centre[0], -centre[1]])
    .precision(0);
  const clippedStream = projection.stream(output);
  // Clipping doubles the cost of a point, so polygons that cannot reach the limb bypass it.
  const unclippedStream = projection.preclip((stream) => stream).stream(output);

  function projectSequence(sequence: string): void {
    if (sequence === WHOLE_SPHERE) return clippedStream.sphere?.();
    const distanceDeg = geoDistance(centre, decodeFirstPoint(sequence)) / RAD_PER_DEG;
    const radiusDeg = decodeBoundingRadiusDeg(sequence);
    if (distanceDeg + radiusDeg < 90) streamPolygon(sequence, unclippedStream);
    else if (distanceDeg - radiusDeg < 90) streamPolygon(sequence, clippedStream);
  }

  return {
    latitudeDeg: centre[1],
    projectContour(contour) {
      path = '';
      contour.split(SEQUENCE_SEPARATOR).forEach(projectSequence);
      return path;
    },
    projectPoint(longitudeDeg, latitudeDeg) {
      coordinates = [];
      clippedStream.point(longitudeDeg, latitudeDeg);
      return coordinates.length > 0 ? [coordinates[0]!, coordinates[1]!] : null;
    },
  };
}
