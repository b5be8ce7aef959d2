import { MS_PER_MINUTE } from '@/astronomy/units';
import { endsAtMs, newerSession } from '@/models/session';
import { parseSharedState } from '@/models/widget';
import type { HiddenLayoutEnvironment, SharedProps } from '../layoutProps';
import { WIDGET_NAMES } from '../widgetNames';

/** WidgetKit renders every entry in advance, within the extension's memory limit. */
const SCHEDULED_ENTRY_COUNT = 18;
const DIAL_INTERVAL_MS = 5 * MS_PER_MINUTE;
const DEFAULT_INTERVAL_MS = 30 * MS_PER_MINUTE;

/**
 * Returns when to redraw the widget named `environment.input`. WidgetKit requests a new timeline
 * after the last entry.
 */
export default function getTimeline(
  props: SharedProps,
  environment: HiddenLayoutEnvironment,
): { timestampsMs: number[] } {
  const widgetName = environment.input;
  const nowMs = environment.date.getTime();
  const intervalMs = widgetName === WIDGET_NAMES.dial ? DIAL_INTERVAL_MS : DEFAULT_INTERVAL_MS;
  const intervalStartMs = nowMs - (nowMs % intervalMs);

  const timestampsMs = new Set([nowMs]);
  for (let index = 1; index <= SCHEDULED_ENTRY_COUNT; index++) {
    timestampsMs.add(intervalStartMs + index * intervalMs);
  }

  const { appSession = null, intentSession = null } = parseSharedState(props);
  const session = newerSession(appSession, intentSession);
  if (widgetName === WIDGET_NAMES.timer && session?.state === 'running') {
    const endMs = endsAtMs(session);
    if (endMs > nowMs && endMs < Math.max(...timestampsMs)) timestampsMs.add(endMs);
  }

  return { timestampsMs: [...timestampsMs].sort((left, right) => left - right) };
}
