import {
  createRef,
  useCallback,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';
import { byPlanet, PLANET_IDS, type PlanetId } from '@/astronomy';
import { modulo } from '@/astronomy/math';
import { computeStripLayout, SCRIM_FADE_START, STRIP_SCRIM } from '@/drawing/strip';
import { useStripMotion } from '@/hooks/useStripMotion';
import { bindKeys } from '../controls/keys';
import { Picture } from './Picture';
import { StripCell, type StripCellProps } from './StripCell';

interface Props extends Pick<StripCellProps, 'Caption'> {
  selected: PlanetId;
  /** Also called during a drag, when the nearest planet changes. Must be memoized. */
  onSelect: (planet: PlanetId) => void;
  widthPt: number;
  /** Renders content below the strip that animates with its `position`. */
  children?: (position: DerivedValue<number>) => ReactNode;
}

export function PlanetStrip({
  selected,
  onSelect,
  widthPt,
  Caption,
  children,
}: Props): ReactElement {
  const layout = useMemo(() => computeStripLayout(widthPt), [widthPt]);
  const { position, dragGesture, isDragging } = useStripMotion(selected, onSelect, layout);
  const [cellRefs] = useState(() => byPlanet(() => createRef<View>()));

  const handlePress = useCallback(
    (planet: PlanetId) => {
      if (!isDragging.get()) onSelect(planet);
    },
    [isDragging, onSelect],
  );

  const moveSelection = (indexDelta: number): void => {
    const planet =
      PLANET_IDS[modulo(PLANET_IDS.indexOf(selected) + indexDelta, PLANET_IDS.length)]!;
    onSelect(planet);
    cellRefs[planet].current?.focus();
  };

  return (
    <>
      <View style={[styles.scrim, { height: layout.heightPt / SCRIM_FADE_START }]}>
        <Picture drawing={STRIP_SCRIM} preserveAspectRatio="none" />
      </View>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View
          role="radiogroup"
          aria-label="Planet"
          collapsable={false}
          {...bindKeys({
            ArrowLeft: () => moveSelection(-1),
            ArrowUp: () => moveSelection(-1),
            ArrowRight: () => moveSelection(1),
            ArrowDown: () => moveSelection(1),
          })}
          style={{ width: widthPt, height: layout.heightPt }}
        >
          {PLANET_IDS.map((planet) => (
            <StripCell
              key={planet}
              ref={cellRefs[planet]}
              planet={planet}
              isSelected={planet === selected}
              onPress={handlePress}
              layout={layout}
              position={position}
              Caption={Caption}
            />
          ))}
        </View>
      </GestureDetector>
      {children?.(position)}
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
