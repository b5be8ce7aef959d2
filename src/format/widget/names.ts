import type { WidgetKind, WidgetSlot } from '@/models/widget';

export const WIDGET_KIND_NAMES: Record<WidgetKind, string> = {
  dial: 'Dial',
  orbit: 'Orbit',
  timer: 'Timer',
};

/** "Dial 2". */
export function formatWidgetName({ kind, slot }: WidgetSlot): string {
  return `${WIDGET_KIND_NAMES[kind]} ${slot}`;
}
