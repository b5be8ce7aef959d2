import { useNotify } from '@/contexts/notices';
import { useServices } from '@/contexts/services';
import { useSessionState } from '@/contexts/session';
import type { SystemSetting } from '@/services/notifier';

export interface SessionWarning {
  tone: 'warning' | 'error';
  icon: 'alarm' | 'alert-outline' | 'bell-off-outline';
  message: string;
  action: { label: string; onPress: () => void };
}

/** The most severe problem with the session storage or alert, or null. */
export function useSessionWarning(): SessionWarning | null {
  const { sessionRunner, device } = useServices();
  const notify = useNotify();
  const failure = useSessionState((state) => state.failure);
  const problem = useSessionState((state) => state.alertProblem);

  const retryAction = { label: 'Try again', onPress: () => void sessionRunner.sync() };
  const createSettingsAction = (setting: SystemSetting): SessionWarning['action'] => ({
    label: 'Turn on',
    onPress() {
      device.openSystemSetting(setting).catch(() => notify('The system settings did not open.'));
    },
  });

  if (failure) {
    return { tone: 'error', icon: 'alert-outline', message: failure, action: retryAction };
  }
  switch (problem) {
    case 'denied':
      return {
        tone: 'warning',
        icon: 'bell-off-outline',
        message: 'Notifications are off, so there will be no Lock Screen alert.',
        action: createSettingsAction('notifications'),
      };
    case 'inexact':
      return {
        tone: 'warning',
        icon: 'alarm',
        message: 'Alarms and reminders are off, so the alert may come late.',
        action: createSettingsAction('exactAlarms'),
      };
    case 'failed':
      return {
        tone: 'error',
        icon: 'bell-off-outline',
        message: 'The Lock Screen alert could not be scheduled.',
        action: retryAction,
      };
    case null:
      return null;
  }
}
