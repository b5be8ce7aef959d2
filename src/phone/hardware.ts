import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const KEEP_AWAKE_TAG = 'session';

export function playFinishHaptic(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}

export function keepScreenAwake(): () => void {
  // Both reject on Android once the activity has gone, and with it the screen to keep awake.
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
}
