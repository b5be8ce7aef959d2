import fc from 'fast-check';
import type { PlanetId } from '@/astronomy';
import type { GlobeView } from '@/drawing/globe';
import { centredDrawing, type Drawing } from '@/drawing/shapes';
import {
  DEFAULT_APPEARANCE,
  EARTH_FACES,
  SATURN_STYLES,
  VENUS_FACES,
  type Appearance,
} from '@/models/appearance';
import { anyLongitudeDeg, anyPlanet } from '../../arbitraries';
import { rasterizeDrawing } from '../../../scripts/rasterizeDrawing';

const WIDTH_PX = 400;

/** In drawing units: a large globe leaves 5% for its atmosphere. */
export const GLOBE_RADIUS = 100 / 1.05;

export const anyGlobeView = fc.record({
  planet: anyPlanet,
  appearance: fc.record({
    venusFace: fc.constantFrom(...VENUS_FACES),
    earthFace: fc.constantFrom(...EARTH_FACES),
    saturnStyle: fc.constantFrom(...SATURN_STYLES),
  }),
  detail: fc.constantFrom('small', 'large'),
  centreLongitudeEastDeg: fc.option(anyLongitudeDeg, { nil: undefined }),
});

export function createView(
  planet: PlanetId,
  centreLongitudeEastDeg = 0,
  choice: Partial<Appearance> = {},
): GlobeView {
  return {
    planet,
    appearance: { ...DEFAULT_APPEARANCE, ...choice },
    detail: 'large',
    centreLongitudeEastDeg,
  };
}

/** Renders `layers` and returns a function that reads the pixel at a point in drawing units. */
export function rasterize(...layers: Drawing[]) {
  const drawing = centredDrawing(layers.flatMap(({ shapes }) => shapes));
  const { pixels } = rasterizeDrawing(drawing, WIDTH_PX);
  const toPixelIndex = (coordinate: number) => Math.floor(((coordinate + 100) * WIDTH_PX) / 200);

  return function getPixel(x: number, y: number) {
    const offset = 4 * (toPixelIndex(y) * WIDTH_PX + toPixelIndex(x));
    const [red, green, blue, alpha] = pixels.subarray(offset, offset + 4);
    return { red, green, blue, alpha, brightness: (red + green + blue) / 3 };
  };
}

/** Converts Saturn radii, along and below the rings' major axis, to drawing units. */
export function getSaturnPoint(alongRadii: number, belowRadii: number): [number, number] {
  const unitsPerRadius = 100 / 2.27;
  const tiltRad = (26.73 * Math.PI) / 180;
  return [
    unitsPerRadius * (alongRadii * Math.cos(tiltRad) + belowRadii * Math.sin(tiltRad)),
    unitsPerRadius * (belowRadii * Math.cos(tiltRad) - alongRadii * Math.sin(tiltRad)),
  ];
}
