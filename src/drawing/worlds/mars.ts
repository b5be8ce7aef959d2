import type { Shape } from '../shapes';
import type { Camera } from '../sphere/camera';
import { drawContours } from '../sphere/contours';
import { drawDisc } from '../sphere/disc';
import { drawLimbDarkening } from '../sphere/lighting';
import { drawRelief, scatterCraters, type Crescent, type RoundFeature } from '../sphere/relief';
import maps from './data/mars.json';
import type { World, WorldOptions } from './world';

const SHADOW_COLOR = '#3A0E06';

const NAMED_CRATERS: readonly RoundFeature[] = [
  [-43.3, -49.8, 7.5], // Argyre
  [55.6, -13.9, 3.9], // Huygens
  [16.8, -2.7, 3.9], // Schiaparelli
  [32.1, 23.4, 3.5], // Cassini
  [60.8, 21.4, 3.4], // Antoniadi
  [35.9, 13.3, 2.9], // Tikhonravov
  [-158, -40.5, 2.5], // Newton
  [-168.8, -48.8, 2.6], // Copernicus
  [129.9, -14.5, 2.5], // Herschel
  [56, -1.9, 2.5], // Schroeter
  [19.2, -16.8, 2], // Flaugergues
  [1, -24.3, 2.1], // Newcomb
  [141, -46.7, 1.9], // Kepler
  [-31, -50.6, 1.9], // Galle
  [-81.5, -52, 1.7], // Lowell
  [29.3, 50.5, 1.9], // Lyot
  [19.1, -46.2, 1.7], // Kaiser
  [175.5, -14.5, 1.3], // Gusev
  [137.8, -5.4, 1.3], // Gale
  [77.7, 18.4, 0.4], // Jezero
];

const HIGHLAND_CRATERS = {
  seed: 1965,
  count: 420,
  minRadiusDeg: 0.45,
  maxRadiusDeg: 2,
  maxLatitudeDeg: 4,
};

const VOLCANOES: readonly RoundFeature[] = [
  [-133.8, 18.6, 5.2], // Olympus Mons
  [-104.1, 11.9, 3.9], // Ascraeus Mons
  [-113, 1.5, 3.1], // Pavonis Mons
  [-120.1, -8.3, 4], // Arsia Mons
  [147.2, 25, 3.4], // Elysium Mons
];

/** Concentric terraces, as fractions of a volcano's radius, add up to a smooth cone. */
const TERRACE_RADIUS_RATIOS = [1.06, 0.95, 0.8];
const CALDERA_RADIUS_RATIO = 0.26;

const CRATER_SHADING: readonly Crescent[] = [
  { bulges: [1, -0.8], color: '#4A2414', opacity: 0.1 },
  { bulges: [1, 0.6], color: '#2A140E', opacity: 0.28 },
  { bulges: [-0.76, -1.04], color: '#FFD2A0', opacity: 0.3 },
];

const VOLCANO_SHADING: readonly Crescent[] = [
  { bulges: [1, -1], color: '#9A4A26', opacity: 0.09 },
  { bulges: [1, 0.48], color: '#FFE0B4', opacity: 0.2 },
  { bulges: [-0.5, -1.08], color: '#5A2410', opacity: 0.12 },
];

const LIT_CANYON_WALL = { fill: '#FFC890', fillOpacity: 0.22, transform: 'translate(3 8)' };

/** Lava has buried the old craters of the Tharsis plateau. */
function isOutsideTharsis(crater: RoundFeature): boolean {
  return crater[0] < 195 || crater[0] > 295 || crater[1] < -30;
}

function scaleVolcanoes(ratio: number): RoundFeature[] {
  return VOLCANOES.map(([longitudeDeg, latitudeDeg, radiusDeg]) => [
    longitudeDeg,
    latitudeDeg,
    radiusDeg * ratio,
  ]);
}

function drawCanyons(camera: Camera): Shape[] {
  const floors = drawContours(camera, maps.large.canyons, { color: '#4A2218', opacity: 0.66 });
  const litWalls = floors.slice(0, 1).map((floor) => ({ ...floor, ...LIT_CANYON_WALL }));
  return [...litWalls, ...floors];
}

function drawLandforms(camera: Camera): Shape[] {
  const calderas = scaleVolcanoes(CALDERA_RADIUS_RATIO);
  const highlandCraters = scatterCraters(HIGHLAND_CRATERS).filter(isOutsideTharsis);
  return [
    ...drawCanyons(camera),
    ...TERRACE_RADIUS_RATIOS.flatMap((ratio) =>
      drawRelief(camera, scaleVolcanoes(ratio), VOLCANO_SHADING),
    ),
    ...drawRelief(camera, [...NAMED_CRATERS, ...highlandCraters, ...calderas], CRATER_SHADING),
  ];
}

export function createMars({ detail }: WorldOptions): World {
  const map = maps[detail];
  return {
    defaultLongitudeEastDeg: 55,
    viewLatitudeDeg: 11,
    flattening: 0.0059,
    shadowColor: SHADOW_COLOR,
    nightColor: '#24040E',
    // Most of the limb darkening goes under the ice, which keeps the caps white.
    limbDarkening: 0.06,
    atmosphere: { color: '#F5BE9C', opacity: 0.42 },
    drawSurface: (camera) => [
      drawDisc('#D37843'),
      ...drawContours(camera, map.dust, { color: '#EC9C58', coreColor: '#FFD8A4', opacity: 0.76 }),
      ...drawContours(camera, map.dark, { color: '#84462E', coreColor: '#141E2A', opacity: 0.82 }),
      ...(detail === 'large'
        ? [...drawLandforms(camera), drawLimbDarkening(SHADOW_COLOR, 0.4)]
        : []),
      ...drawContours(camera, map.ice, { color: '#FFF1E6', coreColor: '#FFFFFF', opacity: 0.96 }),
    ],
  };
}
