import { formatEarthRemaining } from '@/format/session';
import { createServices } from '@/services/services';
import { createPlan, createSession, START_MS } from '../../fixtures/sessions';
import { createDevice } from '../../standIns/device';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;
const EARTH_PLAN = createPlan({ planet: 'earth' });

let device;
let runner;

async function launchApp() {
  runner = createServices(device).sessionRunner;
  await runner.sync();
}

const getState = () => runner.state.getState();
const getRemainingText = () => formatEarthRemaining(getState().session, device.clock());
const getAlertTimesMs = () => device.notifier.pending().map(({ atMs }) => atMs);
const sendCommand = (type) => runner.send({ type, id: getState().session.id });
const rejectNextCall = (object, method) =>
  jest.spyOn(object, method).mockRejectedValueOnce(new Error(`${method} failed`));

beforeEach(async () => {
  device = await createDevice(new Date(START_MS).toISOString());
  await launchApp();
});

describe('after a kill', () => {
  test('25 Mars minutes have 15:41 left at 10:00', async () => {
    await runner.start(createPlan());
    device.advance(10 * MINUTE_MS);
    await launchApp();
    expect(getRemainingText()).toBe('15:41');
  });

  test('the alert is delivered and names the planet', async () => {
    await runner.start(createPlan());
    device.advance(30 * MINUTE_MS);
    await launchApp();
    expect(device.notifier.delivered).toMatchObject([{ title: 'Session on Mars complete' }]);
  });

  test('only the first launch after endsAt claims the finish', async () => {
    await runner.start(createPlan());
    device.advance(30 * MINUTE_MS);
    await launchApp();
    expect(await runner.claimFinish()).toMatchObject({ planet: 'mars', state: 'finished' });
    await launchApp();
    expect(await runner.claimFinish()).toBeNull();
  });

  test('a session paused at 5:00 of 25:00 has 20:00 left two hours later', async () => {
    await runner.start(EARTH_PLAN);
    device.advance(5 * MINUTE_MS);
    await sendCommand('pause');
    device.advance(120 * MINUTE_MS);
    await launchApp();
    expect([getState().session.state, getRemainingText()]).toEqual(['paused', '20:00']);
  });
});

describe('the pending alert', () => {
  test('a second concurrent start is ignored', async () => {
    await Promise.all([runner.start(EARTH_PLAN), runner.start(createPlan())]);
    expect(getAlertTimesMs()).toEqual([START_MS + 25 * MINUTE_MS]);
  });

  test('a replacement leaves only its own alert', async () => {
    await runner.start(createPlan());
    await runner.start(EARTH_PLAN, getState().session.id);
    expect(device.notifier.pending()).toMatchObject([{ title: 'Session on Earth complete' }]);
  });

  test.each(['pause', 'cancel'])('%s removes it', async (type) => {
    await runner.start(EARTH_PLAN);
    await sendCommand(type);
    expect(getAlertTimesMs()).toEqual([]);
  });

  test('ten queued pauses and resumes leave one alert at the current endsAt', async () => {
    await runner.start(EARTH_PLAN);
    await sendCommand('pause');
    device.advance(3 * MINUTE_MS);
    await Promise.all(Array(10).fill(['pause', 'resume']).flat().map(sendCommand));
    expect(getAlertTimesMs()).toEqual([START_MS + 28 * MINUTE_MS]);
  });

  test('it is scheduled only after the session is stored', async () => {
    rejectNextCall(device.sqlite, 'runAsync');
    await expect(runner.start(EARTH_PLAN)).rejects.toThrow('runAsync failed');
    expect(getAlertTimesMs()).toEqual([]);
  });
});

describe('after the device clock is set back a day', () => {
  beforeEach(async () => {
    await runner.start(EARTH_PLAN);
    device.advance(-DAY_MS);
    await runner.sync();
  });

  test('the countdown continues from the session length', () => {
    device.advance(MINUTE_MS);
    expect(getRemainingText()).toBe('24:00');
  });

  test('the alert moves to the new endsAt', () => {
    expect(getAlertTimesMs()).toEqual([START_MS - DAY_MS + 25 * MINUTE_MS]);
  });
});

describe('alert problems', () => {
  test('with permission denied the session runs and nothing is scheduled', async () => {
    device.notifier.answer = 'denied';
    await runner.start(EARTH_PLAN);
    expect(getState()).toMatchObject({ alertProblem: 'denied', session: { state: 'running' } });
    expect(getAlertTimesMs()).toEqual([]);
  });

  test('granting permission mid-session schedules the alert', async () => {
    device.notifier.answer = 'denied';
    await runner.start(EARTH_PLAN);
    device.notifier.answer = 'granted';
    await runner.askPermission();
    expect(getAlertTimesMs()).toEqual([START_MS + 25 * MINUTE_MS]);
  });

  test('an unanswered permission prompt does not block a start', async () => {
    device.notifier.requestPermission = () => new Promise(() => {});
    void runner.askPermission();
    await runner.start(EARTH_PLAN);
    expect(getState().session.state).toBe('running');
  });

  test('a sync retries a failed schedule call', async () => {
    rejectNextCall(device.notifier, 'schedule');
    await runner.start(EARTH_PLAN);
    expect(getState().alertProblem).toBe('failed');
    await runner.sync();
    expect(getAlertTimesMs()).toEqual([START_MS + 25 * MINUTE_MS]);
  });

  test('with Live Activities disabled only the alert is used', async () => {
    device.notifier.liveActivitiesEnabled = false;
    await runner.start(EARTH_PLAN);
    expect(device.notifier.onLockScreen).toBeNull();
    expect(getAlertTimesMs()).toHaveLength(1);
  });

  test('a failed Lock Screen countdown does not affect the alert', async () => {
    rejectNextCall(device.notifier.countdown, 'show');
    await runner.start(EARTH_PLAN);
    expect(getAlertTimesMs()).toHaveLength(1);
  });
});

test('a launch adopts a newer session from the shared store', async () => {
  await device.sharedStore.set('intentSession', JSON.stringify(createSession()));
  await launchApp();
  expect(await device.sqlite.getAllAsync('SELECT id FROM timerSession', [])).toEqual([
    { id: 'first' },
  ]);
});
