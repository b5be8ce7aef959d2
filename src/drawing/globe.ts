import { geoCircle, geoOrthographic, geoPath } from 'd3-geo';
import type { PlanetId } from '@/astronomy';
import { PLANET_COLORS, SKY } from '@/constants/colors';
import type { Appearance } from '@/models/appearance';
import { centredDrawing, type Drawing } from './shapes';

export interface GlobeView {
  planet: PlanetId;
  appearance: Appearance;
  detail: 'small' | 'large';
  /** The meridian that faces the viewer; the best-known side unless given. */
  centreLongitudeEastDeg?: number;
}

export interface Sunlight {
  subsolarLongitudeEastDeg: number;
  subsolarLatitudeDeg: number;
}

/** A fully lit planet that fills a centred drawing, rings included. */
export function drawGlobe({ planet }: GlobeView): Drawing {
  return centredDrawing([{ kind: 'circle', cx: 0, cy: 0, r: 100, fill: PLANET_COLORS[planet] }]);
}

/** The layer over a globe of the same view that dims its night side and marks its meridian. */
export function drawNightSide(view: GlobeView, sunlight: Sunlight): Drawing {
  const projection = geoOrthographic()
    .scale(100)
    .translate([0, 0])
    .rotate([-(view.centreLongitudeEastDeg ?? 0), 0]);
  const night = geoCircle().center([
    sunlight.subsolarLongitudeEastDeg + 180,
    -sunlight.subsolarLatitudeDeg,
  ]);
  return centredDrawing([
    { kind: 'path', d: geoPath(projection)(night()) ?? '', fill: SKY.top, fillOpacity: 0.55 },
    {
      kind: 'path',
      d: 'M0 -100V100',
      stroke: SKY.bright,
      strokeOpacity: 0.6,
      strokeDasharray: '2 4',
    },
  ]);
}

/** How much larger a planet's drawing must be for its globe to hold its own in a row of others. */
export function rowSpread(planet: PlanetId): number {
  return planet === 'saturn' ? 1.7 : 1;
}
