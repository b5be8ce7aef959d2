import type { SharedState, WidgetSlot } from '@/models/widget';
import type { WidgetContent } from './content';
import { WIDGET_LIST_URL } from './links';
import { formatWidgetName } from './names';
import { getDialContent, getOrbitContent } from './planetContent';
import { getCurrentSession, getTimerContent } from './timerContent';

export function getWidgetContent(
  { kind, slot }: WidgetSlot,
  sharedState: SharedState,
  utcMs: number,
): WidgetContent {
  const { snapshot } = sharedState;
  const widget = snapshot?.widgets.find((other) => other.kind === kind && other.slot === slot);
  if (!snapshot || !widget) {
    return {
      state: 'unconfigured',
      title: `Set up ${formatWidgetName({ kind, slot })}`,
      subtitle: 'Tap to choose what it shows.',
      url: WIDGET_LIST_URL,
    };
  }

  switch (kind) {
    case 'dial':
      return getDialContent(widget, snapshot, utcMs);
    case 'orbit':
      return getOrbitContent(widget, snapshot, utcMs);
    case 'timer':
      return getTimerContent(widget, snapshot, getCurrentSession(sharedState, utcMs), utcMs);
  }
}
