import { geoArea, geoCentroid, geoDistance } from 'd3-geo';
import type { Polygon } from 'geojson';
import { presimplify, sphericalTriangleArea } from 'topojson-simplify';
import { centredModulo } from '@/astronomy/math';
import { MAX_DELTA_DEG, QUANTUM_DEG, type GeoPoint } from '@/drawing/sphere/encoding';

const MIN_RING_POINT_COUNT = 4;

export function createPolygon(ring: readonly GeoPoint[]): Polygon {
  return { type: 'Polygon', coordinates: [[...ring, ring[0]!]] };
}

export function interpolatePoints(from: GeoPoint, to: GeoPoint, fraction: number): GeoPoint {
  return [
    from[0] + centredModulo(to[0] - from[0], 360) * fraction,
    from[1] + (to[1] - from[1]) * fraction,
  ];
}

export function quantizePoint([longitudeDeg, latitudeDeg]: GeoPoint): GeoPoint {
  const quantize = (angleDeg: number): number => Math.round(angleDeg / QUANTUM_DEG) * QUANTUM_DEG;
  return [centredModulo(quantize(longitudeDeg), 360), quantize(latitudeDeg)];
}

/** The larger of the differences in longitude and latitude. */
export function getDeltaDeg(from: GeoPoint, to: GeoPoint): number {
  return Math.max(Math.abs(centredModulo(to[0] - from[0], 360)), Math.abs(to[1] - from[1]));
}

/** Keeps the `pointCount` most significant points of all the contours (Visvalingam). */
export function simplifyContours(contours: GeoPoint[][][], pointCount: number): GeoPoint[][][] {
  const weightedContours = contours.map((rings) => {
    const arcs = rings.map((ring) => [...ring, ring[0]!]);
    const topology = presimplify({ type: 'Topology', objects: {}, arcs }, sphericalTriangleArea);
    return topology.arcs.map((arc) => arc.slice(1));
  });
  const weights = weightedContours
    .flat(2)
    .map((point) => point[2]!)
    .filter(Number.isFinite)
    .sort((a, b) => b - a);
  const minWeight = weights[pointCount] ?? 0;
  return weightedContours.map((rings) =>
    rings
      .map((ring) =>
        ring
          .filter((point) => point[2]! > minWeight)
          .map((point): GeoPoint => [point[0]!, point[1]!]),
      )
      .filter((ring) => ring.length >= MIN_RING_POINT_COUNT),
  );
}

function subdivideEdges(ring: readonly GeoPoint[]): GeoPoint[] {
  return ring.flatMap((from, index) => {
    const to = ring[(index + 1) % ring.length]!;
    const length = Math.ceil(getDeltaDeg(from, to) / MAX_DELTA_DEG);
    return Array.from({ length }, (_, step) =>
      quantizePoint(interpolatePoints(from, to, step / length)),
    );
  });
}

/**
 * Makes a ring encodable: quantized, with short edges, and clockwise round its smaller side.
 * It starts near its centroid, which keeps its bounding radius small.
 */
export function normalizeRing(ring: readonly GeoPoint[]): GeoPoint[] {
  const points = subdivideEdges(ring.map(quantizePoint));
  if (geoArea(createPolygon(points)) > 2 * Math.PI) points.reverse();
  const centroid = geoCentroid(createPolygon(points));
  const distances = points.map((point) => geoDistance(point, centroid));
  const startIndex = distances.indexOf(Math.min(...distances));
  return [...points.slice(startIndex), ...points.slice(0, startIndex)];
}
