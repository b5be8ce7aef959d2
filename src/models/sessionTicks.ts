import { MS_PER_SEC } from '@/astronomy/units';
import { planetSecondMs, remainingMs, type Session } from './session';

/** Delay until the displayed planet or Earth countdown next changes. At least 1 ms. */
export function getCountdownTickDelayMs(session: Session, nowMs: number): number {
  const durationMs = remainingMs(session, nowMs);
  // A countdown rounds to the nearest second, so it changes at each half second.
  const delaysMs = [MS_PER_SEC, planetSecondMs(session)].map(
    (secondMs) => (durationMs + secondMs / 2) % secondMs,
  );
  return Math.floor(Math.min(...delaysMs)) + 1;
}
