import type { SessionPlan } from '@/models/session';

/** Stored as JSON in a button's `target`. A start gets its session id when the button is tapped. */
export type ButtonCommand =
  { type: 'start'; plan: SessionPlan } | { type: 'pause' | 'resume' | 'cancel'; id: string };
