import type { Shape } from '../shapes';
import type { Camera } from './camera';
import { mixColors } from './color';

export interface Tint {
  color: string;
  /** The colour of the innermost contour; `color` unless given. */
  coreColor?: string;
  /** The combined opacity where all contours overlap. */
  opacity: number;
}

export type PathShape = Extract<Shape, { kind: 'path' }>;

/** Stacks nested translucent contours, outermost first, so that the tint fades in softly. */
export function drawContours(
  camera: Camera,
  contours: readonly string[],
  { color, coreColor = color, opacity }: Tint,
): PathShape[] {
  const fillOpacity = Number((1 - (1 - opacity) ** (1 / contours.length)).toFixed(3));
  return contours
    .map((contour, index): PathShape => ({
      kind: 'path',
      d: camera.projectContour(contour),
      fill: mixColors(color, coreColor, (index + 0.5) / contours.length),
      fillOpacity,
      fillRule: 'evenodd',
    }))
    .filter(({ d }) => d !== '');
}
