import { drawStraightBands, type BandProfile } from '../sphere/bands';
import { drawContours } from '../sphere/contours';
import maps from './data/jupiter.json';
import type { World, WorldOptions } from './world';

/** The smooth haze under the belts, whose turbulent edges are contours. */
const HAZE: BandProfile = [
  [-90, '#77736F'],
  [-58, '#A2937F'],
  [-42, '#CDB99B'],
  [-24, '#F0E4CE'],
  [-13, '#E8CCA6'],
  [-5, '#F6EBD6'],
  [0, '#EDD2A2'],
  [5, '#F6EBD6'],
  [12, '#E8C49A'],
  [21, '#F5EBD8'],
  [40, '#D5C1A2'],
  [56, '#A59682'],
  [90, '#77736F'],
];

export function createJupiter({ detail }: WorldOptions): World {
  const map = maps[detail];
  return {
    defaultLongitudeEastDeg: 0,
    viewLatitudeDeg: 0,
    flattening: 0.0649,
    shadowColor: '#22160E',
    nightColor: '#1E0A08',
    limbDarkening: 0.46,
    atmosphere: { color: '#E9DCC6', opacity: 0.18 },
    drawSurface: (camera) => [
      drawStraightBands(camera, HAZE),
      ...drawContours(camera, map.belts, { color: '#A47C58', coreColor: '#8A3412', opacity: 0.88 }),
      ...drawContours(camera, map.festoons, { color: '#56657C', opacity: 0.5 }),
      ...drawContours(camera, map.storms, { color: '#FFFAF0', opacity: 0.72 }),
      ...drawContours(camera, map.redSpot, {
        color: '#E28A52',
        coreColor: '#BC3F1E',
        opacity: 0.97,
      }),
    ],
  };
}
