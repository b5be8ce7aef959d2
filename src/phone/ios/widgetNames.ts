// Identifiers shared with plugins/iosWidgetOptions.js and the Swift in patches/.
import type { WidgetKind, WidgetSlot } from '@/models/widget';

export const WIDGET_NAMES: Record<WidgetKind, string> = {
  dial: 'DialWidget',
  orbit: 'OrbitWidget',
  timer: 'TimerWidget',
};

export const LIVE_ACTIVITY_NAME = 'SessionActivity';
export const SESSION_REDUCER_NAME = 'SessionReducer';
export const TIMELINE_NAME = 'WidgetTimeline';

/** The value of a placed widget's "Saved widget" option, such as "dial_2". */
export type SlotOption = `${WidgetKind}_${number}`;

export function parseSlotOption(option: SlotOption): WidgetSlot {
  const [kind, slot] = option.split('_');
  return { kind: kind as WidgetKind, slot: Number(slot) };
}
