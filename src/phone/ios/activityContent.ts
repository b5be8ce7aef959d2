// Used by the app and by the bundled session reducer, so both show the same Live Activity.
import { MS_PER_HOUR } from '@/astronomy/units';
import type { ActiveTimerContent } from '@/format/widget/content';
import { getActiveTimerContent } from '@/format/widget/timerContent';
import { DEFAULT_APPEARANCE } from '@/models/appearance';
import { endsAtMs, isUnderWay, remainingMs, type Session } from '@/models/session';
import { parseSharedState } from '@/models/widget';
import type { SharedProps } from './layoutProps';

/** iOS ends a Live Activity 8 hours after it starts. */
const MAX_ACTIVITY_DURATION_MS = 8 * MS_PER_HOUR;

const DEFAULT_SNAPSHOT = { appearance: DEFAULT_APPEARANCE, clock24: true };

export interface ActivityProps {
  content: ActiveTimerContent;
  imageDirectoryUri?: string;
}

export interface ActivityContent {
  props: ActivityProps;
  /** When iOS redraws the activity as complete. Absent while the session is paused. */
  staleAtMs?: number;
}

/** Returns null when `session` has ended or would outlast a Live Activity started at `nowMs`. */
export function getActivityContent(
  session: Session,
  sharedProps: SharedProps,
  nowMs: number,
): ActivityContent | null {
  const durationMs = remainingMs(session, nowMs);
  if (!isUnderWay(session) || durationMs === 0 || durationMs > MAX_ACTIVITY_DURATION_MS) {
    return null;
  }

  const { snapshot = DEFAULT_SNAPSHOT } = parseSharedState(sharedProps);
  // Relative to the end time: an activity is not redrawn at midnight, so it must not say "tomorrow".
  const content = getActiveTimerContent(session, snapshot, endsAtMs(session));
  return {
    props: { content, imageDirectoryUri: sharedProps.imageDirectoryUri },
    staleAtMs: session.state === 'running' ? endsAtMs(session) : undefined,
  };
}
