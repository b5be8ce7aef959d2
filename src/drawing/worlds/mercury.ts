import type { Shape } from '../shapes';
import type { Camera } from '../sphere/camera';
import { drawContours } from '../sphere/contours';
import { drawDisc } from '../sphere/disc';
import { drawRelief, scatterCraters, type Crescent, type RoundFeature } from '../sphere/relief';
import maps from './data/mercury.json';
import type { Detail, World, WorldOptions } from './world';

const BASINS: readonly RoundFeature[] = [
  [87.9, -32.9, 8.4], // Rembrandt
  [-124.2, -20.9, 7.4], // Beethoven
  [-178.1, -44.7, 5], // Dostoevskij
  [-152.2, 48.1, 4.7], // Shakespeare
  [-164.6, -16.2, 4.2], // Tolstoj
  [-76.3, -20.4, 4], // Raphael
  [-36.6, -1.3, 3.7], // Homer
  [57.4, 27.7, 3.6], // Rachmaninoff
  [57.4, 27.7, 1.7], // Its peak ring
  [119.1, 27.1, 3], // Raditladi
  [169.4, 7.8, 2.8], // Mozart
];

const CRATER_FIELDS = {
  large: { seed: 1974, count: 820, minRadiusDeg: 0.6, maxRadiusDeg: 3.1, maxLatitudeDeg: 90 },
  // Enlarged, because true craters would be smaller than a pixel.
  small: { seed: 1974, count: 26, minRadiusDeg: 5.5, maxRadiusDeg: 11, maxLatitudeDeg: 90 },
};

const CRATER_SHADING: readonly Crescent[] = [
  { bulges: [1, -0.85], color: '#3A3632', opacity: 0.13 },
  { bulges: [1, 0.55], color: '#26221F', opacity: 0.42 },
  { bulges: [-0.75, -1.05], color: '#FFF8EA', opacity: 0.42 },
];

function drawCraters(camera: Camera, detail: Detail): Shape[] {
  const basins = detail === 'large' ? BASINS : [];
  return drawRelief(camera, [...basins, ...scatterCraters(CRATER_FIELDS[detail])], CRATER_SHADING);
}

export function createMercury({ detail }: WorldOptions): World {
  const map = maps[detail];
  return {
    defaultLongitudeEastDeg: 178,
    viewLatitudeDeg: 8,
    shadowColor: '#14110F',
    limbDarkening: 0.5,
    drawSurface: (camera) => [
      drawDisc('#B5AB9D'),
      ...drawContours(camera, map.dark, { color: '#6B655D', coreColor: '#3C3F4A', opacity: 0.7 }),
      ...drawContours(camera, map.plains, { color: '#D8BF98', opacity: 0.62 }),
      ...drawCraters(camera, detail),
      ...drawContours(camera, map.rays, { color: '#F7F5EE', coreColor: '#FFFFFF', opacity: 0.74 }),
    ],
  };
}
