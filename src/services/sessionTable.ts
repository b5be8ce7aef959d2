import { z } from 'zod/v3';
import { flagField, hourModeField, instantField, planetField } from '@/models/fields';
import { SESSION_STATES, type Session } from '@/models/session';
import type { Database } from './database';

const sessionSchema = z.object({
  id: z.string(),
  revision: z.number().int(),
  state: z.enum(SESSION_STATES),
  presetId: z.string().nullable(),
  planet: planetField,
  planetMinutes: z.number().int().positive(),
  label: z.string().nullable(),
  hourMode: hourModeField,
  earthLengthMs: z.number().positive(),
  distanceKm: z.number().nonnegative(),
  startedAt: instantField,
  endsAt: instantField,
  pausedAt: instantField.nullable(),
  pausedAccumMs: z.number().nonnegative(),
  alertSeen: flagField,
});

const COLUMNS = sessionSchema.keyof().options;

/** Null for anything but a whole session. */
export function parseSession(value: unknown): Session | null {
  return sessionSchema.safeParse(value).data ?? null;
}

export async function readSession(database: Database): Promise<Session | null> {
  const [row] = await database.read((sql) => sql.getAllAsync('SELECT * FROM timerSession', []));
  return parseSession(row);
}

export function writeSession(database: Database, session: Session): Promise<void> {
  return database.write((sql) =>
    sql.runAsync(
      `REPLACE INTO timerSession (onlyRow, ${COLUMNS.join()}) VALUES (1${',?'.repeat(COLUMNS.length)})`,
      COLUMNS.map((column) => session[column]),
    ),
  );
}
