import { drawStraightBands, type BandProfile } from '../sphere/bands';
import { drawContours } from '../sphere/contours';
import maps from './data/neptune.json';
import type { World, WorldOptions } from './world';

/** The true pale blue; the deep blue of the Voyager pictures was enhanced. */
const HAZE: BandProfile = [
  [-90, '#8FC0E6'],
  [-60, '#6C9FD6'],
  [-42, '#8DBFEA'],
  [-18, '#82B6E8'],
  [4, '#93C6EF'],
  [30, '#85B9E9'],
  [90, '#6C9FD6'],
];

export function createNeptune({ detail }: WorldOptions): World {
  const map = maps[detail];
  return {
    defaultLongitudeEastDeg: 0,
    viewLatitudeDeg: 0,
    rollDeg: -28.32,
    flattening: 0.0171,
    shadowColor: '#0A2050',
    atmosphere: { color: '#AEDAFF', opacity: 0.55 },
    drawSurface: (camera) => [
      drawStraightBands(camera, HAZE),
      ...drawContours(camera, map.belts, { color: '#4F86CC', opacity: 0.36 }),
      ...drawContours(camera, map.clouds, {
        color: '#E4F4FF',
        coreColor: '#FFFFFF',
        opacity: 0.72,
      }),
    ],
  };
}
