// The state and text of a widget, which the iOS layouts, Android layouts and editor all render.
import type { PlanetId, SolarReading } from '@/astronomy';
import type { Appearance } from '@/models/appearance';
import type { Session, SessionPlan } from '@/models/session';
import type { ClockText } from '../clock';

export interface WidgetDetail {
  label: string;
  value: string;
}

interface BaseContent {
  title: string;
  subtitle: string;
  /** The deep link that a tap opens. */
  url: string;
}

interface PlanetContent extends BaseContent {
  planet: PlanetId;
  appearance: Appearance;
  /** The instant that the content describes. */
  utcMs: number;
}

export interface MessageContent extends BaseContent {
  state: 'unconfigured' | 'choosePreset';
}

export interface DialContent extends PlanetContent {
  state: 'dial';
  time: ClockText;
  longitudeEastDeg: number;
  reading: SolarReading;
  details: WidgetDetail[];
  /** "As of 14:05": the system redraws widgets only every few minutes. */
  updatedLabel: string;
}

export interface OrbitContent extends PlanetContent {
  state: 'orbit';
  /** "1.412 AU", or "You are here" for Earth. */
  distance: string;
  /** "Compressed scale", or null when the diagram is at true scale. */
  scaleLabel: string | null;
  details: WidgetDetail[];
  updatedLabel: string;
}

/** `subtitle` is the length in planet minutes. */
export interface StartableTimerContent extends PlanetContent {
  state: 'idle' | 'finished';
  /** "26 min on Earth". */
  earthLength: string;
  /** The session that the Start button begins. */
  plan: SessionPlan;
}

/** `subtitle` is the length in planet minutes. */
export interface ActiveTimerContent extends PlanetContent {
  state: 'running' | 'paused';
  session: Session;
  /** The end time while running, and the remaining Earth time while paused. */
  status: WidgetDetail;
}

export type WidgetContent =
  MessageContent | DialContent | OrbitContent | StartableTimerContent | ActiveTimerContent;
