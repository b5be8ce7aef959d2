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

/** The radii are true; the widths are exaggerated, as the real ones are under 100 km. */
const RINGS: Record<Detail, readonly Ring[]> = {
  large: [
    { innerRadii: 1.645, outerRadii: 1.657, colors: ['#B5D8E6'], opacity: 0.3 },
    { innerRadii: 1.745, outerRadii: 1.757, colors: ['#B5D8E6'], opacity: 0.4 },
    { innerRadii: 1.782, outerRadii: 1.794, colors: ['#B5D8E6'], opacity: 0.4 },
    { innerRadii: 1.865, outerRadii: 1.885, colors: ['#B5D8E6'], opacity: 0.4 },
    { innerRadii: 1.98, outerRadii: 2.02, colors: ['#DDF2F8'], opacity: 0.85 },
  ],
  // Not to scale: a true epsilon ring would halve the globe in a row of planets.
  small: [{ innerRadii: 1.26, outerRadii: 1.36, colors: ['#DDF2F8'], opacity: 0.75 }],
};

export function createUranus({ detail }: WorldOptions): World {
  return {
    defaultLongitudeEastDeg: 0,
    viewLatitudeDeg: 24,
    rollDeg: -97.77,
    flattening: 0.0229,
    shadowColor: '#0A3044',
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
