import { SKY } from '@/constants/colors';
import { dotsPath } from './paths';
import { seededRandom } from './random';
import type { Drawing, Shape } from './shapes';

const STAR_CLASSES = [
  { areaPerStar: 1100, size: 0.9, opacity: 0.3, color: SKY.label },
  { areaPerStar: 4200, size: 1.4, opacity: 0.45, color: SKY.label },
  { areaPerStar: 22_000, size: 2, opacity: 0.7, color: SKY.bright },
];

export function drawSkyGradient(width: number, height: number): Drawing {
  const stops = [
    [0, SKY.top],
    [1, SKY.bottom],
  ] as const;
  const fill = { kind: 'linearGradient', x1: 0, y1: 0, x2: 0, y2: height, stops } as const;
  return {
    viewBox: [0, 0, width, height],
    shapes: [{ kind: 'rect', x: 0, y: 0, width, height, fill }],
  };
}

export function drawStars(width: number, height: number): Drawing {
  const random = seededRandom(1610);
  const shapes = STAR_CLASSES.map(({ areaPerStar, size, opacity, color }): Shape => {
    const length = Math.ceil((width * height) / areaPerStar);
    return {
      kind: 'path',
      d: dotsPath(Array.from({ length }, () => [random() * width, random() * height])),
      stroke: color,
      strokeOpacity: opacity,
      strokeWidth: size,
      strokeLinecap: 'round',
    };
  });
  return { viewBox: [0, 0, width, height], shapes };
}
