import { createPlan, START_MS } from '../fixtures/sessions';
import { iosState } from '../standIns/expoWidgets';
import { createIphone, flushPromises } from './iphone';
import { listTexts } from './viewQueries';

/** 25 Mars minutes. */
const LENGTH_MS = 1_541_237;

let iphone;

beforeEach(async () => {
  iphone = await createIphone();
  await iphone.saveWidgets();
});

describe('with no app running', () => {
  test('Start schedules the alert at the first whole second after the end', () => {
    iphone.tapButton('Start');
    expect(iphone.device.notifier.pending()).toMatchObject([
      {
        atMs: START_MS + 1_542_000,
        title: 'Session on Mars complete',
        body: 'Deep work · 25 Mars minutes · 26 min on Earth',
      },
    ]);
  });

  test('Start begins a Live Activity', () => {
    iphone.tapButton('Start');
    expect(iosState.activities).toMatchObject([
      { url: 'othernoon://timer', staleAtMs: START_MS + LENGTH_MS },
    ]);
  });

  test('Start begins no Live Activity for a session over 8 hours', async () => {
    await iphone.saveWidgets({ preset: { planet: 'mercury' } });
    iphone.tapButton('Start');
    expect(iosState.activities).toEqual([]);
    expect(iphone.device.notifier.pending()).toHaveLength(1);
  });

  test('Start passes a label with quotes through the button target', async () => {
    await iphone.saveWidgets({ preset: { label: '<b>&"}\\' } });
    iphone.tapButton('Start');
    expect(listTexts(iphone.renderActivity().banner)).toContain('<b>&"}\\');
  });

  test('a second tap on Start does not restart the session', () => {
    const idleView = iphone.renderWidget('Timer 1');
    iphone.tapButton('Start', idleView);
    iphone.device.advance(2000);
    iphone.tapButton('Start', idleView);
    expect(iosState.activities).toMatchObject([{ staleAtMs: START_MS + LENGTH_MS }]);
  });

  test('Start replaces the activity of a finished session', () => {
    iphone.tapButton('Start');
    const [finishedActivity] = iosState.activities;
    iphone.device.advance(LENGTH_MS);
    iphone.tapButton('Start');
    expect(iosState.activities).toHaveLength(1);
    expect(iosState.activities[0]).not.toBe(finishedActivity);
  });

  test('Pause cancels the alert', () => {
    iphone.tapButton('Start');
    iphone.tapButton('Pause', iphone.renderActivity().banner);
    expect(iphone.device.notifier.pending()).toEqual([]);
  });

  test('Resume delays the alert by the paused time', () => {
    iphone.tapButton('Start');
    iphone.tapButton('Pause');
    iphone.device.advance(60_000);
    iphone.tapButton('Resume', iphone.renderActivity().banner);
    expect(iphone.device.notifier.pending()).toMatchObject([{ atMs: START_MS + 1_602_000 }]);
  });

  test('Cancel removes the alert and the activity', () => {
    iphone.tapButton('Start');
    iphone.tapButton('Cancel', iphone.renderActivity().expandedTrailing);
    expect(iphone.device.notifier.pending()).toEqual([]);
    expect(iosState.activities).toEqual([]);
  });

  test('the Cancel button of an earlier session has no effect', () => {
    iphone.tapButton('Start');
    const earlierView = iphone.renderWidget('Timer 1');
    iphone.tapButton('Cancel');
    iphone.tapButton('Start');
    iphone.tapButton('Cancel', earlierView);
    expect(iphone.device.notifier.pending()).toHaveLength(1);
  });
});

test('the next launch adopts a session that a widget started, with one alert pending', async () => {
  iphone.tapButton('Start');
  iphone.device.advance(60_000);
  const { sessionRunner } = iphone.launchApp();
  await sessionRunner.sync();
  expect(sessionRunner.state.getState().session).toMatchObject({
    state: 'running',
    label: 'Deep work',
    endsAt: '2026-03-01T09:25:41.237Z',
  });
  expect(iphone.device.notifier.pending()).toHaveLength(1);
});

test('a running app adopts a tap without returning to the foreground', async () => {
  const { sessionRunner } = iphone.launchApp();
  await sessionRunner.start(createPlan());
  iphone.tapButton('Pause', iphone.renderActivity().banner);
  await flushPromises();
  expect(sessionRunner.state.getState().session.state).toBe('paused');
});

test('cancelling in the app ends the activity that a widget started', async () => {
  iphone.tapButton('Start');
  const { sessionRunner } = iphone.launchApp();
  await sessionRunner.sync();
  await sessionRunner.send({ type: 'cancel', id: sessionRunner.state.getState().session.id });
  expect(iosState.activities).toEqual([]);
});

test('a launch ends the activity of a widget session that has finished', async () => {
  iphone.tapButton('Start');
  iphone.device.advance(LENGTH_MS);
  await iphone.launchApp().sessionRunner.sync();
  expect(iosState.activities).toEqual([]);
});
