import { sinDeg } from '@/astronomy/math';
import { SKY } from '@/constants/colors';
import { dotsPath } from '../paths';
import type { Shape } from '../shapes';
import { SPHERE_RADIUS } from './disc';

const DOT_SPACING_DEG = 5;
/** Nearer the limb than this, foreshortened dots would merge. */
const LIMB_MARGIN_DEG = 20;

/** Dots along the central meridian. A dark outline keeps them visible on bright clouds. */
export function drawMeridian(viewLatitudeDeg: number): Shape[] {
  const northDeg = 90 - Math.max(LIMB_MARGIN_DEG, viewLatitudeDeg);
  const dotCount = 1 + Math.floor((northDeg + 90 - LIMB_MARGIN_DEG) / DOT_SPACING_DEG);
  const d = dotsPath(
    Array.from({ length: dotCount }, (_, index) => [
      0,
      -SPHERE_RADIUS * sinDeg(northDeg - index * DOT_SPACING_DEG),
    ]),
  );
  const dots = { kind: 'path', d, strokeLinecap: 'round' } as const;
  return [
    { ...dots, stroke: SKY.top, strokeOpacity: 0.16, strokeWidth: 22 },
    { ...dots, stroke: SKY.bright, strokeOpacity: 0.7, strokeWidth: 13 },
  ];
}
