// Separate from session.ts, which the iOS widgets bundle, because it imports date-fns.
import { endsAtMs, type Session } from '@/models/session';
import { formatLocalDay, formatLocalTime } from './earthTime';

const DAY_PREFIXES: Record<string, string> = { Today: '', Tomorrow: 'tomorrow ' };

/** "Ends at 19:25", "Ends tomorrow at 00:10" or "Ends 10 May 2027 at 19:25", in local time. */
export function formatSessionEnd(session: Session, nowMs: number, clock24: boolean): string {
  const day = formatLocalDay(endsAtMs(session), nowMs);
  const time = formatLocalTime(endsAtMs(session), clock24);
  return `Ends ${DAY_PREFIXES[day] ?? `${day} `}at ${time}`;
}
