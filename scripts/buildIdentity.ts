// Renders the icons and the splash image: Mars inside the 24-hour dial, with the Sun at noon.
import { writeFileSync } from 'node:fs';
import { SKY } from '@/constants/colors';
import { drawGlobe } from '@/drawing/globe';
import { arcPath } from '@/drawing/paths';
import { centredDrawing, type Gradient, type GradientStop, type Shape } from '@/drawing/shapes';
import { drawSkyGradient, drawStars } from '@/drawing/sky';
import { createCentredGradient, drawDisc } from '@/drawing/sphere/disc';
import { GLOW_EXTENT_RADII } from '@/drawing/sphere/lighting';
import { DEFAULT_APPEARANCE } from '@/models/appearance';
import { rasterizeDrawing } from './rasterizeDrawing';

const OUTPUT_DIRECTORY = 'assets/identity';
const RING_RADIUS = 82;
const RING_WIDTH = 6;
const GLOBE_RADIUS = 60;
const SUN_RADIUS = 13;
const SUN_TRANSFORM = `translate(0 ${-RING_RADIUS})`;
/** Android masks an adaptive icon down to as little as the central 66 of its 108 dp. */
const ADAPTIVE_SCALE = 0.58;

function createGroup(transform: string, shapes: readonly Shape[]): Shape {
  return { kind: 'g', transform, shapes };
}

function createVerticalGradient(radius: number, stops: GradientStop[]): Gradient {
  return { kind: 'linearGradient', x1: 0, y1: -radius, x2: 0, y2: radius, stops };
}

function drawBackground(): Shape {
  const sky = [drawSkyGradient(300, 300), drawStars(300, 300)].flatMap(({ shapes }) => shapes);
  return createGroup(`translate(-100 -100) scale(${200 / 300})`, sky);
}

function drawMars(): Shape {
  const { shapes } = drawGlobe({
    planet: 'mars',
    appearance: DEFAULT_APPEARANCE,
    detail: 'large',
    centreLongitudeEastDeg: 82,
  });
  const noonLight: Gradient = {
    kind: 'radialGradient',
    cx: 0,
    cy: -62,
    r: 158,
    stops: [
      [0, '#FFE2A8', 0.22],
      [0.45, '#FFB060', 0],
      [0.55, '#3A0E14', 0],
      [0.78, '#2A0C1C', 0.36],
      [1, SKY.top, 0.8],
    ],
  };
  const radius = 100 / GLOW_EXTENT_RADII;
  return createGroup(`scale(${GLOBE_RADIUS / radius})`, [...shapes, drawDisc(noonLight, radius)]);
}

function drawDialRing(stroke: string | Gradient, strokeWidth: number, gapDeg: number): Shape {
  const d = arcPath(RING_RADIUS, gapDeg, 360 - gapDeg);
  return { kind: 'path', d, stroke, strokeWidth, strokeLinecap: 'round' };
}

function drawLogo(scale: number): Shape {
  const dayToNight = createVerticalGradient(RING_RADIUS, [
    [0.2, SKY.sunlight],
    [0.48, '#E8845A'],
    [0.72, '#5A80CC'],
    [1, '#4468B0'],
  ]);
  const glowRadius = 2.3 * SUN_RADIUS;
  const glow = createCentredGradient(
    [
      [0.4, SKY.sunlight, 0.5],
      [0.62, '#FFA040', 0.14],
      [1, '#FFA040', 0],
    ],
    glowRadius,
  );
  const sun = createCentredGradient(
    [
      [0.35, '#FFFBE8'],
      [1, '#FFD46E'],
    ],
    SUN_RADIUS,
  );
  return createGroup(`scale(${scale})`, [
    drawMars(),
    drawDialRing(dayToNight, RING_WIDTH, 16),
    createGroup(SUN_TRANSFORM, [drawDisc(glow, glowRadius), drawDisc(sun, SUN_RADIUS)]),
  ]);
}

/** Android keeps only the alpha channel of themed and notification icons. */
function drawSilhouette(scale: number): Shape {
  const nightCrescentPath = 'M4 -41A41 41 0 0 1 4 41A80 80 0 0 0 4 -41Z';
  return createGroup(`scale(${scale})`, [
    {
      kind: 'path',
      d: arcPath(51, 0, 360) + nightCrescentPath,
      fill: SKY.bright,
      fillRule: 'evenodd',
    },
    drawDialRing(SKY.bright, 1.8 * RING_WIDTH, 24),
    createGroup(SUN_TRANSFORM, [drawDisc(SKY.bright, 17)]),
  ]);
}

function writeImage(name: string, widthPx: number, shapes: readonly Shape[]): void {
  const image = rasterizeDrawing(centredDrawing(shapes), widthPx);
  writeFileSync(`${OUTPUT_DIRECTORY}/${name}.png`, image.asPng());
}

writeImage('icon', 1024, [drawBackground(), drawLogo(0.88)]);
writeImage('adaptive-foreground', 432, [drawLogo(ADAPTIVE_SCALE)]);
writeImage('adaptive-background', 432, [drawBackground()]);
writeImage('adaptive-monochrome', 432, [drawSilhouette(0.52)]);
writeImage('notification-icon', 96, [drawSilhouette(0.94)]);
writeImage('splash', 1024, [drawLogo(0.88)]);
writeImage('favicon', 96, [drawDisc(SKY.bottom, 100), drawLogo(1)]);
