import { drawCurvedBands, drawStraightBands, type BandProfile } from '../sphere/bands';
import { drawContours } from '../sphere/contours';
import type { Ring } from '../sphere/rings';
import maps from './data/uranus.json';
import type { Detail, World, WorldOptions } from './world';

/** Brightens northward into the polar hood. */
const HAZE: BandProfile = [
  [-90, '#74B9C6'],
  [-20, '#86CAD4'],
  [2, '#9AD8DD'],
  [16, '#8ED0D8'],
  [38, '#A5DEE0'],
  [50, '#CDEFEA'],
  [62, '#CBEEEA'],
  [90, '#EDFBF5'],
];

/** Not to scale: the real rings are under 100 km wide, and at 2 radii would halve the globe. */
const RINGS: Record<Detail, readonly Ring[]> = {
  large: [
    { innerRadii: 1.226, outerRadii: 1.232, colors: ['#B5D8E6'], opacity: 0.3 },
    { innerRadii: 1.259, outerRadii: 1.265, colors: ['#B5D8E6'], opacity: 0.4 },
    { innerRadii: 1.274, outerRadii: 1.28, colors: ['#B5D8E6'], opacity: 0.4 },
    { innerRadii: 1.303, outerRadii: 1.313, colors: ['#B5D8E6'], opacity: 0.4 },
    { innerRadii: 1.34, outerRadii: 1.362, colors: ['#DDF2F8'], opacity: 0.85 },
  ],
  small: [{ innerRadii: 1.26, outerRadii: 1.36, colors: ['#DDF2F8'], opacity: 0.75 }],
};

export function createUranus({ detail }: WorldOptions): World {
  return {
    defaultLongitudeEastDeg: 0,
    viewLatitudeDeg: 24,
    rollDeg: -97.77,
    flattening: 0.0229,
    shadowColor: '#0A3044',
    nightColor: '#00203C',
    limbDarkening: 0.4,
    atmosphere: { color: '#BFF2F5', opacity: 0.5 },
    rings: RINGS[detail],
    drawSurface: (camera) => [
      ...(detail === 'large'
        ? drawCurvedBands(camera, HAZE, 0.01)
        : [drawStraightBands(camera, HAZE)]),
      ...drawContours(camera, maps[detail].clouds, { color: '#FFFFFF', opacity: 0.55 }),
    ],
  };
}
