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

function drawContinents(camera: Camera, detail: Detail): Shape[] {
  const d = camera.projectContour(coastlines[detail]);
  const map = landCoverMaps[detail];
  const shelfWidths = detail === 'large' ? [44, 18] : [];
  return [
    drawDisc('#1659AE'),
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
  return drawContours(camera, cloudMaps[detail].clouds, { color: '#FFFFFF', opacity: 0.9 });
}

function projectLights(camera: Camera, lights: string): string {
  const points: ScreenPoint[] = [];
  for (const sequence of lights.split(SEQUENCE_SEPARATOR)) {
    decodePoints(sequence, (longitudeDeg, latitudeDeg) => {
      const point = camera.projectPoint(longitudeDeg, latitudeDeg);
      if (point) points.push(point);
    });
  }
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
    drawDots(medium + bright, '#FF9A2E', 52, 0.07),
    drawDots(medium + bright, '#FFA53C', 25, 0.15),
    drawDots(faint, '#FFBE5C', 6, 0.7),
    drawDots(medium, '#FFD684', 9, 0.9),
    drawDots(bright, '#FFC460', 26, 0.3),
    drawDots(bright, '#FFF6D8', 13, 1),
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
