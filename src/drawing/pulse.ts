// Track, trail and marker coordinates are in points, with the track along y = 0.
import { SKY } from '@/constants/colors';
import { dotsPath } from './paths';
import { drawGlow } from './progressRing';
import type { Drawing, Gradient, Shape } from './shapes';

export const PULSE_RADIUS_PT = 14;
export const TRAIL_LENGTH_PT = 84;

const DOT_SPACING_PT = 7;

export function drawPulseTrack(lengthPt: number): Drawing {
  const dotCount = Math.round(lengthPt / DOT_SPACING_PT);
  const points = Array.from(
    { length: dotCount },
    (_, index) => [((index + 0.5) * lengthPt) / dotCount, 0] as const,
  );
  return {
    viewBox: [0, -PULSE_RADIUS_PT, lengthPt, 2 * PULSE_RADIUS_PT],
    shapes: [
      {
        kind: 'path',
        d: dotsPath(points),
        stroke: SKY.label,
        strokeOpacity: 0.5,
        strokeWidth: 1.6,
        strokeLinecap: 'round',
      },
    ],
  };
}

/** The trail of a pulse at x = 0 that moves in the +x direction. */
export function drawPulseTrail(): Drawing {
  return {
    viewBox: [-TRAIL_LENGTH_PT, -PULSE_RADIUS_PT, TRAIL_LENGTH_PT, 2 * PULSE_RADIUS_PT],
    shapes: [
      {
        kind: 'path',
        d: `M${-TRAIL_LENGTH_PT} -0.6L0 -2.6V2.6L${-TRAIL_LENGTH_PT} 0.6z`,
        fill: {
          kind: 'linearGradient',
          x1: -TRAIL_LENGTH_PT,
          y1: 0,
          x2: 0,
          y2: 0,
          stops: [
            [0, SKY.sunlight, 0],
            [1, SKY.sunlight],
          ],
        },
      },
    ],
  };
}

export function drawPulseMarker(hasGlow: boolean): Drawing {
  const core: Shape = { kind: 'circle', cx: 0, cy: 0, r: 4, fill: SKY.bright };
  return {
    viewBox: [-PULSE_RADIUS_PT, -PULSE_RADIUS_PT, 2 * PULSE_RADIUS_PT, 2 * PULSE_RADIUS_PT],
    shapes: hasGlow ? [drawGlow(SKY.sunlight, PULSE_RADIUS_PT, 1, 0.15), core] : [core],
  };
}

/** Fades out the stars behind the captions, where they would look like punctuation. */
export function drawCaptionScrim(): Drawing {
  const stops: Gradient['stops'] = [
    [0, SKY.bottom, 0],
    [0.55, SKY.bottom],
  ];
  const fill: Gradient = { kind: 'linearGradient', x1: 0, y1: 0, x2: 0, y2: 100, stops };
  return {
    viewBox: [0, 0, 100, 100],
    shapes: [{ kind: 'rect', x: 0, y: 0, width: 100, height: 100, fill }],
  };
}
