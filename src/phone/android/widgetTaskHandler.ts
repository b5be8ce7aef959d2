import { ToastAndroid } from 'react-native';
import type { WidgetTaskHandler } from 'react-native-android-widget';
import { messageOf } from '@/services/refusal';
import type { SessionRunner } from '@/services/sessionRunner';
import { sendSessionCommand } from './sendSessionCommand';
import type { WidgetRenderer } from './widgetRenderer';
import { removeSlot } from './widgetStorage';

function showFailure(error: unknown): void {
  const message = messageOf(error, 'Your session could not be saved. Try again.');
  ToastAndroid.show(message, ToastAndroid.LONG);
}

/** Handles launcher events in a headless task, where no React tree is mounted. */
export function createWidgetTaskHandler(
  renderer: WidgetRenderer,
  sessionRunner: SessionRunner,
): WidgetTaskHandler {
  return async (task) => {
    const { widgetAction, widgetInfo } = task;
    if (widgetAction === 'WIDGET_DELETED') return removeSlot(widgetInfo.widgetId);
    if (widgetAction === 'WIDGET_CLICK') {
      const content = await renderer.readContent(widgetInfo);
      await sendSessionCommand(sessionRunner, content, task).catch(showFailure);
    }
    await renderer.redrawWidget(widgetInfo);
  };
}
