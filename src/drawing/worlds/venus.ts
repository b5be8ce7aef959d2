import { drawContours } from '../sphere/contours';
import { drawDisc } from '../sphere/disc';
import { drawRelief, scatterCraters, type Crescent } from '../sphere/relief';
import cloudMaps from './data/venusClouds.json';
import radarMaps from './data/venusRadar.json';
import type { Detail, World, WorldOptions } from './world';

/** Radar-bright ridge belts border the dark plains. */
const RIDGE_STROKE = {
  stroke: '#FFC468',
  strokeOpacity: 0.3,
  strokeWidth: 5,
  strokeDasharray: '90 40 24 16 150 110',
};

const CORONAE = { seed: 1990, count: 170, minRadiusDeg: 0.5, maxRadiusDeg: 3, maxLatitudeDeg: 60 };
const CORONA_SHADING: readonly Crescent[] = [
  { bulges: [1, 0.72], color: '#FFD488', opacity: 0.22 },
  { bulges: [-0.65, -1], color: '#FFD488', opacity: 0.34 },
];

function createCloudFace(detail: Detail): World {
  const map = cloudMaps[detail];
  return {
    defaultLongitudeEastDeg: 0,
    viewLatitudeDeg: 6,
    shadowColor: '#6A4218',
    nightColor: '#2A0A04',
    limbDarkening: 0.36,
    atmosphere: { color: '#FFF0C8', opacity: 0.6 },
    drawSurface: (camera) => [
      drawDisc('#F9ECC9'),
      ...drawContours(camera, map.dark, { color: '#DDB872', coreColor: '#B4823E', opacity: 0.7 }),
      ...drawContours(camera, map.bright, { color: '#FFFDF4', opacity: 0.75 }),
    ],
  };
}

function createRadarFace(detail: Detail): World {
  const map = radarMaps[detail];
  return {
    defaultLongitudeEastDeg: 88,
    viewLatitudeDeg: 18,
    shadowColor: '#220C02',
    nightColor: '#2A0A04',
    limbDarkening: 0.42,
    atmosphere: { color: '#FFB860', opacity: 0.3 },
    drawSurface: (camera) => [
      drawDisc('#BC6E24'),
      ...drawContours(camera, map.plains, {
        color: '#7E3D12',
        coreColor: '#4A1F0A',
        opacity: 0.66,
      }).map((plain) => ({ ...plain, ...RIDGE_STROKE })),
      ...(detail === 'large' ? drawRelief(camera, scatterCraters(CORONAE), CORONA_SHADING) : []),
      ...drawContours(camera, map.highlands, {
        color: '#F0A030',
        coreColor: '#FFF6CE',
        opacity: 0.88,
      }),
    ],
  };
}

export function createVenus({ appearance, detail }: WorldOptions): World {
  return appearance.venusFace === 'radar' ? createRadarFace(detail) : createCloudFace(detail);
}
