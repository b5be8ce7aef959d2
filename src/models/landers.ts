import data from './data/landers.json';

export interface Lander {
  id: string;
  name: string;
  touchdownUtc: string;
  siteLongitudeEastDeg: number;
  /** Where solar time equals the mission's clock, which was set before the site was known. */
  clockLongitudeEastDeg: number;
  keepsTrueTime?: boolean;
  firstSol: 0 | 1;
  /** Absent while the mission goes on. */
  lastSol?: number;
}

/** In order of landing. */
export const LANDERS = data.landers as readonly Lander[];

export function landerWithId(id: string | null): Lander | undefined {
  return LANDERS.find((lander) => lander.id === id);
}
