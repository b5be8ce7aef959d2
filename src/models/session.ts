// Bundled into the iOS widgets too, so it imports no library: ids and the time are handed in.
import { orbitReading, type PlanetId } from '@/astronomy';
import { MS_PER_DAY, MS_PER_MINUTE, SEC_PER_MINUTE } from '@/astronomy/units';
import { faceSecondSec, type HourMode } from './hourMode';

export const SESSION_STATES = ['running', 'paused', 'finished', 'cancelled'] as const;

export interface SessionLength {
  planet: PlanetId;
  planetMinutes: number;
  hourMode: HourMode;
}

/** What a session copies when it starts, so that later edits leave it alone. */
export interface SessionPlan extends SessionLength {
  presetId: string | null;
  label: string | null;
}

export interface Session extends SessionPlan {
  id: string;
  /** Raised by one at every change, and carried on from one session to the next. */
  revision: number;
  state: (typeof SESSION_STATES)[number];
  earthLengthMs: number;
  /** From Earth, at the start. */
  distanceKm: number;
  startedAt: string;
  endsAt: string;
  pausedAt: string | null;
  pausedAccumMs: number;
  /** Whether the app has announced the finish. */
  alertSeen: boolean;
}

/** Each names its session, so that a stale button cannot touch a later one. */
export type SessionCommand =
  /** Does nothing while any session but `replacesId` is under way. */
  | { type: 'start'; id: string; plan: SessionPlan; replacesId?: string }
  | { type: 'pause' | 'resume' | 'cancel' | 'markSeen'; id: string }
  /** Only catches up with the clock, as every other command does first. */
  | { type: 'settle' };

export function earthLengthMs({ planet, planetMinutes, hourMode }: SessionLength): number {
  return Math.round(planetMinutes * MS_PER_MINUTE * faceSecondSec(planet, hourMode));
}

/** Over 24 Earth hours, which calls for a warning first. */
export function isLongSession(length: SessionLength): boolean {
  return earthLengthMs(length) > MS_PER_DAY;
}

export function isUnderWay(
  session: Session | null,
): session is Session & { state: 'running' | 'paused' } {
  return session?.state === 'running' || session?.state === 'paused';
}

export function isFinishUnseen(
  session: Session | null,
): session is Session & { state: 'finished' } {
  return session?.state === 'finished' && !session.alertSeen;
}

export function endsAtMs(session: Session): number {
  return Date.parse(session.endsAt);
}

/** Earth time, from the session's length down to zero. */
export function remainingMs(session: Session, nowMs: number): number {
  if (!isUnderWay(session)) return 0;
  const leftMs = endsAtMs(session) - (session.pausedAt ? Date.parse(session.pausedAt) : nowMs);
  return Math.min(Math.max(leftMs, 0), session.earthLengthMs);
}

/** How long one of the session's own seconds lasts on Earth. */
export function planetSecondMs(session: Session): number {
  return session.earthLengthMs / (session.planetMinutes * SEC_PER_MINUTE);
}

/** Earth time spent running, without the pauses. */
export function elapsedMs(session: Session, nowMs: number): number {
  return session.earthLengthMs - remainingMs(session, nowMs);
}

function instant(utcMs: number): string {
  return new Date(utcMs).toISOString();
}

function begin(id: string, plan: SessionPlan, nowMs: number): Session {
  const { presetId, planet, planetMinutes, label, hourMode } = plan;
  const lengthMs = earthLengthMs(plan);
  return {
    id,
    revision: 0,
    state: 'running',
    presetId,
    planet,
    planetMinutes,
    label,
    hourMode,
    earthLengthMs: lengthMs,
    distanceKm: orbitReading(planet, nowMs).distanceKm,
    startedAt: instant(nowMs),
    endsAt: instant(nowMs + lengthMs),
    pausedAt: null,
    pausedAccumMs: 0,
    alertSeen: false,
  };
}

function settle(session: Session | null, nowMs: number): Session | null {
  if (session?.state !== 'running') return session;
  if (endsAtMs(session) <= nowMs) return { ...session, state: 'finished' };
  const latestEndMs = nowMs + session.earthLengthMs;
  // Only a device clock that was set back puts the end further off than the whole length.
  return endsAtMs(session) > latestEndMs ? { ...session, endsAt: instant(latestEndMs) } : session;
}

function obey(session: Session | null, command: SessionCommand, nowMs: number): Session | null {
  if (command.type === 'start') {
    const isInTheWay = isUnderWay(session) && session.id !== command.replacesId;
    return isInTheWay ? session : begin(command.id, command.plan, nowMs);
  }
  if (command.type === 'settle' || session?.id !== command.id) return session;

  switch (command.type) {
    case 'pause':
      if (session.state !== 'running') return session;
      return { ...session, state: 'paused', pausedAt: instant(nowMs) };
    case 'resume':
      if (!session.pausedAt) return session;
      return {
        ...session,
        state: 'running',
        endsAt: instant(nowMs + remainingMs(session, nowMs)),
        pausedAt: null,
        pausedAccumMs: session.pausedAccumMs + Math.max(0, nowMs - Date.parse(session.pausedAt)),
      };
    case 'cancel':
      return isUnderWay(session) ? { ...session, state: 'cancelled', pausedAt: null } : session;
    case 'markSeen':
      return isFinishUnseen(session) ? { ...session, alertSeen: true } : session;
  }
}

/** The session after a command: the same object if nothing changed. */
export function reduceSession(
  session: Session | null,
  command: SessionCommand,
  nowMs: number,
): Session | null {
  const wholeMs = Math.floor(nowMs);
  const next = obey(settle(session, wholeMs), command, wholeMs);
  return next && next !== session ? { ...next, revision: (session?.revision ?? 0) + 1 } : session;
}

/**
 * Which of the two copies counts. A tie means that both changed the same session at once. The
 * outside one wins it, because the app can repeat its command and a finished tap cannot.
 */
export function newerSession(inApp: Session | null, outside: Session | null): Session | null {
  return outside && outside.revision >= (inApp?.revision ?? 0) ? outside : inApp;
}
