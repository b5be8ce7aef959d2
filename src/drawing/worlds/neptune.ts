import { drawCurvedBands, drawStraightBands, type BandProfile } from '../sphere/bands';
import { drawContours } from '../sphere/contours';
import maps from './data/neptune.json';
import type { World, WorldOptions } from './world';

/** The true pale blue; the deep blue of the Voyager pictures was enhanced. */
const HAZE: BandProfile = [
  [-90, '#8FC0E6'],
  [-56, '#5F95D8'],
  [-40, '#8DC1EE'],
  [-20, '#76ADE8'],
  [2, '#97CBF3'],
  [16, '#7FB6EC'],
  [34, '#8CC1EF'],
  [58, '#6BA2E0'],
  [90, '#7DB0E4'],
];

export function createNeptune({ detail }: WorldOptions): World {
  const map = maps[detail];
  return {
    defaultLongitudeEastDeg: 0,
    viewLatitudeDeg: 12,
    rollDeg: -28.32,
    flattening: 0.0171,
    shadowColor: '#0A2866',
    nightColor: '#020E4A',
    limbDarkening: 0.5,
    atmosphere: { color: '#AEDAFF', opacity: 0.55 },
    drawSurface: (camera) => [
      ...(detail === 'large'
        ? drawCurvedBands(camera, HAZE, 0.012)
        : [drawStraightBands(camera, HAZE)]),
      ...drawContours(camera, map.clouds, {
        color: '#E4F4FF',
        coreColor: '#FFFFFF',
        opacity: 0.72,
      }),
    ],
  };
}
