import type { PlanetId } from '@/astronomy';
import { PLANET_COLORS, SKY } from '@/constants/colors';
import { arcPath, clockPoint } from './paths';
import { centredDrawing, type Drawing, type Gradient, type Shape } from './shapes';

const RING_RADIUS = 91;
const RING_WIDTH = 3.2;
const MAX_MARK_COUNT = 60;
const RUNNING_COLORS = [SKY.sunlight, '#F0904F'] as const;
const PAUSED_COLORS = [SKY.label, '#7F97C6'] as const;

/** A disc at the origin whose opacity falls from `opacity` at `innerFraction` to 0 at `radius`. */
export function drawGlow(color: string, radius: number, opacity: number, innerFraction = 0): Shape {
  const stops: Gradient['stops'] = [
    [innerFraction, color, opacity],
    [(innerFraction + 1) / 2, color, opacity * 0.3],
    [1, color, 0],
  ];
  const fill: Gradient = { kind: 'radialGradient', cx: 0, cy: 0, r: radius, stops };
  return { kind: 'circle', cx: 0, cy: 0, r: radius, fill };
}

/** One mark per planet minute, capped at MAX_MARK_COUNT, from 0° to `sweepDeg`. */
function drawMinuteMarks(planetMinutes: number, sweepDeg: number, stroke: string): Shape {
  const markCount = Math.min(planetMinutes, MAX_MARK_COUNT);
  const d = Array.from({ length: markCount }, (_, index) => (index * 360) / markCount)
    .filter((angleDeg) => angleDeg <= sweepDeg)
    .map((angleDeg) => `M${clockPoint(82, angleDeg)}L${clockPoint(84.5, angleDeg)}`)
    .join('');
  return { kind: 'path', d, stroke, strokeWidth: 0.9, strokeLinecap: 'round' };
}

/** The static layer under the globe and the progress arc. */
export function drawRingTrack(planet: PlanetId, planetMinutes: number): Drawing {
  return centredDrawing([
    drawGlow(PLANET_COLORS[planet], RING_RADIUS, 0.3, 0.45),
    drawMinuteMarks(planetMinutes, 360, SKY.track),
    {
      kind: 'path',
      d: arcPath(RING_RADIUS, 0, 360),
      stroke: SKY.track,
      strokeOpacity: 0.6,
      strokeWidth: RING_WIDTH,
    },
  ]);
}

/** The remaining time, as a clockwise arc from 0° to `sweepDeg`. */
export function drawRingProgress(
  planetMinutes: number,
  sweepDeg: number,
  isPaused: boolean,
): Drawing {
  const [topColor, bottomColor] = isPaused ? PAUSED_COLORS : RUNNING_COLORS;
  const stroke: Gradient = {
    kind: 'linearGradient',
    x1: 0,
    y1: -RING_RADIUS,
    x2: 0,
    y2: RING_RADIUS,
    stops: [
      [0.2, topColor],
      [1, bottomColor],
    ],
  };
  const d = arcPath(RING_RADIUS, 0, sweepDeg);
  const arc = { kind: 'path', d, stroke, strokeLinecap: 'round' } as const;

  return centredDrawing([
    drawMinuteMarks(planetMinutes, sweepDeg, topColor),
    { ...arc, strokeWidth: 9, strokeOpacity: 0.06 },
    { ...arc, strokeWidth: 6, strokeOpacity: 0.12 },
    { ...arc, strokeWidth: RING_WIDTH },
    {
      kind: 'g',
      transform: `translate(${clockPoint(RING_RADIUS, sweepDeg)})`,
      shapes: [
        drawGlow(topColor, 9, 0.9),
        { kind: 'circle', cx: 0, cy: 0, r: 3, fill: SKY.bright },
      ],
    },
  ]);
}
