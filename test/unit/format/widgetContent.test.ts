import { getWidgetContent } from '@/format/widget/getWidgetContent';
import { DEFAULT_APPEARANCE } from '@/models/appearance';
import { reduceSession } from '@/models/session';

const MINUTE_MS = 60_000;
const START_MS = Date.parse('2000-01-06T00:00:00Z');
const PLAN = {
  presetId: 'preset-1',
  planet: 'mars',
  planetMinutes: 25,
  label: null,
  hourMode: 'earthSecond',
} as const;
const RUNNING_SESSION = reduceSession(null, { type: 'start', id: 'a', plan: PLAN }, START_MS)!;

function getContent(widgetFields, sessions = {}, utcMs = START_MS) {
  const widget = {
    slot: 1,
    planet: 'mars',
    hourMode: 'stretched',
    longitudeEastDeg: 0,
    plan: PLAN,
    ...widgetFields,
  };
  const snapshot = { widgets: [widget], appearance: DEFAULT_APPEARANCE, clock24: true };
  return getWidgetContent({ kind: widget.kind, slot: 1 }, { snapshot, ...sessions }, utcMs);
}

test('a slot without a configuration is unconfigured', () => {
  expect(getContent({ kind: 'dial', slot: 2 }).state).toBe('unconfigured');
});

test('a dial at 90° E shows the Mars24 reference time plus six hours', () => {
  expect(getContent({ kind: 'dial', longitudeEastDeg: 90 })).toMatchObject({
    time: { digits: '05:59' },
  });
});

test('the orbit of Earth has no distance', () => {
  expect(getContent({ kind: 'orbit', planet: 'earth' })).toMatchObject({
    distance: 'You are here',
  });
});

test.each([
  [24, 'running'],
  [25, 'finished'],
  [84, 'finished'],
  [85, 'idle'],
])('%i minutes into a 25-minute session a timer widget is %s', (elapsedMinutes, expectedState) => {
  const utcMs = START_MS + elapsedMinutes * MINUTE_MS;
  expect(getContent({ kind: 'timer' }, { appSession: RUNNING_SESSION }, utcMs).state).toBe(
    expectedState,
  );
});

test('a running session is shown after its preset is deleted', () => {
  expect(getContent({ kind: 'timer', plan: null }, { appSession: RUNNING_SESSION }).state).toBe(
    'running',
  );
});

test('the session with the higher revision is shown', () => {
  const intentSession = reduceSession(RUNNING_SESSION, { type: 'pause', id: 'a' }, START_MS);
  expect(getContent({ kind: 'timer' }, { appSession: RUNNING_SESSION, intentSession }).state).toBe(
    'paused',
  );
});
