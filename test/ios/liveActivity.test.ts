import { createPlan, START_MS } from '../fixtures/sessions';
import { iosState } from '../standIns/expoWidgets';
import { createIphone } from './iphone';
import { listButtonLabels, listProps, listTexts } from './viewQueries';

/** 25 Mars minutes. */
const LENGTH_MS = 1_541_237;
const HOUR_MS = 3_600_000;

let iphone;
let sessionRunner;

beforeEach(async () => {
  iphone = await createIphone();
  await iphone.saveWidgets();
  sessionRunner = iphone.launchApp().sessionRunner;
});

function sendCommand(type) {
  return sessionRunner.send({ type, id: sessionRunner.state.getState().session.id });
}

describe.each(['banner', 'expandedBottom', 'bannerSmall'])('%s', (region) => {
  test('shows the length in planet minutes', async () => {
    await sessionRunner.start(createPlan());
    expect(listTexts(iphone.renderActivity()[region])).toContain('25 Mars minutes');
  });

  test('names the planet at the end without an update from the app', async () => {
    await sessionRunner.start(createPlan());
    iphone.device.advance(LENGTH_MS);
    expect(listTexts(iphone.renderActivity()[region])).toContain('Session on Mars complete');
  });
});

test.each(['banner', 'bannerSmall', 'compactTrailing', 'minimal', 'expandedBottom'])(
  '%s advances without updates',
  async (region) => {
    await sessionRunner.start(createPlan());
    expect(listProps(iphone.renderActivity()[region], 'timerInterval')).toContainEqual({
      lower: START_MS,
      upper: START_MS + LENGTH_MS,
    });
  },
);

test.each(['compactLeading', 'minimal'])('%s uses the small planet image', async (region) => {
  await sessionRunner.start(createPlan());
  expect(listProps(iphone.renderActivity()[region], 'uiImage')).toEqual([
    'file:///group/ExpoWidgets/mars-small.png',
  ]);
});

test.each(['banner', 'expandedTrailing'])(
  '%s offers Resume and Cancel while paused',
  async (region) => {
    await sessionRunner.start(createPlan());
    await sendCommand('pause');
    expect(listButtonLabels(iphone.renderActivity()[region])).toEqual(['Resume', 'Cancel']);
  },
);

test('a paused activity keeps its remaining time past the original end', async () => {
  await sessionRunner.start(createPlan());
  iphone.device.advance(600_000);
  await sendCommand('pause');
  iphone.device.advance(HOUR_MS);
  expect(listTexts(iphone.renderActivity().compactTrailing)).toEqual(['15:41']);
});

test('progress excludes the paused time', async () => {
  await sessionRunner.start(createPlan());
  await sendCommand('pause');
  iphone.device.advance(HOUR_MS);
  await sendCommand('resume');
  expect(listProps(iphone.renderActivity().minimal, 'timerInterval')).toEqual([
    { lower: START_MS + HOUR_MS, upper: START_MS + HOUR_MS + LENGTH_MS },
  ]);
});

test('cancelling in the app ends the activity', async () => {
  await sessionRunner.start(createPlan());
  await sendCommand('cancel');
  expect(iosState.activities).toEqual([]);
});

test('replacing the session in the app replaces the activity', async () => {
  await sessionRunner.start(createPlan());
  const [firstActivity] = iosState.activities;
  await sessionRunner.start(createPlan(), sessionRunner.state.getState().session.id);
  expect(iosState.activities).toHaveLength(1);
  expect(iosState.activities[0]).not.toBe(firstActivity);
});

test('the app keeps the activity that a button started after its own session', async () => {
  await sessionRunner.start(createPlan());
  iosState.canAppStartActivity = false;
  iphone.device.advance(LENGTH_MS);
  iphone.tapButton('Start');
  await sessionRunner.sync();
  expect(iosState.activities).toMatchObject([{ staleAtMs: START_MS + 2 * LENGTH_MS }]);
});

test('a relaunch reuses the existing activity', async () => {
  await sessionRunner.start(createPlan());
  await iphone.launchApp().sessionRunner.sync();
  expect(iosState.activities).toHaveLength(1);
});

describe('a session of 9 hours', () => {
  beforeEach(() => sessionRunner.start(createPlan({ planet: 'earth', planetMinutes: 540 })));

  test('has no activity at the start', () => {
    expect(iosState.activities).toEqual([]);
  });

  test('gets an activity when the app runs in the last 8 hours', async () => {
    iphone.device.advance(HOUR_MS);
    await sessionRunner.sync();
    expect(iosState.activities).toMatchObject([{ staleAtMs: START_MS + 9 * HOUR_MS }]);
  });
});

test('with Live Activities disabled, the alert is scheduled and no problem is reported', async () => {
  iosState.canAppStartActivity = false;
  await sessionRunner.start(createPlan());
  expect(iphone.device.notifier.pending()).toMatchObject([{ atMs: START_MS + LENGTH_MS }]);
  expect(sessionRunner.state.getState()).toMatchObject({ failure: null, alertProblem: null });
});

test('a label with markup characters stays text through the app, a button and both layouts', async () => {
  const label = '<b>&"\n${x}\\';
  await sessionRunner.start(createPlan({ label }));
  iphone.tapButton('Pause');
  expect(listTexts(iphone.renderActivity().banner)).toContain(label);
  expect(listTexts(iphone.renderWidget('Timer 1'))).toContain(label);
});

test('the props of the longest label fit the 4 KB limit of ActivityKit', async () => {
  await sessionRunner.start(createPlan({ label: '🪐'.repeat(30) }));
  // The props are a JSON string inside the JSON that ActivityKit measures.
  expect(Buffer.byteLength(JSON.stringify(iosState.activities[0]))).toBeLessThan(4096);
});
