import { geoContains } from 'd3-geo';
import {
  encodePoints,
  SEQUENCE_SEPARATOR,
  WHOLE_SPHERE,
  type GeoPoint,
} from '@/drawing/sphere/encoding';
import type { Detail } from '@/drawing/worlds/world';
import type { Field } from './fields';
import { getGridPoint, sampleGrid, traceIsolines } from './isolines';
import { createPolygon, normalizeRing, simplifyContours } from './polygons';

interface Resolution {
  /** Ascending field values, one for each contour. */
  levels: readonly number[];
  /** The budget that all the contours share. */
  pointCount: number;
}

/** A tint that omits a level of detail is not drawn at it. */
export type TintSource = { field: Field } & Partial<Record<Detail, Resolution>>;
export type TintSources = Record<string, TintSource>;

const PROBE_COUNT = 101;

/** Whether an even-odd fill of `rings` covers the values below `level`, by a vote of probes. */
function isFillInverted(rings: GeoPoint[][], grid: Float64Array, level: number): boolean {
  const polygons = rings.map(createPolygon);
  const mismatches = Array.from({ length: PROBE_COUNT }, (_, probeIndex) =>
    Math.floor((probeIndex * grid.length) / PROBE_COUNT),
  ).filter((index) => {
    const depth = polygons.filter((polygon) => geoContains(polygon, getGridPoint(index))).length;
    const isFilled = depth % 2 === 1;
    const isInside = grid[index]! >= level;
    return isFilled !== isInside;
  });
  return mismatches.length > PROBE_COUNT / 2;
}

function buildContours(grid: Float64Array, { levels, pointCount }: Resolution): string[] {
  const isolines = levels.map((level) => traceIsolines(grid, level));
  return simplifyContours(isolines, pointCount)
    .map((contour, index) => {
      const rings = contour.map(normalizeRing);
      const sequences = rings.map(encodePoints);
      if (isFillInverted(rings, grid, levels[index]!)) sequences.push(WHOLE_SPHERE);
      return sequences.join(SEQUENCE_SEPARATOR);
    })
    .filter((contour) => contour !== '');
}

export function buildTintMaps(sources: TintSources): Record<Detail, Record<string, string[]>> {
  const maps: Record<Detail, Record<string, string[]>> = { small: {}, large: {} };
  for (const [name, { field, small, large }] of Object.entries(sources)) {
    const grid = sampleGrid(field);
    maps.small[name] = small ? buildContours(grid, small) : [];
    maps.large[name] = large ? buildContours(grid, large) : [];
  }
  return maps;
}
