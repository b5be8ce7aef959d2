import { Resvg } from '@resvg/resvg-js';
import fc from 'fast-check';
import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { getWidgetContent } from '@/format/widget/getWidgetContent';
import { reduceSession } from '@/models/session';
import { WidgetLayout } from '@/phone/android/WidgetLayout';
import androidWidgetOptions from '../../../plugins/androidWidgetOptions';
import { anyHourMode, anyLongitudeDeg, anyPlanet, anyUtcMs } from '../../arbitraries';
import { getClickTargets, getTexts, listNodes, listTextNodes } from './widgetTree';

/** 09:00 in the local time zone. */
const START_MS = new Date(2026, 2, 1, 9).getTime();
const TEN_MINUTES_MS = 600_000;

const FRAMES = {
  minimum: { widthDp: 110, heightDp: 110, fontScale: 1 },
  small: { widthDp: 160, heightDp: 200, fontScale: 1 },
  smallWithLargeText: { widthDp: 160, heightDp: 200, fontScale: 2 },
  wide: { widthDp: 336, heightDp: 200, fontScale: 1 },
  wideWithLargeText: { widthDp: 336, heightDp: 200, fontScale: 2 },
  landscape: { widthDp: 554, heightDp: 117, fontScale: 1 },
  unknown: { widthDp: 0, heightDp: 0, fontScale: 1 },
};

const STATES = [
  { state: 'unconfigured', texts: ['Set up Timer 1'], path: 'settings/widgets', buttons: [] },
  { state: 'choosePreset', texts: ['Choose a preset'], path: 'settings/widgets', buttons: [] },
  {
    state: 'dial',
    texts: ['Mars', 'As of 09:00'],
    path: 'clock?planet=mars',
    buttons: ['Refresh'],
  },
  {
    state: 'orbit',
    texts: ['Mars', expect.stringMatching(/^2\.34\d AU$/), 'As of 09:00'],
    path: 'orbit?planet=mars',
    buttons: ['Refresh'],
  },
  {
    state: 'idle',
    texts: ['25 Mars minutes', '26 min on Earth'],
    path: 'timer',
    buttons: ['Start'],
  },
  {
    state: 'running',
    texts: ['Session on Mars', 'Ends at', '09:25'],
    path: 'timer',
    buttons: ['Pause', 'Cancel'],
  },
  {
    state: 'paused',
    texts: ['Session on Mars', '25:41'],
    path: 'timer',
    buttons: ['Resume', 'Cancel'],
  },
  { state: 'finished', texts: ['Session on Mars complete'], path: 'timer', buttons: ['Start'] },
];

function createContent({
  state,
  planet = 'mars',
  planetMinutes = 25,
  hourMode = 'stretched',
  longitudeEastDeg = 0,
  clock24 = true,
  label = null,
  utcMs = START_MS,
}) {
  const kind = state === 'dial' || state === 'orbit' ? state : 'timer';
  const plan = { presetId: 'preset', planet, planetMinutes, hourMode, label };
  const widget = {
    kind,
    slot: 1,
    planet,
    hourMode,
    longitudeEastDeg,
    plan: state === 'choosePreset' ? null : plan,
  };
  const appearance = { venusFace: 'clouds', earthFace: 'faceA', saturnStyle: 'planet' };
  const snapshot = { widgets: state === 'unconfigured' ? [] : [widget], appearance, clock24 };

  const running = reduceSession(null, { type: 'start', id: 'session', plan }, utcMs);
  const paused = reduceSession(running, { type: 'pause', id: 'session' }, utcMs);
  const appSession = { running, paused, finished: running }[state];
  const drawnAtMs = { paused: utcMs + TEN_MINUTES_MS, finished: Date.parse(running.endsAt) }[state];
  return getWidgetContent(widget, { snapshot, appSession }, drawnAtMs ?? utcMs);
}

function buildTree(options, frame) {
  return buildWidgetTree(<WidgetLayout content={createContent(options)} frame={frame} />);
}

/** The size that Android's LinearLayout needs for `node` along one axis, margins included. */
function measureDp({ props, children }, axis) {
  const marginDp = axis === 'height' && props.margin ? props.margin.top + props.margin.bottom : 0;
  if (typeof props[axis] === 'number') return props[axis] + marginDp;

  const childSizesDp = children.map((child) => measureDp(child, axis));
  const isMainAxis = (props.orientation === 'VERTICAL') === (axis === 'height');
  if (!isMainAxis) return Math.max(...childSizesDp) + marginDp;
  const gapsDp = (props.separator?.size ?? 0) * (children.length - 1);
  return childSizesDp.reduce((sum, sizeDp) => sum + sizeDp, gapsDp + marginDp);
}

/** Measures the glyph outlines in the font file that the widget uses. */
function measureTextWidthDp({ text, fontFamily, fontSize }) {
  const fontFiles = androidWidgetOptions.fonts.filter((file) =>
    file.endsWith(`/${fontFamily}.ttf`),
  );
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2000 200"><text y="150" font-size="${fontSize}">${text}</text></svg>`;
  const { x, width } = new Resvg(markup, { font: { fontFiles, loadSystemFonts: false } }).getBBox();
  return x + width;
}

const anyOptions = fc.record({
  state: fc.constantFrom(...STATES.map(({ state }) => state)),
  planet: anyPlanet,
  planetMinutes: fc.integer({ min: 1, max: 999 }),
  hourMode: anyHourMode,
  longitudeEastDeg: anyLongitudeDeg,
  clock24: fc.boolean(),
  utcMs: anyUtcMs,
});

const anyFrame = fc.record({
  widthDp: fc.integer({ min: 110, max: 600 }),
  heightDp: fc.integer({ min: 110, max: 400 }),
  fontScale: fc.constantFrom(0.85, 1, 1.3, 2),
});

describe.each(Object.entries(FRAMES))('in the %s frame', (_name, frame) => {
  test.each(STATES)('$state shows its text', ({ state, texts }) => {
    expect(getTexts(buildTree({ state }, frame))).toEqual(expect.arrayContaining(texts));
  });

  test.each(STATES)('$state links to $path and has its buttons', ({ state, path, buttons }) => {
    expect(getClickTargets(buildTree({ state }, frame))).toMatchObject([
      {
        clickAction: 'OPEN_URI',
        clickActionData: { uri: expect.stringContaining(`othernoon://${path}`) },
      },
      ...buttons.map((accessibilityLabel) => ({ accessibilityLabel })),
    ]);
  });
});

test('TalkBack reads the details that a small dial omits', () => {
  const [body] = getClickTargets(
    buildTree({ state: 'dial', utcMs: Date.UTC(2000, 0, 6) }, FRAMES.small),
  );
  expect(body.accessibilityLabel).toMatch(/^Mars, 23:59, .*True solar 23:38, MSD 44795/);
});

test('text grows with the system font size', () => {
  const getTitleSize = (frame) =>
    listTextNodes(buildTree({ state: 'dial' }, frame))[0].props.fontSize;
  expect(getTitleSize(FRAMES.smallWithLargeText)).toBe(2 * getTitleSize(FRAMES.small));
});

describe('a label that contains markup and a line break', () => {
  const label = '<b>&"\nend';

  test('is shown as plain text', () => {
    expect(getTexts(buildTree({ state: 'idle', label }, FRAMES.wide))).toContain('<b>&" end');
  });

  test('does not change the SVG markup', () => {
    const getMarkup = (options) =>
      listNodes(buildTree(options, FRAMES.wide)).map(({ props }) => props.svgString);
    expect(getMarkup({ state: 'idle', label })).toEqual(getMarkup({ state: 'idle' }));
  });
});

test('content fits any frame, with any label', () => {
  const anyLabel = fc.option(
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 30, size: 'max' }),
  );
  fc.assert(
    fc.property(anyOptions, anyLabel, anyFrame, (options, label, frame) => {
      const [, body] = buildTree({ ...options, label }, frame).children;
      expect(measureDp(body, 'width')).toBeLessThanOrEqual(frame.widthDp);
      expect(measureDp(body, 'height')).toBeLessThanOrEqual(frame.heightDp);
    }),
    { examples: [[{ state: 'idle' }, 'W'.repeat(30), { ...FRAMES.minimum, fontScale: 2 }]] },
  );
});

test('every button is at least 44 dp square', () => {
  fc.assert(
    fc.property(anyOptions, anyFrame, (options, frame) => {
      const [, ...buttons] = getClickTargets(buildTree(options, frame));
      expect(buttons.filter(({ width, height }) => Math.min(width, height) < 44)).toEqual([]);
    }),
    { examples: [[{ state: 'running' }, FRAMES.minimum]] },
  );
});

test('no single-line row is truncated', () => {
  const longestTimer = { planet: 'mercury', planetMinutes: 999, clock24: false };
  fc.assert(
    fc.property(anyOptions, anyFrame, (options, frame) => {
      const [, body] = buildTree(options, frame).children;
      for (const row of body.children.at(-1).children) {
        const widthDp = listTextNodes(row)
          .filter(({ props }) => props.maxLines === 1)
          .reduce((sum, { props }) => sum + measureTextWidthDp(props), 0);
        expect(widthDp).toBeLessThanOrEqual(measureDp(row, 'width'));
      }
    }),
    { examples: STATES.map(({ state }) => [{ ...longestTimer, state }, FRAMES.minimum]) },
  );
});
