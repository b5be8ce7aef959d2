// The only file that imports Notifee, so that moving to a fork with the same API is one line.
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type NotificationAndroid,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { MS_PER_SEC } from '@/astronomy/units';
import { BRAND } from '@/constants/colors';
import { formatBothLengths, formatPausedAt, sessionTitle } from '@/format/session';
import { TIMER_URL } from '@/format/widget/links';
import { endsAtMs, remainingMs } from '@/models/session';
import type { Clock } from '@/services/clock';
import {
  alertIdPerRun,
  type Countdown,
  type Notifier,
  type Permission,
  type SystemSetting,
} from '@/services/notifier';
import type { SessionRunner } from '@/services/sessionRunner';
import { IOS_ALERT_ID } from './iosAlertId';
import { textAsHtml } from './textAsHtml';

const IS_ANDROID = Platform.OS === 'android';
const COUNTDOWN_ID = 'countdown';
const BUTTON_TITLES = { pause: 'Pause', resume: 'Resume', cancel: 'Cancel' };

type Button = keyof typeof BUTTON_TITLES;

const ALERT_CHANNEL: AndroidChannel = {
  id: 'session-complete',
  name: 'Session complete',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

// Silent, yet not of low importance, which many phones keep off the Lock Screen.
const COUNTDOWN_CHANNEL: AndroidChannel = {
  id: 'session-countdown',
  name: 'Session under way',
  importance: AndroidImportance.DEFAULT,
  vibration: false,
  lights: false,
  badge: false,
};

const ANDROID_LOOK: NotificationAndroid = {
  smallIcon: 'notification_icon',
  color: BRAND.fill,
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default' },
};

/** Notifee reads titles and bodies as HTML on Android, and as plain text on iOS. */
function asTyped(text: string): string {
  return IS_ANDROID ? textAsHtml(text) : text;
}

async function permission(): Promise<Permission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAllowed =
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(ALERT_CHANNEL.id));
  return isAllowed ? 'granted' : 'denied';
}

/** Android's countdown. The system ticks it and takes it down at the end, with the app closed. */
function createChronometer(clock: Clock): Countdown {
  return {
    async show(session) {
      const isRunning = session.state === 'running';
      const buttons: Button[] = [isRunning ? 'pause' : 'resume', 'cancel'];
      await notifee.createChannel(COUNTDOWN_CHANNEL);
      await notifee.displayNotification({
        id: COUNTDOWN_ID,
        title: asTyped(sessionTitle(session)),
        body: asTyped(isRunning ? formatBothLengths(session) : formatPausedAt(session, clock())),
        data: { sessionId: session.id },
        android: {
          ...ANDROID_LOOK,
          channelId: COUNTDOWN_CHANNEL.id,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          actions: buttons.map((id) => ({ title: BUTTON_TITLES[id], pressAction: { id } })),
          ...(isRunning && {
            showChronometer: true,
            chronometerDirection: 'down',
            timestamp: endsAtMs(session),
            timeoutAfter: Math.max(1, remainingMs(session, clock())),
          }),
        },
      });
    },
    clear: () => notifee.cancelDisplayedNotification(COUNTDOWN_ID),
  };
}

/** Notifee has no Live Activities, so iOS hands its own in. */
export function createNotifeeNotifier(clock: Clock, liveActivity?: Countdown): Notifier {
  return {
    permission,
    requestPermission: () => notifee.requestPermission().then(permission),
    // On Android, cancelling an id races with creating it again.
    alertId: IS_ANDROID ? alertIdPerRun : () => IOS_ALERT_ID,

    async schedule(id, atMs, title, body) {
      const { android } = await notifee.getNotificationSettings();
      // Without this permission Notifee drops an exact alarm and reports nothing.
      const isExact = android.alarm !== AndroidNotificationSetting.DISABLED;
      await notifee.createChannel(ALERT_CHANNEL);
      // A time in the past throws, and iOS would cut a fraction off and ring early.
      const timestamp = Math.ceil(Math.max(atMs, clock() + MS_PER_SEC) / MS_PER_SEC) * MS_PER_SEC;
      await notifee.createTriggerNotification(
        {
          id,
          title: asTyped(title),
          body: asTyped(body),
          android: {
            ...ANDROID_LOOK,
            channelId: ALERT_CHANNEL.id,
            category: AndroidCategory.ALARM,
            // Android 7 has no channels.
            importance: ALERT_CHANNEL.importance,
            sound: ALERT_CHANNEL.sound,
          },
          // At the default level, a Focus or the Scheduled Summary would suppress the alert.
          ios: { sound: 'default', interruptionLevel: 'timeSensitive' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp,
          alarmManager: {
            type: isExact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
      return isExact ? 'exact' : 'inexact';
    },

    cancel: (id) => notifee.cancelTriggerNotification(id),
    pendingIds: () => notifee.getTriggerNotificationIds(),
    liveActivitiesEnabled: IS_ANDROID || liveActivity !== undefined,
    countdown: liveActivity ?? createChronometer(clock),
  };
}

export function openSystemSetting(setting: SystemSetting): Promise<void> {
  if (!IS_ANDROID) return Linking.openSettings();
  return setting === 'exactAlarms'
    ? notifee.openAlarmPermissionSettings()
    : notifee.openNotificationSettings();
}

function isButton(id: string | undefined): id is Button {
  return id !== undefined && id in BUTTON_TITLES;
}

/** Call it as the bundle loads: with the app closed, Android runs the bundle and mounts nothing. */
export function listenToNotifications(runner: SessionRunner): void {
  async function handle({ type, detail: { notification, pressAction } }: Event): Promise<void> {
    if (type === EventType.ACTION_PRESS && isButton(pressAction?.id)) {
      const id = String(notification?.data?.sessionId);
      // The notification then stays as it was, and the Timer tab shows the failure.
      await runner.send({ type: pressAction.id, id }).catch(() => undefined);
    } else if (type === EventType.PRESS && notification?.id === COUNTDOWN_ID) {
      // A press action can only launch the app, on whichever tab it last showed.
      await Linking.openURL(TIMER_URL);
    } else if (type === EventType.DELIVERED && notification?.id !== COUNTDOWN_ID) {
      // The countdown is delivered by every pass, and must not start another.
      await runner.sync();
    }
  }

  notifee.onBackgroundEvent(handle);
  notifee.onForegroundEvent((event) => void handle(event));
}
