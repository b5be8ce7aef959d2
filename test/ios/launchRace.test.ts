// A tap launches the app in the background, so its intent can run at any point of the launch.
import { iosState } from '../standIns/expoWidgets';
import { createIphone, flushPromises } from './iphone';
import { listButtonLabels } from './viewQueries';

/** Calls `onStep` before and after each of `methodNames`. */
function observeCalls(target, onStep, methodNames = Object.keys(target)) {
  const wrapper = { ...target };
  for (const name of methodNames) {
    wrapper[name] = (...args) => {
      onStep();
      return target[name](...args).finally(onStep);
    };
  }
  return wrapper;
}

function observeDevice(device, onStep) {
  return {
    ...device,
    openDatabase: async () => observeCalls(device.sqlite, onStep),
    sharedStore: observeCalls(device.sharedStore, onStep),
    notifier: {
      ...observeCalls(device.notifier, onStep, ['permission', 'schedule', 'cancel', 'pendingIds']),
      countdown: observeCalls(device.notifier.countdown, onStep),
    },
  };
}

/** Returns the outcome of a tap at `tapStepIndex`, or null if the launch has fewer steps. */
async function launchWithTap({ prepare, buttonLabel }, tapStepIndex) {
  const iphone = await createIphone();
  await iphone.saveWidgets();
  await prepare(iphone);
  iosState.canAppStartActivity = false;

  let stepCount = 0;
  const { sessionRunner, widgetPublisher } = iphone.launchApp((device) =>
    observeDevice(device, () => {
      if (stepCount++ === tapStepIndex) iphone.tapButton(buttonLabel);
    }),
  );
  await Promise.all([
    sessionRunner.sync(),
    sessionRunner.claimFinish(),
    widgetPublisher.publishSnapshot(),
  ]);
  await flushPromises();
  if (stepCount <= tapStepIndex) return null;

  const [storedSession] = await iphone.device.sqlite.getAllAsync(
    'SELECT state FROM timerSession',
    [],
  );
  return {
    storedState: storedSession?.state,
    alertCount: iphone.device.notifier.pending().length,
    activityStates: iosState.activities.map(({ propsJson }) => JSON.parse(propsJson).content.state),
    widgetButtons: listButtonLabels(iphone.renderWidget('Timer 1')),
  };
}

async function startSession(iphone) {
  iphone.tapButton('Start');
  await iphone.launchApp().sessionRunner.sync();
}

const RUNNING = {
  storedState: 'running',
  alertCount: 1,
  activityStates: ['running'],
  widgetButtons: ['Pause', 'Cancel'],
};

test.each([
  { name: 'Start', buttonLabel: 'Start', prepare: () => undefined, expected: RUNNING },
  {
    name: 'Start after an unannounced finish',
    buttonLabel: 'Start',
    prepare: (iphone) => startSession(iphone).then(() => iphone.device.advance(1_800_000)),
    expected: RUNNING,
  },
  {
    name: 'Pause',
    buttonLabel: 'Pause',
    prepare: startSession,
    expected: {
      storedState: 'paused',
      alertCount: 0,
      activityStates: ['paused'],
      widgetButtons: ['Resume', 'Cancel'],
    },
  },
  {
    name: 'Resume',
    buttonLabel: 'Resume',
    prepare: (iphone) => startSession(iphone).then(() => iphone.tapButton('Pause')),
    expected: RUNNING,
  },
  {
    name: 'Cancel',
    buttonLabel: 'Cancel',
    prepare: startSession,
    expected: {
      storedState: 'cancelled',
      alertCount: 0,
      activityStates: [],
      widgetButtons: ['Start'],
    },
  },
])('$name between any two launch steps takes full effect', async (scenario) => {
  const outcomes = [];
  let outcome;
  while ((outcome = await launchWithTap(scenario, outcomes.length))) outcomes.push(outcome);

  expect(outcomes.length).toBeGreaterThan(15);
  expect(outcomes).toEqual(outcomes.map(() => scenario.expected));
});
