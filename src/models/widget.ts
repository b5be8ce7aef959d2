// Bundled into the iOS widget layouts, so this module has no runtime imports.
import type { PlanetId } from '@/astronomy';
import type { Appearance } from './appearance';
import type { HourMode } from './hourMode';
import type { Session, SessionPlan } from './session';

export const WIDGET_KINDS = ['dial', 'orbit', 'timer'] as const;

export type WidgetKind = (typeof WIDGET_KINDS)[number];

/** How a widget on the Home Screen refers to a saved configuration. */
export interface WidgetSlot {
  kind: WidgetKind;
  /** From 1, unique within `kind`. iOS fixes widget options at build time, so they are numbers. */
  slot: number;
}

/** A saved configuration joined with the longitude and the preset that it refers to. */
export interface ResolvedWidget extends WidgetSlot {
  planet: PlanetId;
  hourMode: HourMode;
  longitudeEastDeg: number;
  /** Null unless `kind` is 'timer' and its preset exists. */
  plan: SessionPlan | null;
}

export interface WidgetSnapshot {
  widgets: ResolvedWidget[];
  appearance: Appearance;
  clock24: boolean;
}

/** The decoded value of each `SharedStore` key. A key is absent until its first write. */
export interface SharedState {
  snapshot?: WidgetSnapshot;
  /** Written only by the app's session runner. */
  appSession?: Session;
  /** Written only by the iOS intent, which runs concurrently with the app. */
  intentSession?: Session;
}

export type SharedKey = keyof SharedState;

/** `SharedState` as stored: one JSON string per key. */
export type SharedValues = Partial<Record<SharedKey, string | null>>;

export function parseSharedState(values: SharedValues): SharedState {
  return {
    snapshot: values.snapshot ? JSON.parse(values.snapshot) : undefined,
    appSession: values.appSession ? JSON.parse(values.appSession) : undefined,
    intentSession: values.intentSession ? JSON.parse(values.intentSession) : undefined,
  };
}
