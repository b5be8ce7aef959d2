import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type RouteProp,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { useChangeSettings } from '@/contexts/settings';
import { useTravelTo } from '@/contexts/timeTravel';
import { planetField } from '@/models/fields';

/** `planet` is unvalidated text from a deep link. */
export type PlanetParams = { planet?: string } | undefined;

type ParamList = Record<string, PlanetParams>;

/** Selects the planet of a `?planet=` link at the present time, which is what a widget shows. */
export function usePlanetParam(): void {
  const planetParam = useRoute<RouteProp<ParamList>>().params?.planet;
  const navigation = useNavigation<NavigationProp<ParamList>>();
  const changeSettings = useChangeSettings();
  const travelTo = useTravelTo();

  useEffect(() => {
    const selectedPlanet = planetField.safeParse(planetParam).data;
    if (!selectedPlanet) return;
    changeSettings({ selectedPlanet });
    travelTo(null);
    // Cleared so that a second tap on the same widget changes the parameter again.
    navigation.setParams({ planet: undefined });
  }, [planetParam, changeSettings, travelTo, navigation]);
}
