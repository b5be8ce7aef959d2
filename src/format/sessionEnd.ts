import { endsAtMs, type Session } from '@/models/session';
import { formatLocalDay, formatLocalTime } from './earthTime';

const DAY_PREFIXES: Record<string, string> = { Today: '', Tomorrow: 'tomorrow ' };

/** "Ends at", "Ends tomorrow at" or "Ends 10 May 2027 at", in local time. */
export function formatSessionEndLabel(session: Session, nowMs: number): string {
  const day = formatLocalDay(endsAtMs(session), nowMs);
  return `Ends ${DAY_PREFIXES[day] ?? `${day} `}at`;
}

/** "Ends at 19:25", "Ends tomorrow at 00:10" or "Ends 10 May 2027 at 19:25", in local time. */
export function formatSessionEnd(session: Session, nowMs: number, clock24: boolean): string {
  const time = formatLocalTime(endsAtMs(session), clock24);
  return `${formatSessionEndLabel(session, nowMs)} ${time}`;
}
