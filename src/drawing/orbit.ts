// The orbit diagram seen from ecliptic north, with the March equinox direction along +x.
// Widgets bundle this module, so it must not import d3 or zod.
import { computeOrbitState, isGiant, type OrbitState, type PlanetId } from '@/astronomy';
import { RAD_PER_DEG } from '@/astronomy/units';
import { PLANET_COLORS, SKY } from '@/constants/colors';
import { buildEllipsePath, createOrbitEllipse, type OrbitEllipse, type Point } from './ellipse';
import { buildAnglePath, buildRaysPath, buildSignalPath, buildTrailPath } from './orbitPaths';
import { centredDrawing, type Drawing, type GradientStop, type Shape } from './shapes';

/** In `drawOrbitDiagram`'s units; leaves a margin for the planet markers. */
const DIAGRAM_RADIUS = 86;
const SUN_GLOW_RADIUS = 38;
const EARTH_MARKER_RADIUS = 7;
const PLANET_MARKER_RADIUS = 9;
const SATURN_MARKER_RADIUS = 14;

/** The radius of the solar disc as a fraction of the glow radius. */
export const SUN_DISC_FRACTION = 0.16;

const SUN_GLOW_STOPS: GradientStop[] = [
  [0.12, SKY.sunlight, 0.95],
  [0.22, '#FFB443', 0.5],
  [0.36, '#FFA63D', 0.22],
  [0.55, '#FFA63D', 0.085],
  [0.78, '#FFA63D', 0.025],
  [1, '#FFA63D', 0],
];
const SUN_DISC_STOPS: GradientStop[] = [
  [0.35, '#FFFEF7'],
  [0.75, '#FFF0B8'],
  [1, '#FFD56E'],
];

/** `compressed` scales each orbit about the Sun to the cube root of its semi-major axis. */
export type OrbitScale = 'true' | 'compressed';

export interface OrbitGeometry {
  scale: OrbitScale;
  earth: OrbitEllipse;
  planet: OrbitEllipse;
  /** Drawing units per AU. The two are equal at true scale. */
  earthUnitsPerAu: number;
  planetUnitsPerAu: number;
}

function getDefaultOrbitScale(planet: PlanetId): OrbitScale {
  return isGiant(planet) ? 'compressed' : 'true';
}

function projectOrbit(state: OrbitState, unitsPerAu: number): OrbitEllipse {
  // Ecliptic longitude runs anticlockwise and screen angles run clockwise.
  return createOrbitEllipse({
    semiMajorAxis: state.semiMajorAxisAu * unitsPerAu,
    eccentricity: state.eccentricity,
    perihelionRad: -state.perihelionLongitudeDeg * RAD_PER_DEG,
    positionRad: -state.longitudeDeg * RAD_PER_DEG,
  });
}

function computeCompressionFactor(state: OrbitState, scale: OrbitScale): number {
  return scale === 'true' ? 1 : Math.cbrt(state.semiMajorAxisAu) / state.semiMajorAxisAu;
}

/**
 * Returns both orbits with the Sun at (0, 0), y down, and the outer aphelion at `radius`.
 * Lengths have the unit of `radius`. When `planet` is Earth the two orbits are identical.
 */
export function computeOrbitGeometry(
  planet: PlanetId,
  utcMs: number,
  radius: number,
  scale: OrbitScale = getDefaultOrbitScale(planet),
): OrbitGeometry {
  const earthState = computeOrbitState('earth', utcMs);
  const planetState = computeOrbitState(planet, utcMs);
  const outer = planetState.semiMajorAxisAu > earthState.semiMajorAxisAu ? planetState : earthState;
  const aphelionAu = outer.semiMajorAxisAu * (1 + outer.eccentricity);
  const zoom = radius / (aphelionAu * computeCompressionFactor(outer, scale));
  const earthUnitsPerAu = zoom * computeCompressionFactor(earthState, scale);
  const planetUnitsPerAu = zoom * computeCompressionFactor(planetState, scale);
  return {
    scale,
    earth: projectOrbit(earthState, earthUnitsPerAu),
    planet: projectOrbit(planetState, planetUnitsPerAu),
    earthUnitsPerAu,
    planetUnitsPerAu,
  };
}

function drawRadialGradient(radius: number, stops: GradientStop[]): Shape {
  const circle = { cx: 0, cy: 0, r: radius };
  return { kind: 'circle', ...circle, fill: { kind: 'radialGradient', ...circle, stops } };
}

export function drawSun(glowRadius: number): Shape[] {
  return [
    drawRadialGradient(glowRadius, SUN_GLOW_STOPS),
    drawRadialGradient(glowRadius * SUN_DISC_FRACTION, SUN_DISC_STOPS),
  ];
}

function drawOrbit(orbit: OrbitEllipse, color: string): Shape[] {
  return [
    { kind: 'path', d: buildEllipsePath(orbit), stroke: color, strokeOpacity: 0.7 },
    { kind: 'path', d: buildTrailPath(orbit, 3), fill: color },
  ];
}

function drawDisc(planet: PlanetId): Drawing {
  return centredDrawing([{ kind: 'circle', cx: 0, cy: 0, r: 100, fill: PLANET_COLORS[planet] }]);
}

function positionMarker({ shapes }: Drawing, { x, y }: Point, radius: number): Shape {
  const transform = `translate(${x.toFixed(2)} ${y.toFixed(2)}) scale(${radius / 100})`;
  return { kind: 'g', transform, shapes };
}

/**
 * A static, centred diagram at the default scale, without text or background.
 * `drawMarker` returns a planet's centred drawing, such as `drawGlobe`'s; the default is a disc.
 */
export function drawOrbitDiagram(
  planetId: PlanetId,
  utcMs: number,
  drawMarker: (planet: PlanetId) => Drawing = drawDisc,
): Drawing {
  const { earth, planet } = computeOrbitGeometry(planetId, utcMs, DIAGRAM_RADIUS);
  const earthOrbit = drawOrbit(earth, PLANET_COLORS.earth);
  const earthMarker = positionMarker(drawMarker('earth'), earth.position, EARTH_MARKER_RADIUS);
  const sun = drawSun(SUN_GLOW_RADIUS);
  if (planetId === 'earth') return centredDrawing([...earthOrbit, ...sun, earthMarker]);

  const markerRadius = planetId === 'saturn' ? SATURN_MARKER_RADIUS : PLANET_MARKER_RADIUS;
  return centredDrawing([
    ...earthOrbit,
    ...drawOrbit(planet, PLANET_COLORS[planetId]),
    { kind: 'path', d: buildRaysPath(earth, planet), stroke: SKY.label, strokeOpacity: 0.45 },
    { kind: 'path', d: buildAnglePath(earth, planet, 15), stroke: SKY.bright },
    {
      kind: 'path',
      d: buildSignalPath(earth, planet),
      stroke: SKY.sunlight,
      strokeDasharray: '2 3',
    },
    ...sun,
    earthMarker,
    positionMarker(drawMarker(planetId), planet.position, markerRadius),
  ]);
}
