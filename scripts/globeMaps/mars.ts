// Centres follow the IAU nomenclature; outlines are model-estimated to about ±5°.
import { createWarp, evaluateGaussian, sampleRegions, smoothStep, type Region } from './fields';
import { createNoise } from './noise';
import type { TintSources } from './tintMaps';

const DARK_REGIONS: readonly Region[] = [
  [1.1, [70, 19, 5], [69, 10, 8.5], [69, 0, 11]], // Syrtis Major
  [0.72, [54, -12, 9], [68, -11, 12], [82, -14, 10]], // Iapygia
  [0.86, [84, -5, 6], [96, -13, 9], [108, -22, 8], [120, -33, 6]], // Mare Tyrrhenum
  [0.9, [116, -7, 3], [132, -13, 7], [147, -21, 9], [164, -31, 8], [178, -36, 5]], // Cimmerium
  [0.86, [-178, -34, 6], [-158, -33, 8], [-140, -38, 6], [-127, -34, 3]], // Mare Sirenum
  [0.58, [-135, -50, 8], [-100, -50, 9], [-70, -46, 6]], // Aonius Sinus
  [0.85, [-92, -27, 5], [-79, -28, 6.5]], // Solis Lacus
  [0.7, [-56, -30, 7], [-38, -26, 13], [-17, -28, 10]], // Mare Erythraeum
  [0.82, [-54, -14, 5], [-42, -12, 7]], // Aurorae Sinus
  [0.78, [-27, -14, 8], [-22, -3, 5], [-17, 10, 1.5]], // Margaritifer Sinus
  [1.05, [-5, -4, 5], [4, -3, 6]], // Sinus Meridiani
  [1, [6, -7, 3.5], [20, -9, 4], [38, -11, 5]], // Sinus Sabaeus
  [0.8, [46, -14, 6], [39, -29, 6.5]], // Mare Serpentis
  [0.5, [-5, -25, 5], [30, -26, 4]], // Pandorae Fretum
  [0.52, [3, -45, 9], [33, -44, 10]], // Noachis
  [0.92, [-37, 48, 11], [-19, 49, 12]], // Mare Acidalium
  [0.62, [-46, 62, 7], [-5, 61, 7]], // Northern Acidalium
  [0.72, [-38, 30, 6], [-27, 32, 7]], // Niliacus Lacus
  [0.5, [-42, 35, 5], [-60, 26, 3]], // Nilokeras
  [0.5, [72, 46, 5], [108, 50, 11], [142, 57, 7]], // Utopia
  [0.3, [15, 43, 3], [55, 44, 4], [72, 37, 4], [71, 26, 3]], // Protonilus and Nilosyrtis
  [0.42, [149, 9, 2], [163, 15, 3.5], [168, 32, 3]], // Cerberus and Phlegra
];

const HELLAS: Region = [1.1, [62, -42, 11.5], [76, -42, 11.5]];
const ARGYRE: Region = [0.7, [-43.3, -49.8, 7]];

const DUSTY_REGIONS: readonly Region[] = [
  HELLAS,
  ARGYRE,
  [0.62, [8, 20, 14], [40, 17, 17]], // Arabia
  [0.6, [89, 14, 9]], // Isidis
  [0.6, [147, 24, 12]], // Elysium
  [0.6, [-160, 18, 17], [-125, 8, 21], [-95, 12, 16]], // Amazonis and Tharsis
];

const VALLES_MARINERIS: readonly Region[] = [
  [
    1,
    [-94, -7, 0.7],
    [-82, -7.5, 1.1],
    [-73, -10, 2.2],
    [-66, -12.5, 1.2],
    [-58, -14, 1.3],
    [-47, -14, 1.1],
    [-38, -9, -0.3],
  ],
  [0.9, [-77, -6, 1.1], [-67, -7, 1]], // Candor Chasma
  [0.9, [-74, -4, 0.9], [-71, -4, 0.9], [-72, -9, 0.9]], // Ophir Chasma
  [0.8, [-78, -1, 0.7], [-75, -1, 0.8]], // Hebes Chasma
  [0.7, [-52, -8, 0.5], [-45, -7, 1]], // Ganges Chasma
  [0.8, [-107, -4, -0.2], [-101, -5, 0.2], [-94, -7, 0.3], [-102, -8, 0.2], [-105, -13, -0.3]], // Noctis
];

const warpCoarsely = createWarp(11, 7, 3);
const warpFinely = createWarp(13, 9, 0.7);
const mottling = createNoise({ seed: 15, frequency: 6, gain: 0.8, stretch: 1.3 });
const dustNoise = createNoise({ seed: 16, frequency: 3.5, gain: 0.68, stretch: 1.4 });

export const MARS_TINTS: TintSources = {
  dust: {
    field: (point) =>
      sampleRegions(DUSTY_REGIONS, warpCoarsely(point), 8) + 0.26 * dustNoise(point),
    large: { levels: [0.1, 0.3, 0.5, 0.7, 0.9], pointCount: 720 },
    small: { levels: [0.4, 0.8], pointCount: 44 },
  },
  dark: {
    field(point) {
      const warped = warpCoarsely(point);
      const highlands = 0.36 * evaluateGaussian(warped[1] + 50, 22);
      const polarCollar = 0.6 * evaluateGaussian(warped[1] - 72, 7);
      const darkness = Math.max(sampleRegions(DARK_REGIONS, warped, 5), highlands, polarCollar);
      const basinMask = 1 - sampleRegions([HELLAS, ARGYRE], warped, 4);
      return basinMask * (darkness + (0.07 + 0.22 * darkness) * mottling(point));
    },
    large: { levels: [0.09, 0.21, 0.33, 0.46, 0.59, 0.72, 0.85, 0.98], pointCount: 3450 },
    small: { levels: [0.25, 0.5, 0.75], pointCount: 210 },
  },
  canyons: {
    field: (point) => sampleRegions(VALLES_MARINERIS, warpFinely(point), 1.2),
    large: { levels: [0.2, 0.55, 0.85], pointCount: 240 },
  },
  ice: {
    field(point) {
      const latitudeDeg = warpCoarsely(point)[1];
      return smoothStep(64, 84, latitudeDeg) + smoothStep(-56, -76, latitudeDeg);
    },
    large: { levels: [0.2, 0.45, 0.7], pointCount: 220 },
    small: { levels: [0.1], pointCount: 16 },
  },
};
