// Migration N is entry N − 1, and PRAGMA user_version counts those applied.
// A released entry never changes: add another.
export const MIGRATIONS: readonly string[] = [
  `CREATE TABLE missions (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    planet TEXT NOT NULL,
    epochUtc TEXT NOT NULL,
    longitudeDeg REAL NOT NULL,
    solStart INTEGER NOT NULL,
    pinned INTEGER NOT NULL,
    lander TEXT,
    createdAt TEXT NOT NULL
  );`,

  `CREATE TABLE timerPresets (
    id TEXT PRIMARY KEY NOT NULL,
    planet TEXT NOT NULL,
    planetMinutes INTEGER NOT NULL,
    label TEXT,
    createdAt TEXT NOT NULL
  );
  CREATE TABLE timerSession (
    onlyRow INTEGER PRIMARY KEY CHECK (onlyRow = 1),
    id TEXT NOT NULL,
    revision INTEGER NOT NULL,
    state TEXT NOT NULL,
    presetId TEXT,
    planet TEXT NOT NULL,
    planetMinutes INTEGER NOT NULL,
    label TEXT,
    hourMode TEXT NOT NULL,
    earthLengthMs INTEGER NOT NULL,
    distanceKm REAL NOT NULL,
    startedAt TEXT NOT NULL,
    endsAt TEXT NOT NULL,
    pausedAt TEXT,
    pausedAccumMs INTEGER NOT NULL,
    alertSeen INTEGER NOT NULL
  );`,

  `CREATE TABLE widgetConfigs (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    slot INTEGER NOT NULL,
    planet TEXT NOT NULL,
    hourMode TEXT NOT NULL,
    presetId TEXT REFERENCES timerPresets (id) ON DELETE SET NULL,
    UNIQUE (kind, slot)
  );`,
];
