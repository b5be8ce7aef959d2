// Land cover is model-estimated and the weather is invented. Coastlines clip the land cover.
import { seededRandom } from '@/drawing/random';
import {
  applyVortices,
  createWarp,
  evaluateGaussian,
  sampleRegions,
  smoothStep,
  type Region,
  type Vortex,
} from './fields';
import { createNoise } from './noise';
import type { TintSources } from './tintMaps';

const DESERTS: readonly Region[] = [
  [1.05, [-12, 22, 8], [5, 24, 10], [28, 23, 10], [48, 23, 10]], // Sahara and Arabia
  [0.8, [42, 34, 4], [58, 31, 7], [71, 27, 4]], // Iran and Thar
  [0.75, [54, 43, 6], [66, 43, 7], [84, 38, 7], [108, 43, 5]], // Central Asia and Gobi
  [0.65, [40, 3, 4], [47, 9, 5]], // Horn of Africa
  [0.8, [14, -19, 3], [20, -26, 7]], // Namib and Kalahari
  [0.85, [119, -25, 7], [131, -25, 9], [140, -27, 7]], // Australia
  [0.72, [-116, 41, 5], [-111, 33, 7], [-103, 27, 4]], // North America
  [0.4, [-107, 48, 5], [-101, 35, 5]], // Great Plains
  [0.75, [-77, -11, 1.5], [-69, -22, 4], [-68, -34, 3], [-68, -47, 4]], // Atacama and Patagonia
  [0.35, [-40, -8, 4], [-48, -16, 4]], // Caatinga and Cerrado
  [0.42, [-5, 39, 3], [-2, 39, 3]], // Iberia
  [0.42, [31, 39, 2.5], [42, 38, 3]], // Anatolia
  [0.36, [76, 22, 4], [77, 15, 3]], // Deccan
];

const FORESTS: readonly Region[] = [
  [1, [-72, -2, 8], [-62, -4, 10], [-52, -1, 6]], // Amazon
  [1, [-10, 6, 3], [10, 3, 4], [22, -1, 8]], // Guinea and Congo
  [0.95, [97, 22, 6], [103, 2, 8], [118, 0, 10], [145, -5, 7]], // South-east Asia
  [0.7, [108, 25, 5], [118, 27, 5], [138, 37, 5]], // East Asia
  [0.8, [14, 61, 5], [50, 60, 6], [95, 60, 8], [132, 55, 9]], // Taiga
  [0.8, [-150, 64, 4], [-120, 57, 7], [-85, 51, 6], [-66, 50, 6]], // Canada
  [0.65, [-88, 33, 5], [-75, 42, 5]], // Appalachia
  [0.8, [-92, 17, 4], [-78, 7, 4]], // Central America
];

const MOUNTAINS: readonly Region[] = [
  [1, [68, 35, 2], [75, 37, 3.5], [84, 31, 3], [98, 31, 4]], // Himalaya and Tibet
  [0.8, [73, 41, 1.5], [87, 43, 1.5]], // Tian Shan
  [0.9, [-75, 5, 1], [-78, -5, 1.2], [-68, -17, 2.5], [-70, -33, 1.5], [-72, -48, 1]], // Andes
  [0.8, [-135, 61, 2.5], [-118, 51, 2.5], [-107, 39, 3], [-106, 26, 1.5]], // Rockies
  [0.8, [6, 45, 1], [14, 47, 1]], // Alps
  [0.8, [41, 40, 2], [48, 34, 1.6], [56, 28, 1.3]], // Zagros
  [0.7, [-8, 31, 1], [6, 35.5, 1]], // Atlas
  [0.7, [6, 24, 2.4], [9, 19, 1]], // Hoggar and Aïr
  [0.7, [18, 21, 2]], // Tibesti
  [0.8, [38, 13, 2], [39, 7, 2.5]], // Ethiopia
  [0.7, [38, 26, 1], [44, 15, 1.6]], // Hejaz
];

const ARCTIC_ICE: readonly Region[] = [
  [1, [-45, 63, 3], [-40, 73, 8], [-42, 80, 8]], // Greenland
];

const warpLand = createWarp(61, 9, 1.8);
const vegetation = createNoise({ seed: 63, frequency: 8, octaveCount: 4, gain: 0.7 });

export const EARTH_LAND_COVER_TINTS: TintSources = {
  forest: {
    field: (point) => sampleRegions(FORESTS, warpLand(point), 7) * (1 + 0.35 * vegetation(point)),
    large: { levels: [0.15, 0.42, 0.7], pointCount: 420 },
  },
  desert: {
    field: (point) => sampleRegions(DESERTS, warpLand(point), 6) * (1 - 0.25 * vegetation(point)),
    large: { levels: [0.08, 0.26, 0.46, 0.7, 0.98], pointCount: 660 },
    small: { levels: [0.45], pointCount: 40 },
  },
  mountains: {
    field: (point) => sampleRegions(MOUNTAINS, warpLand(point), 2) * (1 + 0.6 * vegetation(point)),
    large: { levels: [0.2, 0.55], pointCount: 330 },
  },
  ice: {
    field(point) {
      const warped = warpLand(point);
      const polarIce = smoothStep(62, 84, warped[1]) + smoothStep(-56, -62, point[1]);
      return Math.max(polarIce, sampleRegions(ARCTIC_ICE, warped, 2));
    },
    large: { levels: [0.3, 0.65], pointCount: 70 },
    small: { levels: [0.5], pointCount: 14 },
  },
};

const random = seededRandom(1972);

function scatterCyclones(latitudeDeg: number, count: number): Vortex[] {
  return Array.from({ length: count }, (_, index) => ({
    centre: [-32 + ((index + 0.3 * random()) * 360) / count, latitudeDeg + 12 * (random() - 0.5)],
    radiusDeg: 10 + 5 * random(),
    twistDeg: -Math.sign(latitudeDeg) * (190 + 130 * random()),
    aspectRatio: 1.15,
  }));
}

const CYCLONES = [...scatterCyclones(47, 5), ...scatterCyclones(-42, 6)];
const weather = createNoise({ seed: 65, frequency: 2.8, gain: 0.68, stretch: 2 });

export const EARTH_CLOUD_TINTS: TintSources = {
  clouds: {
    field(point) {
      const tropicalBand = 0.3 * evaluateGaussian(point[1] - 4, 7);
      const stormTracks = 0.36 * evaluateGaussian(Math.abs(point[1]) - 52, 17);
      const dryness = 0.6 * sampleRegions(DESERTS, point, 8);
      return weather(applyVortices(point, CYCLONES)) + tropicalBand + stormTracks - dryness;
    },
    large: { levels: [0.26, 0.38, 0.5, 0.64, 0.8], pointCount: 2550 },
    small: { levels: [0.3, 0.55], pointCount: 190 },
  },
};
