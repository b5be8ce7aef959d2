import { seededRandom } from '../random';
import type { Shape } from '../shapes';
import {
  drawCurvedBands,
  drawSteppedBands,
  drawStraightBands,
  type BandProfile,
} from '../sphere/bands';
import type { Camera } from '../sphere/camera';
import { buildAnnulusPath, type Annulus, type Ring } from '../sphere/rings';
import type { Detail, World, WorldOptions } from './world';

const C_RING = { innerRadii: 1.239, outerRadii: 1.526 };
const B_RING = { innerRadii: 1.526, outerRadii: 1.95 };
const CASSINI_DIVISION = { innerRadii: 1.95, outerRadii: 2.03 };
const A_RING = { innerRadii: 2.03, outerRadii: 2.27 };
const ENCKE_GAP = { innerRadii: 2.209, outerRadii: 2.219 };

const RINGS: Record<Detail, readonly Ring[]> = {
  large: [
    { ...C_RING, colors: ['#574E46', '#7D7163', '#9A8B76'], opacity: 0.55 },
    {
      ...B_RING,
      colors: ['#AE9A7B', '#C4AF8B', '#CDB690', '#F3E3C0', '#F7EACB', '#E2CEA6', '#EFDFBE'],
      opacity: 0.98,
    },
    { ...CASSINI_DIVISION, colors: ['#2A2622'], opacity: 0.6 },
    { ...A_RING, colors: ['#D3C4A6', '#B9AB91', '#A99D88', '#B8AC96'], opacity: 0.92 },
  ],
  // The B ring is narrowed so that the Cassini Division is at least a pixel wide.
  small: [
    { ...C_RING, colors: ['#7D7163'], opacity: 0.45 },
    { ...B_RING, outerRadii: 1.91, colors: ['#EBD9B3'], opacity: 1 },
    { ...A_RING, colors: ['#BFB094'], opacity: 0.95 },
  ],
};

const CLOUD_BANDS: BandProfile = [
  [-90, '#A08A62'],
  [-32, '#D6B577'],
  [-18, '#D5AA68'],
  [-8, '#F3DBA2'],
  [6, '#FAE8B6'],
  [15, '#F0D296'],
  [21, '#D3A565'],
  [28, '#E2BD7E'],
  [35, '#EDD197'],
  [42, '#CDA76C'],
  [50, '#DBC08A'],
  [60, '#B5A174'],
  [70, '#999676'],
  [90, '#7A8678'],
];

/** Crisp bands in the rings' colours and order. Each colour starts at its latitude. */
const RING_MATCHED_BANDS: BandProfile = [
  [-90, '#A99D88'],
  [-20, '#C4AF8B'],
  [-6, '#E2CEA6'],
  [2, '#F7EACB'],
  [13, '#CDBB9A'],
  [16, '#EFDFBE'],
  [24, '#6A5F52'],
  [28, '#D3C4A6'],
  [37, '#B9AB91'],
  [44, '#EFDFBE'],
  [51, '#7D7163'],
  [53, '#B8AC96'],
  [63, '#9A8B76'],
  [74, '#7D7163'],
];

const HEXAGON_LATITUDE_DEG = 78;
const HEXAGON_LONGITUDES_DEG = [10, 70, 130, 190, 250, 310];
const RINGLETS_PER_RADIUS = 22;

function drawHexagon(camera: Camera): Shape {
  const corners = HEXAGON_LONGITUDES_DEG.map((longitudeDeg) =>
    camera.projectPoint(longitudeDeg, HEXAGON_LATITUDE_DEG)?.join(' '),
  );
  return { kind: 'path', d: `M${corners.join('L')}Z`, fill: '#4F6C74', fillOpacity: 0.55 };
}

function drawClouds(camera: Camera, detail: Detail): Shape[] {
  if (detail === 'small') return [drawStraightBands(camera, CLOUD_BANDS)];
  return [...drawCurvedBands(camera, CLOUD_BANDS, 0.045), drawHexagon(camera)];
}

function buildRingletsPath(seed: number): string {
  const random = seededRandom(seed);
  const scatterRinglets = ({ innerRadii, outerRadii }: Annulus): Annulus[] => {
    const ringletCount = Math.round((outerRadii - innerRadii) * RINGLETS_PER_RADIUS);
    const spacingRadii = (outerRadii - innerRadii) / ringletCount;
    return Array.from({ length: ringletCount }, (_, index) => {
      const startRadii = innerRadii + spacingRadii * (index + 0.55 * random());
      const widthRadii = spacingRadii * (0.1 + 0.35 * random());
      return { innerRadii: startRadii, outerRadii: startRadii + widthRadii };
    });
  };
  return [C_RING, B_RING, A_RING].flatMap(scatterRinglets).map(buildAnnulusPath).join('');
}

function drawRinglets(): Shape[] {
  return [
    { kind: 'path', d: buildRingletsPath(1675), fill: '#3A2E20', fillOpacity: 0.16 },
    { kind: 'path', d: buildRingletsPath(2004), fill: '#FFF6E0', fillOpacity: 0.12 },
    { kind: 'path', d: buildAnnulusPath(ENCKE_GAP), fill: '#14141C', fillOpacity: 0.75 },
  ];
}

export function createSaturn({ appearance, detail }: WorldOptions): World {
  const isRingMatched = appearance.saturnStyle === 'rings';
  return {
    defaultLongitudeEastDeg: 0,
    // A fixed opening: the true one often hides the Cassini Division.
    viewLatitudeDeg: 20.5,
    rollDeg: -26.73,
    flattening: 0.098,
    shadowColor: isRingMatched ? '#2A2622' : '#2A1B0A',
    nightColor: '#221004',
    limbDarkening: 0.48,
    rings: RINGS[detail],
    drawRinglets,
    drawSurface: (camera) =>
      isRingMatched ? drawSteppedBands(camera, RING_MATCHED_BANDS) : drawClouds(camera, detail),
  };
}
