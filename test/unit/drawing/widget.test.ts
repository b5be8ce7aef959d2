import fc from 'fast-check';
import { svgMarkup } from '@/drawing/svg';
import { drawWidgetPicture } from '@/drawing/widget';
import { getWidgetContent } from '@/format/widget/getWidgetContent';
import { reduceSession } from '@/models/session';
import { WIDGET_KINDS } from '@/models/widget';
import { anyLongitudeDeg, anyPlanet, anyUtcMs } from '../../arbitraries';

// Subsets of SVGElem and SVGAttr in SVGParser.java of AndroidSVG 1.4, which draws Android widgets.
const ANDROID_SVG_ELEMENTS =
  'svg circle clipPath defs ellipse g linearGradient path radialGradient rect stop'.split(' ');
const ANDROID_SVG_ATTRIBUTES = `xmlns id clip-path clip-rule cx cy d fill fill-opacity fill-rule
  gradientTransform gradientUnits height offset opacity r rx ry stop-color stop-opacity stroke
  stroke-dasharray stroke-linecap stroke-linejoin stroke-opacity stroke-width transform viewBox
  width x x1 x2 y y1 y2`.split(/\s+/);

const DEFAULT_APPEARANCE = { venusFace: 'clouds', earthFace: 'faceA', saturnStyle: 'planet' };

function renderMarkup({
  kind,
  planet,
  utcMs,
  longitudeEastDeg = 0,
  appearance = DEFAULT_APPEARANCE,
  elapsedMs = 0,
}) {
  const plan = { presetId: null, label: null, planet, planetMinutes: 60, hourMode: 'earthSecond' };
  const widget = { kind, slot: 1, planet, hourMode: 'stretched', longitudeEastDeg, plan };
  const sharedState = {
    snapshot: { widgets: [widget], appearance, clock24: true },
    appSession: reduceSession(null, { type: 'start', id: 'session', plan }, utcMs - elapsedMs),
  };
  return svgMarkup(drawWidgetPicture(getWidgetContent(widget, sharedState, utcMs)));
}

function findUnsupported(markup, pattern, supportedNames) {
  return [...markup.matchAll(pattern)]
    .map(([, name]) => name)
    .filter((name) => !supportedNames.includes(name));
}

const anyOptions = fc.record({
  kind: fc.constantFrom(...WIDGET_KINDS),
  planet: anyPlanet,
  utcMs: anyUtcMs,
  longitudeEastDeg: anyLongitudeDeg,
  appearance: fc.record({
    venusFace: fc.constantFrom('clouds', 'radar'),
    earthFace: fc.constantFrom('faceA', 'faceB', 'faceC'),
    saturnStyle: fc.constantFrom('planet', 'rings'),
  }),
  elapsedMs: fc.nat(4_000_000),
});

test('a dial rotates its hands to mean and true solar time', () => {
  // Mars24 gives LMST 23.99425 h and LTST 23.6484 h at 0°; 90° E is 6 h later, and noon is up.
  const markup = renderMarkup({
    kind: 'dial',
    planet: 'mars',
    utcMs: Date.UTC(2000, 0, 6),
    longitudeEastDeg: 90,
  });
  expect(markup).toContain('rotate(-90.1)');
  expect(markup).toContain('rotate(-95.3)');
});

test("a timer's arc ends at three o'clock when a quarter of the session remains", () => {
  const markup = renderMarkup({ kind: 'timer', planet: 'mars', utcMs: 0, elapsedMs: 45 * 60_000 });
  expect(markup).toMatch(/translate\(9\d\.00 -?0\.00\)/);
});

test('the markup uses only elements and attributes that AndroidSVG supports', () => {
  fc.assert(
    fc.property(anyOptions, (options) => {
      const markup = renderMarkup(options);
      expect(findUnsupported(markup, /<(\w+)/g, ANDROID_SVG_ELEMENTS)).toEqual([]);
      expect(findUnsupported(markup, / ([\w-]+)="/g, ANDROID_SVG_ATTRIBUTES)).toEqual([]);
    }),
  );
});

// A browser skips such a shape, but AndroidSVG rejects the whole document.
test('the markup has no invalid number and no negative size', () => {
  fc.assert(
    fc.property(anyOptions, (options) => {
      expect(
        renderMarkup(options).match(/NaN|Infinity|undefined| (r|rx|ry|width|height)="-/g),
      ).toBeNull();
    }),
  );
});
