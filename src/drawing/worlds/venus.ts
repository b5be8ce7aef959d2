import { drawContours } from '../sphere/contours';
import { drawDisc } from '../sphere/disc';
import cloudMaps from './data/venusClouds.json';
import radarMaps from './data/venusRadar.json';
import type { Detail, World, WorldOptions } from './world';

function createCloudFace(detail: Detail): World {
  const map = cloudMaps[detail];
  return {
    defaultLongitudeEastDeg: 0,
    viewLatitudeDeg: 6,
    shadowColor: '#4A3214',
    atmosphere: { color: '#FFF0C8', opacity: 0.6 },
    drawSurface: (camera) => [
      drawDisc('#F6E7C1'),
      ...drawContours(camera, map.dark, { color: '#DDB872', coreColor: '#BE914F', opacity: 0.62 }),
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
    atmosphere: { color: '#FFB860', opacity: 0.3 },
    drawSurface: (camera) => [
      drawDisc('#BC6E24'),
      ...drawContours(camera, map.plains, { color: '#7E3D12', coreColor: '#54250C', opacity: 0.7 }),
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
