import { SKY } from '@/constants/colors';
import { dotsPath } from '../paths';
import type { Shape } from '../shapes';
import type { Camera, ScreenPoint } from '../sphere/camera';
import { drawContours } from '../sphere/contours';
import { drawDisc } from '../sphere/disc';
import { decodePoints, SEQUENCE_SEPARATOR } from '../sphere/encoding';
import type { TwilightProfile } from '../sphere/terminator';
import cloudMaps from './data/earthClouds.json';
import coastlines from './data/earthCoastlines.json';
import landCoverMaps from './data/earthLandCover.json';
import cityLights from './data/earthLights.json';
import type { Detail, World, WorldOptions } from './world';

/** The face is already dark, so the overlay brightens the day side and spares the lights. */
const NIGHT_LIGHTS_TWILIGHT: TwilightProfile = [
  [24, '#5AA5F0', 0.42],
  [10, '#4F97E8', 0.34],
  [2, '#4580D8', 0.2],
  [-4, '#3A62B8', 0.06],
  [-10, SKY.top, 0],
];

/** Strokes along the outermost contour: a haze, then irregular dots that break it into puffs. */
const CLOUD_EDGES = [
  { strokeWidth: 54, strokeOpacity: 0.05 },
  { strokeWidth: 26, strokeOpacity: 0.1, strokeDasharray: '1 31 9 58 1 22 16 83' },
  { strokeWidth: 11, strokeOpacity: 0.2, strokeDasharray: '1 17 6 49 1 14 1 71 11 37' },
];

function drawContinents(camera: Camera, detail: Detail): Shape[] {
  const d = camera.projectContour(coastlines[detail]);
  const map = landCoverMaps[detail];
  const shelfWidths = detail === 'large' ? [44, 18] : [];
  return [
    drawDisc('#155CB4'),
    ...shelfWidths.map((strokeWidth): Shape => ({
      kind: 'path',
      d,
      stroke: '#45B4E0',
      strokeOpacity: 0.16,
      strokeWidth,
      strokeLinejoin: 'round',
    })),
    { kind: 'path', d, fill: '#6C9E4C', fillRule: 'evenodd' },
    {
      kind: 'g',
      clip: d,
      shapes: [
        ...drawContours(camera, map.forest, {
          color: '#2F7A3C',
          coreColor: '#195632',
          opacity: 0.8,
        }),
        ...drawContours(camera, map.desert, {
          color: '#CDB468',
          coreColor: '#F2CF94',
          opacity: 0.95,
        }),
        ...drawContours(camera, map.mountains, { color: '#7A6244', opacity: 0.5 }),
        ...drawContours(camera, map.ice, { color: '#F4F9FF', opacity: 0.96 }),
      ],
    },
  ];
}

function drawClouds(camera: Camera, detail: Detail): Shape[] {
  const clouds = drawContours(camera, cloudMaps[detail].clouds, {
    color: '#FFFFFF',
    opacity: 0.86,
  });
  const edges = (detail === 'large' ? CLOUD_EDGES : []).map((edge): Shape => ({
    kind: 'path',
    d: clouds[0]!.d,
    stroke: '#FFFFFF',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    ...edge,
  }));
  return [...edges, ...clouds];
}

function projectLights(camera: Camera, lights: string): string {
  const points: ScreenPoint[] = [];
  function addLight(longitudeDeg: number, latitudeDeg: number): void {
    const point = camera.projectPoint(longitudeDeg, latitudeDeg);
    if (point) points.push(point);
  }
  lights
    .split(SEQUENCE_SEPARATOR)
    .forEach((sequence) => decodePoints(sequence, { point: addLight }));
  return dotsPath(points);
}

function drawDots(d: string, stroke: string, strokeWidth: number, strokeOpacity: number): Shape {
  return { kind: 'path', d, stroke, strokeWidth, strokeOpacity, strokeLinecap: 'round' };
}

function drawCityLights(camera: Camera, detail: Detail): Shape[] {
  const bright = projectLights(camera, cityLights.bright);
  if (detail === 'small') return [drawDots(bright, '#FFD27A', 85, 0.9)];
  const medium = projectLights(camera, cityLights.medium);
  const faint = projectLights(camera, cityLights.faint);
  return [
    drawDots(medium + bright, '#FF9A2E', 64, 0.08),
    drawDots(medium + bright, '#FFA53C', 29, 0.19),
    drawDots(faint, '#FFBE5C', 8, 0.75),
    drawDots(medium, '#FFD684', 11, 0.95),
    drawDots(bright, '#FFC460', 32, 0.35),
    drawDots(bright, '#FFF6D8', 16, 1),
  ];
}

function drawNightLights(camera: Camera, detail: Detail): Shape[] {
  const isLarge = detail === 'large';
  return [
    // A small globe has no glowing limb to separate it from the sky, so it is lighter.
    drawDisc(isLarge ? '#081A3E' : '#173672'),
    {
      kind: 'path',
      d: camera.projectContour(coastlines[detail]),
      fill: isLarge ? '#22385E' : '#41608F',
      fillRule: 'evenodd',
    },
    ...drawCityLights(camera, detail),
  ];
}

export function createEarth({ appearance, detail }: WorldOptions): World {
  const globe = {
    defaultLongitudeEastDeg: 15,
    viewLatitudeDeg: 18,
    flattening: 0.0034,
    limbDarkening: 0.4,
    shadowColor: '#03102E',
    atmosphere: { color: '#7CC4FF', opacity: 0.8 },
  };
  switch (appearance.earthFace) {
    case 'faceA':
      return { ...globe, drawSurface: (camera) => drawContinents(camera, detail) };
    case 'faceB':
      return {
        ...globe,
        drawSurface: (camera) => [...drawContinents(camera, detail), ...drawClouds(camera, detail)],
      };
    case 'faceC':
      return {
        ...globe,
        shadowColor: '#0C2250',
        atmosphere: { color: '#4F9BFF', opacity: 0.65 },
        twilight: NIGHT_LIGHTS_TWILIGHT,
        drawSurface: (camera) => drawNightLights(camera, detail),
      };
  }
}
