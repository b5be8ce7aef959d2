import { PLANET_COLORS, SKY } from '@/constants/colors';
import type { WidgetKind } from '@/models/widget';
import { arcPath } from './paths';
import { centredDrawing, type Drawing, type Shape } from './shapes';

const RING_RADIUS = 78;

function drawArc(startDeg: number, endDeg: number, stroke: string, strokeWidth = 12): Shape {
  const d = arcPath(RING_RADIUS, startDeg, endDeg);
  return { kind: 'path', d, stroke, strokeWidth, strokeLinecap: 'round' };
}

/** A symbol of `kind` that stays legible at 32 points on the night sky. */
export function drawWidgetKind(kind: WidgetKind): Drawing {
  switch (kind) {
    case 'dial':
      return centredDrawing([
        drawArc(0, 360, SKY.track),
        drawArc(-90, 90, SKY.sunlight),
        { kind: 'circle', cx: 0, cy: 0, r: 50, fill: PLANET_COLORS.mars },
      ]);
    case 'orbit':
      return centredDrawing([
        drawArc(0, 360, PLANET_COLORS.mars, 5),
        { kind: 'path', d: arcPath(46, 0, 360), stroke: PLANET_COLORS.earth, strokeWidth: 5 },
        { kind: 'circle', cx: 0, cy: 0, r: 16, fill: SKY.sunlight },
        { kind: 'circle', cx: -40, cy: 23, r: 14, fill: PLANET_COLORS.earth },
        { kind: 'circle', cx: 55, cy: -55, r: 18, fill: PLANET_COLORS.mars },
      ]);
    case 'timer':
      return centredDrawing([
        drawArc(0, 360, SKY.track),
        drawArc(0, 250, SKY.sunlight),
        { kind: 'path', d: 'M-22 -36L40 0L-22 36Z', fill: SKY.bright },
      ]);
  }
}
