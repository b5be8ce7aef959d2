import { SKY } from '@/constants/colors';
import type { DialContent, WidgetContent } from '@/format/widget/content';
import type { Appearance } from '@/models/appearance';
import { remainingMs, type SessionLength } from '@/models/session';
import { DIAL_FACE, dialAngleDeg, dialGlobeShare, MEAN_TIME_HAND, TRUE_TIME_HAND } from './dial';
import { drawGlobe, drawNightSide, type GlobeView } from './globe';
import { drawOrbitDiagram } from './orbit';
import { drawRingProgress, drawRingTrack } from './progressRing';
import { centredDrawing, type Drawing, type Shape } from './shapes';

function scaleLayer({ shapes }: Drawing, factor: number): Shape {
  return { kind: 'g', transform: `scale(${factor})`, shapes };
}

function rotateHand({ shapes }: Drawing, stretchedHours: number): Shape {
  return { kind: 'g', transform: `rotate(${dialAngleDeg(stretchedHours).toFixed(1)})`, shapes };
}

function drawDial({ planet, appearance, longitudeEastDeg, reading }: DialContent): Drawing {
  const view: GlobeView = {
    planet,
    appearance,
    detail: 'large',
    centreLongitudeEastDeg: longitudeEastDeg,
  };
  return centredDrawing([
    ...DIAL_FACE.shapes,
    scaleLayer(drawGlobe(view), dialGlobeShare(planet)),
    scaleLayer(drawNightSide(view, reading), dialGlobeShare(planet)),
    rotateHand(TRUE_TIME_HAND, reading.trueHours),
    rotateHand(MEAN_TIME_HAND, reading.meanHours),
  ]);
}

function drawTimer(
  { planet, planetMinutes }: SessionLength,
  appearance: Appearance,
  remainingFraction: number,
  isPaused: boolean,
): Drawing {
  return centredDrawing([
    ...drawRingTrack(planet, planetMinutes).shapes,
    scaleLayer(drawGlobe({ planet, appearance, detail: 'large' }), dialGlobeShare(planet)),
    ...drawRingProgress(planetMinutes, remainingFraction * 360, isPaused).shapes,
  ]);
}

/** A dial at noon with a plus sign instead of a planet. */
function drawEmptyDial(): Drawing {
  return centredDrawing([
    ...DIAL_FACE.shapes,
    ...TRUE_TIME_HAND.shapes,
    { kind: 'circle', cx: 0, cy: 0, r: 58, fill: SKY.track, fillOpacity: 0.3 },
    {
      kind: 'path',
      d: 'M-22 0H22M0 -22V22',
      stroke: SKY.accent,
      strokeWidth: 6,
      strokeLinecap: 'round',
    },
  ]);
}

/** A square, centred drawing of `content`, without text or background. */
export function drawWidgetPicture(content: WidgetContent): Drawing {
  switch (content.state) {
    case 'unconfigured':
    case 'choosePreset':
      return drawEmptyDial();
    case 'dial':
      return drawDial(content);
    case 'orbit':
      return drawOrbitDiagram(content.planet, content.utcMs, (planet) =>
        drawGlobe({ planet, appearance: content.appearance, detail: 'small' }),
      );
    case 'idle':
    case 'finished':
      return drawTimer(content.plan, content.appearance, 1, false);
    case 'running':
    case 'paused': {
      const { session, appearance, utcMs } = content;
      const remainingFraction = remainingMs(session, utcMs) / session.earthLengthMs;
      return drawTimer(session, appearance, remainingFraction, content.state === 'paused');
    }
  }
}
