// Orbit ellipses in screen coordinates: the Sun is the origin, y points down and angles run
// clockwise from +x. Every function is a worklet, so it must call only worklets declared before it.

export interface Point {
  x: number;
  y: number;
}

/** The independent parameters of a drawn orbit. Any interpolation of two sets is a valid orbit. */
export interface EllipseParameters {
  semiMajorAxis: number;
  eccentricity: number;
  perihelionRad: number;
  /** The direction from the Sun to the planet. */
  positionRad: number;
}

export interface OrbitEllipse extends EllipseParameters {
  centre: Point;
  semiMinorAxis: number;
  /** Clockwise rotation of the major axis about `centre`, as in SVG and SwiftUI. */
  rotationDeg: number;
  /** The planet's position, on the ellipse. */
  position: Point;
}

export function convertPolarToPoint(radius: number, angleRad: number): Point {
  'worklet';
  return { x: radius * Math.cos(angleRad), y: radius * Math.sin(angleRad) };
}

/** Formats `point` as an SVG path coordinate pair. */
export function formatPoint(point: Point): string {
  'worklet';
  return `${point.x.toFixed(2)} ${point.y.toFixed(2)}`;
}

/** The distance from the Sun to the ellipse in the direction `angleRad`. */
export function computeRadius(ellipse: EllipseParameters, angleRad: number): number {
  'worklet';
  const { semiMajorAxis, eccentricity, perihelionRad } = ellipse;
  const semiLatusRectum = semiMajorAxis * (1 - eccentricity * eccentricity);
  return semiLatusRectum / (1 + eccentricity * Math.cos(angleRad - perihelionRad));
}

export function createOrbitEllipse(parameters: EllipseParameters): OrbitEllipse {
  'worklet';
  const { semiMajorAxis, eccentricity, perihelionRad, positionRad } = parameters;
  return {
    ...parameters,
    centre: convertPolarToPoint(-semiMajorAxis * eccentricity, perihelionRad),
    semiMinorAxis: semiMajorAxis * Math.sqrt(1 - eccentricity * eccentricity),
    rotationDeg: (perihelionRad * 180) / Math.PI,
    position: convertPolarToPoint(computeRadius(parameters, positionRad), positionRad),
  };
}

export function buildEllipsePath(ellipse: OrbitEllipse): string {
  'worklet';
  const { semiMajorAxis, semiMinorAxis, eccentricity, perihelionRad, rotationDeg } = ellipse;
  const perihelion = convertPolarToPoint(semiMajorAxis * (1 - eccentricity), perihelionRad);
  const aphelion = convertPolarToPoint(-semiMajorAxis * (1 + eccentricity), perihelionRad);
  const arc = `A${semiMajorAxis.toFixed(2)} ${semiMinorAxis.toFixed(2)} ${rotationDeg.toFixed(2)} 0 1 `;
  // Four quarter arcs: the centre of a half arc is ill-conditioned under coordinate rounding.
  const minor = convertPolarToPoint(semiMinorAxis, perihelionRad + Math.PI / 2);
  const { x, y } = ellipse.centre;
  const vertices = [
    perihelion,
    { x: x + minor.x, y: y + minor.y },
    aphelion,
    { x: x - minor.x, y: y - minor.y },
    perihelion,
  ];
  return `M${vertices.map(formatPoint).join(arc)}Z`;
}
