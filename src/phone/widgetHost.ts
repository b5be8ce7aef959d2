import type { Countdown } from '@/services/notifier';
import type { Services } from '@/services/services';
import type { SharedStore } from '@/services/sharedStore';

/** One platform's widget integration. */
export interface WidgetHost {
  sharedStore: SharedStore;
  /** iOS only: on Android the notifier shows the countdown. */
  liveActivity?: Countdown;
  /** Called during bundle evaluation, because a widget can run the bundle with no app mounted. */
  registerHandlers(services: Services): void;
}
