// A 24-hour dial with noon at the top. Each hand is drawn at noon, to be turned as a layer.
import type { PlanetId } from '@/astronomy';
import { DEG_PER_HOUR } from '@/astronomy/units';
import { SKY } from '@/constants/colors';
import { arcPath, clockPoint } from './paths';
import { centredDrawing, type Drawing, type Gradient } from './shapes';

const RING_RADIUS = 90;
export const TWILIGHT = '#E8845A';

const DAY_TO_NIGHT: Gradient = {
  kind: 'linearGradient',
  x1: 0,
  y1: -RING_RADIUS,
  x2: 0,
  y2: RING_RADIUS,
  stops: [
    [0, SKY.sunlight],
    [0.34, SKY.sunlight],
    [0.49, TWILIGHT],
    [0.6, SKY.track],
    [1, SKY.track],
  ],
};

export function dialAngleDeg(stretchedHours: number): number {
  return (stretchedHours - 12) * DEG_PER_HOUR;
}

function spokesPath(count: number, innerRadius: number, outerRadius: number): string {
  return Array.from({ length: count }, (_, index) => {
    const angleDeg = (index * 360) / count;
    return `M${clockPoint(innerRadius, angleDeg)}L${clockPoint(outerRadius, angleDeg)}`;
  }).join('');
}

export const DIAL_FACE: Drawing = centredDrawing([
  {
    kind: 'path',
    d: arcPath(RING_RADIUS, 0, 360),
    stroke: DAY_TO_NIGHT,
    strokeWidth: 7,
    strokeOpacity: 0.13,
  },
  { kind: 'path', d: arcPath(RING_RADIUS, 0, 360), stroke: DAY_TO_NIGHT, strokeWidth: 2.4 },
  {
    kind: 'path',
    d: spokesPath(24, 82, 84.5),
    stroke: SKY.label,
    strokeOpacity: 0.55,
    strokeWidth: 0.8,
    strokeLinecap: 'round',
  },
  {
    kind: 'path',
    d: spokesPath(4, 80, 84.5),
    stroke: SKY.label,
    strokeWidth: 1.4,
    strokeLinecap: 'round',
  },
]);

// A pointer inside the ring, so that it never covers the true time marker.
export const MEAN_TIME_HAND: Drawing = centredDrawing([
  {
    kind: 'path',
    d: `M0 ${6.5 - RING_RADIUS}l4 8.6l-4 -2l-4 2z`,
    fill: SKY.bright,
    stroke: SKY.top,
    strokeWidth: 0.8,
    strokeLinejoin: 'round',
  },
]);

const TRUE_TIME_GLOW: Gradient = {
  kind: 'radialGradient',
  cx: 0,
  cy: 0,
  r: 10,
  stops: [
    [0.4, SKY.sunlight, 0.7],
    [1, SKY.sunlight, 0],
  ],
};

// Not a sun symbol: at 18:00 the marker is on the right, while the globe is lit from the left.
export const TRUE_TIME_HAND: Drawing = centredDrawing([
  {
    kind: 'g',
    transform: `translate(0 ${-RING_RADIUS})`,
    shapes: [
      { kind: 'circle', cx: 0, cy: 0, r: 10, fill: TRUE_TIME_GLOW },
      {
        kind: 'circle',
        cx: 0,
        cy: 0,
        r: 4.8,
        fill: SKY.top,
        stroke: SKY.sunlight,
        strokeWidth: 1.3,
      },
      { kind: 'circle', cx: 0, cy: 0, r: 2.5, fill: SKY.sunlight },
    ],
  },
]);

/** The share of the dial's width that the globe's drawing takes. Rings may reach the hour marks. */
export function dialGlobeShare(planet: PlanetId): number {
  return planet === 'saturn' ? 0.82 : 0.75;
}
