import type { ClickActionProps } from 'react-native-android-widget';
import type { WidgetContent } from '@/format/widget/content';
import type { SessionRunner } from '@/services/sessionRunner';

/**
 * Sends the command for a timer button, and ignores any other `clickAction`.
 * Start uses the plan in `currentContent`, because the preset can change after a button is drawn.
 */
export async function sendSessionCommand(
  sessionRunner: SessionRunner,
  currentContent: WidgetContent,
  { clickAction, clickActionData }: ClickActionProps,
): Promise<void> {
  switch (clickAction) {
    case 'start':
      if ('plan' in currentContent) await sessionRunner.start(currentContent.plan);
      break;
    case 'pause':
    case 'resume':
    case 'cancel':
      await sessionRunner.send({ type: clickAction, id: String(clickActionData?.sessionId) });
  }
}
