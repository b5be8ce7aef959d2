import { useCallback } from 'react';
import type { PlanetId } from '@/astronomy';
import { useChangeSettings, useSettings } from '@/contexts/settings';

export function useSelectedPlanet(): [PlanetId, (planet: PlanetId) => void] {
  const changeSettings = useChangeSettings();
  const select = useCallback(
    (selectedPlanet: PlanetId) => changeSettings({ selectedPlanet }),
    [changeSettings],
  );
  return [useSettings((settings) => settings.selectedPlanet), select];
}
