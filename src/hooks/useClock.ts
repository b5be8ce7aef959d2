import { useCallback, useState } from 'react';
import { nextNoonUtcMs, solarReading, type SolarReading } from '@/astronomy';
import { useSettings } from '@/contexts/settings';
import { useTickUtcMs } from '@/contexts/ticker';
import type { ClockFace } from '@/models/hourMode';
import { msUntilFaceSecond } from '@/models/ticks';

/** The clock that the user has chosen to look at. */
export interface ChosenClock extends ClockFace {
  longitudeEastDeg: number;
}

export function useChosenClock(): ChosenClock {
  return useSettings(({ selectedPlanet, hourMode, clock24, longitudesDeg }) => ({
    planet: selectedPlanet,
    hourMode,
    clock24,
    longitudeEastDeg: longitudesDeg[selectedPlanet],
  }));
}

/** For a ticker that follows the clock's own second. */
export function useMsUntilFaceSecond({
  planet,
  hourMode,
  longitudeEastDeg,
}: ChosenClock): (nowMs: number) => number {
  return useCallback(
    (nowMs) => msUntilFaceSecond(planet, hourMode, longitudeEastDeg, nowMs),
    [planet, hourMode, longitudeEastDeg],
  );
}

/** Redraws the caller on every tick. */
export function useSolarReading({ planet, longitudeEastDeg }: ChosenClock): SolarReading {
  return solarReading(planet, useTickUtcMs(), longitudeEastDeg);
}

/** Searches again only once the time has left the span that the last search covered. */
export function useNextNoonUtcMs(clock: ChosenClock, utcMs: number): number {
  const search = (): { clock: ChosenClock; fromUtcMs: number; noonUtcMs: number } => ({
    clock,
    fromUtcMs: utcMs,
    noonUtcMs: nextNoonUtcMs(clock.planet, utcMs, clock.longitudeEastDeg),
  });
  const [last, setLast] = useState(search);
  if (last.clock !== clock || utcMs < last.fromUtcMs || utcMs > last.noonUtcMs) setLast(search());
  return last.noonUtcMs;
}
