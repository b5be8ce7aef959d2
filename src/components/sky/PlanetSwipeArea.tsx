import { useMemo, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PLANET_IDS } from '@/astronomy';
import { useSelectedPlanet } from '@/hooks/useSelectedPlanet';

const MIN_SWIPE_PT = 40;

/** A view in which a horizontal swipe selects the adjacent planet. */
export function PlanetSwipeArea(props: ViewProps): ReactElement {
  const [planet, selectPlanet] = useSelectedPlanet();
  const swipeGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-12, 12])
        .failOffsetY([-16, 16])
        .onEnd(({ translationX }) => {
          const adjacent = PLANET_IDS[PLANET_IDS.indexOf(planet) - Math.sign(translationX)];
          if (adjacent && Math.abs(translationX) > MIN_SWIPE_PT) selectPlanet(adjacent);
        }),
    [planet, selectPlanet],
  );

  return (
    <GestureDetector gesture={swipeGesture} touchAction="pan-y">
      <View collapsable={false} {...props} />
    </GestureDetector>
  );
}
