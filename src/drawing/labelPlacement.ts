// Greedy label placement. Every function is a worklet; see ellipse.ts for the coordinates.
import { convertPolarToPoint, type OrbitEllipse, type Point } from './ellipse';

const DIRECTION_COUNT = 24;
const RING_COUNT = 4;
const RING_SPACING = 9;

// An overlap outweighs any sum of the other costs.
const OVERLAP_COST = 1000;
const LINE_CROSSING_COST = 10;
const RING_COST = 2.5;

/** An axis-aligned rectangle centred on (x, y). */
export interface Box extends Point {
  halfWidth: number;
  halfHeight: number;
}

export interface Obstacles {
  /** Centred on the origin. A label must stay inside it. */
  frame: Box;
  /** A label must not overlap these. */
  boxes: Box[];
  /** A label crosses these only when every nearby candidate does. */
  segments: [Point, Point][];
  orbits: OrbitEllipse[];
}

export interface LabelRequest {
  anchor: Point;
  /** The minimum distance from `anchor` to the label's edge. */
  clearance: number;
  preferredRad: number;
  /** The cost of each radian of deviation from `preferredRad`. */
  deviationCost: number;
  halfWidth: number;
  halfHeight: number;
}

function overlapsBox(a: Box, b: Box): boolean {
  'worklet';
  return (
    Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
    Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight
  );
}

function exceedsFrame(box: Box, frame: Box): boolean {
  'worklet';
  return (
    Math.abs(box.x) + box.halfWidth > frame.halfWidth ||
    Math.abs(box.y) + box.halfHeight > frame.halfHeight
  );
}

/** A separating axis test on x, y and the segment's normal. */
function crossesSegment(box: Box, start: Point, end: Point): boolean {
  'worklet';
  const halfX = (end.x - start.x) / 2;
  const halfY = (end.y - start.y) / 2;
  const offsetX = start.x + halfX - box.x;
  const offsetY = start.y + halfY - box.y;
  return (
    Math.abs(offsetX) < box.halfWidth + Math.abs(halfX) &&
    Math.abs(offsetY) < box.halfHeight + Math.abs(halfY) &&
    Math.abs(offsetX * halfY - offsetY * halfX) <
      box.halfWidth * Math.abs(halfY) + box.halfHeight * Math.abs(halfX)
  );
}

/** Approximates the ellipse by a circle; the axes differ by at most 2.2% (Mercury). */
function crossesOrbit(box: Box, orbit: OrbitEllipse): boolean {
  'worklet';
  const x = Math.abs(box.x - orbit.centre.x);
  const y = Math.abs(box.y - orbit.centre.y);
  const minDistance = Math.hypot(Math.max(0, x - box.halfWidth), Math.max(0, y - box.halfHeight));
  const maxDistance = Math.hypot(x + box.halfWidth, y + box.halfHeight);
  return minDistance < orbit.semiMajorAxis && orbit.semiMinorAxis < maxDistance;
}

function computeCollisionCost(box: Box, obstacles: Obstacles): number {
  'worklet';
  const { frame, boxes, segments, orbits } = obstacles;
  if (exceedsFrame(box, frame) || boxes.some((other) => overlapsBox(box, other))) {
    return OVERLAP_COST;
  }
  const crossingCount =
    segments.filter((segment) => crossesSegment(box, segment[0], segment[1])).length +
    orbits.filter((orbit) => crossesOrbit(box, orbit)).length;
  return crossingCount * LINE_CROSSING_COST;
}

function createCandidate(request: LabelRequest, angleRad: number, ringIndex: number): Box {
  'worklet';
  const { anchor, clearance, halfWidth, halfHeight } = request;
  const extent = Math.hypot(halfWidth * Math.cos(angleRad), halfHeight * Math.sin(angleRad));
  const offset = convertPolarToPoint(clearance + extent + ringIndex * RING_SPACING, angleRad);
  return { x: anchor.x + offset.x, y: anchor.y + offset.y, halfWidth, halfHeight };
}

/** Returns the lowest-cost box among candidates on rings around `request.anchor`. */
export function placeLabel(request: LabelRequest, obstacles: Obstacles): Box {
  'worklet';
  let bestBox = createCandidate(request, request.preferredRad, 0);
  let bestCost = Infinity;
  for (let index = 0; index < DIRECTION_COUNT; index++) {
    // Directions alternate about the preferred one: 0, +1, −1, +2, −2 steps and so on.
    const deviationRad = (Math.ceil(index / 2) * 2 * Math.PI) / DIRECTION_COUNT;
    const angleRad = request.preferredRad + (index % 2 === 0 ? -deviationRad : deviationRad);
    for (let ringIndex = 0; ringIndex < RING_COUNT; ringIndex++) {
      const displacementCost = deviationRad * request.deviationCost + ringIndex * RING_COST;
      if (displacementCost >= bestCost) break;
      const box = createCandidate(request, angleRad, ringIndex);
      const cost = displacementCost + computeCollisionCost(box, obstacles);
      if (cost < bestCost) {
        bestBox = box;
        bestCost = cost;
      }
    }
  }
  return bestBox;
}
