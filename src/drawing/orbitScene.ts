// The animated orbit diagram. Keyframes are computed on the JS thread, one per planet; the worklets
// here interpolate between them on the UI thread. Lengths are in points, with the Sun at (0, 0).
import { isGiant, type PlanetId } from '@/astronomy';
import {
  convertPolarToPoint,
  createOrbitEllipse,
  type EllipseParameters,
  type OrbitEllipse,
  type Point,
} from './ellipse';
import { rowSpread } from './globe';
import { placeLabel, type Box, type Obstacles } from './labelPlacement';
import {
  computeOrbitGeometry,
  SUN_DISC_FRACTION,
  type OrbitGeometry,
  type OrbitScale,
} from './orbit';
import { computeSweepRad } from './orbitPaths';

const EARTH_MARKER_SCALE = 0.8;
/** Uranus's rings are upright; Saturn's are wider but inclined, and stay within this too. */
const MAX_VERTICAL_RING_SCALE = 1.25;
const LABEL_GAP_PT = 4;
const FRAME_MARGIN_PT = 8;
/** Upper bounds for Nunito Bold, in em. */
const CHARACTER_WIDTH_EM = 0.58;
const ANGLE_LABEL_WIDTH_EM = 2.3;
const LABEL_HEIGHT_EM = 1.15;

export interface DiagramMetrics {
  widthPt: number;
  heightPt: number;
  /** The distance from the Sun to the outer aphelion. */
  radiusPt: number;
  markerDiameterPt: number;
  sunGlowRadiusPt: number;
  fontSizePt: number;
}

export interface OrbitKeyframe extends OrbitGeometry {
  /** The ring diameter relative to the marker diameter; 1 without rings. */
  ringScale: number;
  nameLength: number;
}

export interface OrbitScene {
  earth: OrbitEllipse;
  planet: OrbitEllipse;
  sunScale: number;
  earthMarkerScale: number;
  angleRadiusPt: number;
  labels: { planet: Box; earth: Box; angle: Box };
}

export function computeDiagramMetrics(widthPt: number, heightPt: number): DiagramMetrics {
  const sidePt = Math.min(widthPt, heightPt);
  const markerDiameterPt = Math.round(8 + sidePt * 0.058);
  const radiusPt = Math.min(
    heightPt / 2 - markerDiameterPt * 0.65,
    widthPt / 2 - markerDiameterPt * 1.1,
  );
  const fontSizePt = sidePt < 420 ? 13 : 15;
  return {
    widthPt,
    heightPt,
    radiusPt,
    markerDiameterPt,
    sunGlowRadiusPt: radiusPt * 0.46,
    fontSizePt,
  };
}

/** `giantScale` applies to Jupiter and beyond; the other planets are always at true scale. */
export function computeKeyframe(
  planet: PlanetId,
  utcMs: number,
  radiusPt: number,
  giantScale: OrbitScale,
): OrbitKeyframe {
  return {
    ...computeOrbitGeometry(planet, utcMs, radiusPt, isGiant(planet) ? giantScale : 'true'),
    ringScale: rowSpread(planet),
    nameLength: planet.length,
  };
}

function interpolateNumber(start: number, end: number, fraction: number): number {
  'worklet';
  return start + (end - start) * fraction;
}

function interpolateAngle(startRad: number, endRad: number, fraction: number): number {
  'worklet';
  return startRad + computeSweepRad(startRad, endRad) * fraction;
}

function interpolateOrbit(
  start: EllipseParameters,
  end: EllipseParameters,
  fraction: number,
): OrbitEllipse {
  'worklet';
  return createOrbitEllipse({
    semiMajorAxis: interpolateNumber(start.semiMajorAxis, end.semiMajorAxis, fraction),
    eccentricity: interpolateNumber(start.eccentricity, end.eccentricity, fraction),
    perihelionRad: interpolateAngle(start.perihelionRad, end.perihelionRad, fraction),
    positionRad: interpolateAngle(start.positionRad, end.positionRad, fraction),
  });
}

function createMarkerBox(centre: Point, radiusPt: number, ringScale: number): Box {
  'worklet';
  return {
    x: centre.x,
    y: centre.y,
    halfWidth: radiusPt * ringScale,
    halfHeight: radiusPt * Math.min(ringScale, MAX_VERTICAL_RING_SCALE),
  };
}

function placeNameLabel(
  marker: Box,
  nameLength: number,
  fontSizePt: number,
  obstacles: Obstacles,
): Box {
  'worklet';
  const request = {
    anchor: marker,
    clearance: marker.halfHeight + LABEL_GAP_PT,
    preferredRad: Math.atan2(marker.y, marker.x),
    deviationCost: 1,
    halfWidth: (nameLength * CHARACTER_WIDTH_EM * fontSizePt) / 2,
    halfHeight: (LABEL_HEIGHT_EM * fontSizePt) / 2,
  };
  return placeLabel(request, obstacles);
}

function placeAngleLabel(
  bisectorRad: number,
  radiusPt: number,
  fontSizePt: number,
  obstacles: Obstacles,
): Box {
  'worklet';
  const request = {
    anchor: { x: 0, y: 0 },
    clearance: radiusPt + LABEL_GAP_PT,
    preferredRad: bisectorRad,
    deviationCost: 7,
    halfWidth: (ANGLE_LABEL_WIDTH_EM * fontSizePt) / 2,
    halfHeight: (LABEL_HEIGHT_EM * fontSizePt) / 2,
  };
  return placeLabel(request, obstacles);
}

function placeLabels(
  scene: Omit<OrbitScene, 'labels'>,
  nearest: OrbitKeyframe,
  metrics: DiagramMetrics,
): OrbitScene['labels'] {
  'worklet';
  const { earth, planet } = scene;
  const { fontSizePt } = metrics;
  const markerRadiusPt = metrics.markerDiameterPt / 2;
  const sunRadiusPt = metrics.sunGlowRadiusPt * SUN_DISC_FRACTION * scene.sunScale;
  const sun = createMarkerBox({ x: 0, y: 0 }, sunRadiusPt, 1);
  const earthMarker = createMarkerBox(earth.position, markerRadiusPt * scene.earthMarkerScale, 1);
  const planetMarker = createMarkerBox(planet.position, markerRadiusPt, nearest.ringScale);
  const bisectorRad = interpolateAngle(earth.positionRad, planet.positionRad, 0.5);
  const arcMidpoint = convertPolarToPoint(scene.angleRadiusPt, bisectorRad);
  const obstacles: Obstacles = {
    frame: {
      x: 0,
      y: 0,
      halfWidth: metrics.widthPt / 2 - FRAME_MARGIN_PT,
      halfHeight: metrics.heightPt / 2 - FRAME_MARGIN_PT,
    },
    boxes: [sun, earthMarker, planetMarker],
    segments: [
      [sun, earthMarker],
      [sun, planetMarker],
      [earthMarker, planetMarker],
      // Two chords approximate the angle's arc.
      [arcMidpoint, convertPolarToPoint(scene.angleRadiusPt, earth.positionRad)],
      [arcMidpoint, convertPolarToPoint(scene.angleRadiusPt, planet.positionRad)],
    ],
    orbits: [earth, planet],
  };

  const planetLabel = placeNameLabel(planetMarker, nearest.nameLength, fontSizePt, obstacles);
  obstacles.boxes.push(planetLabel);
  const earthLabel = placeNameLabel(earthMarker, 'Earth'.length, fontSizePt, obstacles);
  obstacles.boxes.push(earthLabel);
  const angleLabel = placeAngleLabel(bisectorRad, scene.angleRadiusPt, fontSizePt, obstacles);
  return { planet: planetLabel, earth: earthLabel, angle: angleLabel };
}

/** `position` is a fractional index into `keyframes`, which are in `PLANET_IDS` order. */
export function computeOrbitScene(
  keyframes: OrbitKeyframe[],
  position: number,
  metrics: DiagramMetrics,
): OrbitScene {
  'worklet';
  const start = keyframes[Math.floor(position)]!;
  const end = keyframes[Math.ceil(position)]!;
  const earth = interpolateOrbit(start.earth, end.earth, position % 1);
  const planet = interpolateOrbit(start.planet, end.planet, position % 1);
  // At true scale the Sun and Earth shrink, so that both fit on Earth's small orbit.
  const sunScale = Math.min(1, 0.11 + (3.4 * earth.semiMajorAxis) / metrics.radiusPt);
  const scene = {
    earth,
    planet,
    sunScale,
    earthMarkerScale: EARTH_MARKER_SCALE * sunScale,
    angleRadiusPt: metrics.radiusPt * 0.185,
  };
  return { ...scene, labels: placeLabels(scene, keyframes[Math.round(position)]!, metrics) };
}
