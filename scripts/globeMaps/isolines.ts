// Marching squares on a grid that wraps in longitude, so that no contour has a seam.
import type { GeoPoint } from '@/drawing/sphere/encoding';
import type { Field } from './fields';
import { interpolatePoints } from './polygons';

const CELL_DEG = 0.5;
const COLUMN_COUNT = 360 / CELL_DEG;
const ROW_COUNT = 180 / CELL_DEG + 1;

export function getGridPoint(index: number): GeoPoint {
  return [
    (index % COLUMN_COUNT) * CELL_DEG - 180,
    Math.floor(index / COLUMN_COUNT) * CELL_DEG - 90,
  ];
}

export function sampleGrid(field: Field): Float64Array {
  return Float64Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_, index) => {
    const [longitudeDeg, latitudeDeg] = getGridPoint(index);
    // One value for each pole keeps every isoline closed.
    return field([Math.abs(latitudeDeg) === 90 ? 0 : longitudeDeg, latitudeDeg]);
  });
}

/** A grid edge that an isoline crosses, as the indices of its two ends. */
type Crossing = readonly [insideIndex: number, outsideIndex: number];

function interpolateCrossing(grid: Float64Array, level: number, crossing: Crossing): GeoPoint {
  const [inside, outside] = [getGridPoint(crossing[0]), getGridPoint(crossing[1])];
  const fraction = (level - grid[crossing[0]]!) / (grid[crossing[1]]! - grid[crossing[0]]!);
  return interpolatePoints(inside, outside, fraction);
}

/** Maps each crossing, by its string form, to the next one along its isoline. */
function linkCrossings(grid: Float64Array, level: number): Map<string, Crossing> {
  const links = new Map<string, Crossing>();
  for (let index = 0; index < grid.length - COLUMN_COUNT; index++) {
    const eastIndex = (index + 1) % COLUMN_COUNT === 0 ? index + 1 - COLUMN_COUNT : index + 1;
    const corners = [index, eastIndex, eastIndex + COLUMN_COUNT, index + COLUMN_COUNT];
    const entries: Crossing[] = [];
    const exits: Crossing[] = [];
    corners.forEach((from, cornerIndex) => {
      const to = corners[(cornerIndex + 1) % corners.length]!;
      if (grid[from]! >= level && grid[to]! < level) exits.push([from, to]);
      if (grid[from]! < level && grid[to]! >= level) entries.push([to, from]);
    });
    entries.forEach((entry, entryIndex) => links.set(String(entry), exits[entryIndex]!));
  }
  return links;
}

/** The closed rings along which `grid` equals `level`. A ring does not repeat its first point. */
export function traceIsolines(grid: Float64Array, level: number): GeoPoint[][] {
  const links = linkCrossings(grid, level);
  const rings: GeoPoint[][] = [];
  for (const startKey of links.keys()) {
    const ring: GeoPoint[] = [];
    let key = startKey;
    for (let next = links.get(key); next; next = links.get(key)) {
      links.delete(key);
      ring.push(interpolateCrossing(grid, level, next));
      key = String(next);
    }
    rings.push(ring);
  }
  return rings;
}
