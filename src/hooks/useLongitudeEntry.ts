import { useState } from 'react';
import type { PlanetId } from '@/astronomy';
import { useChangeSettings, useSettings } from '@/contexts/settings';
import { formatLongitude, parseLongitude, wrapLongitudeDeg } from '@/format/longitude';

const SHOWN_DECIMALS = 4;

export interface LongitudeEntry {
  longitudeEastDeg: number;
  text: string;
  problem: { message: string; suggestion?: number } | null;
  type: (text: string) => void;
  /** Takes what was typed, or says what is wrong with it and keeps it. */
  commit: () => void;
  choose: (longitudeEastDeg: number) => void;
  step: (byDeg: number) => void;
}

export function useLongitudeEntry(planet: PlanetId): LongitudeEntry {
  const longitudeEastDeg = useSettings((settings) => settings.longitudesDeg[planet]);
  const changeSettings = useChangeSettings();
  const [draft, setDraft] = useState<string | null>(null);
  const [problem, setProblem] = useState<LongitudeEntry['problem']>(null);
  const parsed = draft === null ? null : parseLongitude(draft);

  function type(text: string | null): void {
    setDraft(text);
    setProblem(null);
  }

  function choose(chosenDeg: number): void {
    type(null);
    changeSettings({ longitudesDeg: { [planet]: chosenDeg } });
  }

  return {
    longitudeEastDeg,
    text: draft ?? formatLongitude(longitudeEastDeg, SHOWN_DECIMALS),
    problem,
    type,
    choose,
    commit: () => (parsed?.ok ? choose(parsed.value) : setProblem(parsed)),
    // On a phone the field keeps the focus, so a step can come before its text is committed.
    step: (byDeg) =>
      choose(wrapLongitudeDeg((parsed?.ok ? parsed.value : longitudeEastDeg) + byDeg)),
  };
}
