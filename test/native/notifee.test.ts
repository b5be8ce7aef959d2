// Notifee's JavaScript, including its validators, runs unmodified. Only its native module is a stub.
import { createServices } from '@/services/services';
import { createPlan, START_MS } from '../fixtures/sessions';
import { createDevice } from '../standIns/device';
import { createNotifeeModule } from '../standIns/notifeeModule';

const LABEL = '<b>&"\nx';
/** 25 Mars minutes. */
const LENGTH_MS = 1_541_237;

/** Reloads the modules, because Notifee and the adapter read `Platform.OS` at import. */
async function launchOn(os) {
  jest.resetModules();
  const { AppRegistry, NativeModules, Platform } = jest.requireActual('react-native');
  const nativeModule = createNotifeeModule();
  Platform.OS = os;
  NativeModules.NotifeeApiModule = nativeModule;
  const headlessTasks = new Map();
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => {
    headlessTasks.set(name, getTask);
  });

  const notifee = jest.requireActual('@notifee/react-native');
  const adapter = jest.requireActual('@/phone/notifee');
  const notifier = adapter.createNotifeeNotifier(Date.now);
  const { sessionRunner } = createServices({
    ...(await createDevice()),
    clock: Date.now,
    notifier,
  });
  adapter.listenToNotifications(sessionRunner);

  const getCountdown = () => nativeModule.displayNotification.mock.lastCall[0];
  const emitBackgroundEvent = (type, detail) =>
    headlessTasks.get('app.notifee.notification-event')()({ type, detail });
  return {
    notifee,
    adapter,
    notifier,
    nativeModule,
    sessionRunner,
    getCountdown,
    emitBackgroundEvent,
    getState: sessionRunner.state.getState,
    getAlerts: () => [...nativeModule.triggers.values()],
    pressAction(title) {
      const notification = getCountdown();
      const { pressAction } = notification.android.actions.find((action) => action.title === title);
      return emitBackgroundEvent(notifee.EventType.ACTION_PRESS, { notification, pressAction });
    },
  };
}

const setTime = (utcMs) => jest.spyOn(Date, 'now').mockReturnValue(utcMs);

beforeEach(() => setTime(START_MS));

describe.each(['ios', 'android'])('on %s', (os) => {
  test('the trigger is endsAt rounded up to a whole second', async () => {
    const app = await launchOn(os);
    await app.sessionRunner.start(createPlan());
    expect(app.getAlerts()).toMatchObject([
      {
        notification: { title: 'Session on Mars complete' },
        trigger: { timestamp: START_MS + 1_542_000 },
      },
    ]);
  });

  test('a past time is moved to the future, where the validator accepts it', async () => {
    const app = await launchOn(os);
    await app.notifier.schedule('alert', START_MS - 1, 'Title', 'Body');
    expect(app.getAlerts()[0].trigger.timestamp).toBe(START_MS + 1000);
  });

  test('the validator rejects an invalid payload', async () => {
    const app = await launchOn(os);
    await expect(app.notifier.schedule('', START_MS, 'Title', 'Body')).rejects.toThrow(
      'notification.id',
    );
  });

  test('a pause cancels the trigger', async () => {
    const app = await launchOn(os);
    await app.sessionRunner.start(createPlan());
    await app.sessionRunner.send({ type: 'pause', id: app.getState().session.id });
    expect(app.getAlerts()).toEqual([]);
  });

  test('nothing is scheduled without permission', async () => {
    const app = await launchOn(os);
    app.nativeModule.settings.authorizationStatus = app.notifee.AuthorizationStatus.DENIED;
    await app.sessionRunner.start(createPlan());
    expect([app.getState().alertProblem, app.getAlerts()]).toEqual(['denied', []]);
  });
});

describe('on iOS', () => {
  let app;
  beforeEach(async () => {
    app = await launchOn('ios');
  });

  test('the label is passed as plain text', async () => {
    await app.sessionRunner.start(createPlan({ label: LABEL }));
    expect(app.getAlerts()[0].notification.body).toBe(
      '<b>&"\nx · 25 Mars minutes · 26 min on Earth',
    );
  });

  test('the alert has a sound', async () => {
    await app.sessionRunner.start(createPlan());
    expect(app.getAlerts()[0].notification.ios.sound).toBe('default');
  });

  test('the alert is time sensitive', async () => {
    await app.sessionRunner.start(createPlan());
    expect(app.getAlerts()[0].notification.ios.interruptionLevel).toBe('timeSensitive');
  });

  test('the permission request is not provisional', async () => {
    await app.sessionRunner.askPermission();
    expect(app.nativeModule.requestPermission).toHaveBeenCalledWith(
      expect.objectContaining({ alert: true, sound: true, provisional: false }),
    );
  });
});

describe('on Android', () => {
  let app;
  beforeEach(async () => {
    app = await launchOn('android');
  });

  test('the label is escaped as HTML', async () => {
    await app.sessionRunner.start(createPlan({ label: LABEL }));
    const expectedHtml = '&lt;b&gt;&amp;"<br>x';
    expect(app.getAlerts()[0].notification.body).toContain(expectedHtml);
    expect(app.getCountdown().title).toBe(expectedHtml);
  });

  test.each([
    ['ENABLED', 'SET_ALARM_CLOCK', null],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE', 'inexact'],
  ])('with exact alarms %s the alarm type is %s', async (setting, alarmType, alertProblem) => {
    app.nativeModule.settings.android.alarm = app.notifee.AndroidNotificationSetting[setting];
    await app.sessionRunner.start(createPlan());
    expect(app.getAlerts()[0].trigger.alarmManager.type).toBe(app.notifee.AlarmType[alarmType]);
    expect(app.getState().alertProblem).toBe(alertProblem);
  });

  test('the exactAlarms setting opens the alarm permission screen', async () => {
    await app.adapter.openSystemSetting('exactAlarms');
    expect(app.nativeModule.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  });

  test('a blocked alert channel counts as denied permission', async () => {
    app.nativeModule.isChannelBlocked.mockResolvedValue(true);
    expect(await app.notifier.permission()).toBe('denied');
  });

  test('the countdown is a chronometer that times out at endsAt', async () => {
    await app.sessionRunner.start(createPlan());
    expect(app.getCountdown().android).toMatchObject({
      ongoing: true,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: START_MS + LENGTH_MS,
      timeoutAfter: LENGTH_MS,
    });
  });

  test('a press on the countdown opens the Timer tab', async () => {
    await app.sessionRunner.start(createPlan());
    await app.emitBackgroundEvent(app.notifee.EventType.PRESS, {
      notification: app.getCountdown(),
    });
    const { Linking } = jest.requireActual('react-native');
    expect(Linking.openURL).toHaveBeenCalledWith('othernoon://timer');
  });

  test('Pause in the background replaces the chronometer with text', async () => {
    await app.sessionRunner.start(createPlan());
    setTime(START_MS + 600_000);
    await app.pressAction('Pause');
    expect(app.getCountdown()).toMatchObject({
      body: 'Paused at 15:16 on Mars · 15:41 on Earth',
      android: { showChronometer: false },
    });
  });

  test('Resume in the background schedules the alert under a new id', async () => {
    await app.sessionRunner.start(createPlan());
    const firstId = app.getAlerts()[0].notification.id;
    await app.pressAction('Pause');
    setTime(START_MS + 60_000);
    await app.pressAction('Resume');
    expect(app.getAlerts()).toMatchObject([{ trigger: { timestamp: START_MS + 1_602_000 } }]);
    expect(app.getAlerts()[0].notification.id).not.toBe(firstId);
  });

  test('Cancel in the background cancels the session and its alert', async () => {
    await app.sessionRunner.start(createPlan());
    await app.pressAction('Cancel');
    expect([app.getState().session.state, app.getAlerts()]).toEqual(['cancelled', []]);
  });

  test('delivery of the alert in the background finishes the session', async () => {
    await app.sessionRunner.start(createPlan());
    const [{ notification, trigger }] = app.getAlerts();
    setTime(trigger.timestamp);
    await app.emitBackgroundEvent(app.notifee.EventType.DELIVERED, { notification });
    expect(app.getState().session).toMatchObject({ state: 'finished', alertSeen: false });
  });
});
