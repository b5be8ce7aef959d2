import type { Appearance } from '@/models/appearance';
import type { Shape } from '../shapes';
import type { Camera } from '../sphere/camera';
import type { Ring } from '../sphere/rings';
import type { TwilightProfile } from '../sphere/terminator';

export type Detail = 'small' | 'large';

export interface WorldOptions {
  appearance: Appearance;
  detail: Detail;
}

/** One face of a planet at one level of detail. */
export interface World {
  /** The central meridian of its best-known side. */
  defaultLongitudeEastDeg: number;
  viewLatitudeDeg: number;
  /** Clockwise rotation of the north pole on screen. */
  rollDeg?: number;
  flattening?: number;
  shadowColor: string;
  /** The opacity of `shadowColor` at the limb. */
  limbDarkening: number;
  atmosphere?: { color: string; opacity: number };
  /** A dark shade of the surface's own hue, since a neutral one turns the night side grey. */
  nightColor?: string;
  /** Replaces the profile derived from `nightColor`. */
  twilight?: TwilightProfile;
  /** Innermost first. */
  rings?: readonly Ring[];
  /** Fine structure over the rings, seen from above their plane. */
  drawRinglets?: () => Shape[];
  drawSurface: (camera: Camera) => Shape[];
}
