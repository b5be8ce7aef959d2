import type { PlanetId } from '@/astronomy';
import { atan2Deg, cosDeg, sinDeg } from '@/astronomy/math';
import { centredDrawing, type Drawing, type Shape } from './shapes';
import { createCamera } from './sphere/camera';
import { SPHERE_RADIUS } from './sphere/disc';
import {
  drawAtmosphere,
  drawBacklight,
  drawFixedLight,
  drawLimbDarkening,
  GLOW_EXTENT_RADII,
} from './sphere/lighting';
import { drawMeridian } from './sphere/meridian';
import { buildOcclusionClip, drawRing, drawRingShadow, projectRingPlane } from './sphere/rings';
import { createTwilightProfile, drawTwilight } from './sphere/terminator';
import { createEarth } from './worlds/earth';
import { createJupiter } from './worlds/jupiter';
import { createMars } from './worlds/mars';
import { createMercury } from './worlds/mercury';
import { createNeptune } from './worlds/neptune';
import { createSaturn } from './worlds/saturn';
import { createUranus } from './worlds/uranus';
import { createVenus } from './worlds/venus';
import type { Detail, World, WorldOptions } from './worlds/world';

export interface GlobeView extends WorldOptions {
  planet: PlanetId;
  /**
   * The meridian that faces the viewer. If given, the globe is lit evenly, ready for
   * `drawNightSide`. If not, it shows its best-known side, lit from the upper left.
   */
  centreLongitudeEastDeg?: number;
}

export interface Sunlight {
  subsolarLongitudeEastDeg: number;
  subsolarLatitudeDeg: number;
}

const WORLD_FACTORIES: Record<PlanetId, (options: WorldOptions) => World> = {
  mercury: createMercury,
  venus: createVenus,
  earth: createEarth,
  mars: createMars,
  jupiter: createJupiter,
  saturn: createSaturn,
  uranus: createUranus,
  neptune: createNeptune,
};

const ROW_SPREADS: Partial<Record<PlanetId, number>> = { saturn: 1.7, uranus: 1.2 };
const DRAWING_RADIUS = 100;
const FIXED_SUN_AZIMUTH_DEG = -36;
const FIXED_SUN_LATITUDE_DEG = 24;

/** The latitude of a direction after the flattened globe is stretched into a sphere. */
function getSphereLatitudeDeg({ flattening = 0 }: World, latitudeDeg: number): number {
  return atan2Deg(sinDeg(latitudeDeg), (1 - flattening) * cosDeg(latitudeDeg));
}

interface Layers {
  sphere: readonly Shape[];
  sphereClip?: string;
  ringPlane: readonly Shape[];
}

/** Flattens the sphere, tilts the ring plane, then rolls both and fits them to the drawing. */
function composeLayers(world: World, detail: Detail, layers: Layers): Drawing {
  const { viewLatitudeDeg, flattening = 0, rollDeg = 0, rings = [] } = world;
  const axisRatio = Math.hypot(sinDeg(viewLatitudeDeg), (1 - flattening) * cosDeg(viewLatitudeDeg));
  const extentRadii = Math.max(
    detail === 'large' ? GLOW_EXTENT_RADII : 1,
    ...rings.map(({ outerRadii }) => outerRadii),
  );
  const scale = DRAWING_RADIUS / (SPHERE_RADIUS * extentRadii);
  const globe: Shape = {
    kind: 'g',
    transform: `scale(1 ${axisRatio.toFixed(4)})`,
    shapes: layers.sphere,
  };
  const shapes: Shape[] = [
    layers.sphereClip ? { kind: 'g', clip: layers.sphereClip, shapes: [globe] } : globe,
  ];
  if (layers.ringPlane.length > 0) {
    shapes.push(projectRingPlane(layers.ringPlane, viewLatitudeDeg, axisRatio));
  }
  return centredDrawing([
    { kind: 'g', transform: `rotate(${rollDeg}) scale(${scale.toFixed(5)})`, shapes },
  ]);
}

/** A fully lit planet that fills a centred drawing, rings included. */
export function drawGlobe(view: GlobeView): Drawing {
  const world = WORLD_FACTORIES[view.planet](view);
  const { shadowColor, limbDarkening, atmosphere, rings = [], rollDeg = 0 } = world;
  const isLarge = view.detail === 'large';
  const hasFixedLight = view.centreLongitudeEastDeg === undefined;
  const camera = createCamera([
    view.centreLongitudeEastDeg ?? world.defaultLongitudeEastDeg,
    getSphereLatitudeDeg(world, world.viewLatitudeDeg),
  ]);

  const sphere = world.drawSurface(camera);
  if (isLarge || !hasFixedLight) sphere.push(drawLimbDarkening(shadowColor, limbDarkening));
  if (hasFixedLight) sphere.push(drawFixedLight(shadowColor, rollDeg));
  if (isLarge && atmosphere) sphere.push(drawAtmosphere(atmosphere));

  const ringPlane = rings.map(drawRing);
  if (isLarge && world.drawRinglets) ringPlane.push(...world.drawRinglets());
  if (isLarge && hasFixedLight && rings.length > 0) {
    ringPlane.push(drawRingShadow(rings, FIXED_SUN_AZIMUTH_DEG, FIXED_SUN_LATITUDE_DEG));
  }
  return composeLayers(world, view.detail, { sphere, ringPlane });
}

/** The layer over a globe of the same view that dims its night side and marks its meridian. */
export function drawNightSide(view: GlobeView, sunlight: Sunlight): Drawing {
  const world = WORLD_FACTORIES[view.planet](view);
  const { rings = [], atmosphere, twilight = createTwilightProfile(world.nightColor) } = world;
  const centreDeg = view.centreLongitudeEastDeg ?? world.defaultLongitudeEastDeg;
  const azimuthDeg = sunlight.subsolarLongitudeEastDeg - centreDeg;
  const sunLatitudeDeg = getSphereLatitudeDeg(world, sunlight.subsolarLatitudeDeg);
  const viewLatitudeDeg = getSphereLatitudeDeg(world, world.viewLatitudeDeg);

  const northward = sinDeg(sunLatitudeDeg);
  const forward = cosDeg(sunLatitudeDeg) * cosDeg(azimuthDeg);
  const sun = {
    x: cosDeg(sunLatitudeDeg) * sinDeg(azimuthDeg),
    y: forward * sinDeg(viewLatitudeDeg) - northward * cosDeg(viewLatitudeDeg),
    z: forward * cosDeg(viewLatitudeDeg) + northward * sinDeg(viewLatitudeDeg),
  };
  return composeLayers(world, view.detail, {
    sphere: [
      drawTwilight(sun, twilight),
      ...(atmosphere ? drawBacklight(sun, atmosphere.color) : []),
      ...drawMeridian(viewLatitudeDeg),
    ],
    sphereClip: buildOcclusionClip(rings, world.viewLatitudeDeg),
    ringPlane: rings.length > 0 ? [drawRingShadow(rings, azimuthDeg, sunLatitudeDeg)] : [],
  });
}

/** How much larger a planet's drawing must be for its globe to hold its own in a row of others. */
export function rowSpread(planet: PlanetId): number {
  return ROW_SPREADS[planet] ?? 1;
}
