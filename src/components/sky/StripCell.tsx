import { memo, type ComponentType, type ReactElement, type Ref } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { PLANET_IDS, planetName, type PlanetId } from '@/astronomy';
import { SKY } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import {
  STRIP_CAPTION_HEIGHT_PT,
  STRIP_PADDING_PT,
  computeCentrePt,
  computePlanetScale,
  type StripLayout,
} from '@/drawing/strip';
import { bindKeys } from '../controls/keys';
import { Planet } from './Planet';

/** Exceeds the widest caption, so that none wraps or is truncated. */
const CAPTION_WIDTH_PT = 64;

export interface StripCellProps {
  planet: PlanetId;
  isSelected: boolean;
  onPress: (planet: PlanetId) => void;
  layout: StripLayout;
  position: DerivedValue<number>;
  /** Renders the caption text. A component, so that a tick does not re-render the strip. */
  Caption: ComponentType<{ planet: PlanetId }>;
  ref: Ref<View>;
}

export const StripCell = memo(function StripCell({
  planet,
  isSelected,
  onPress,
  layout: { centresPt, cellWidthsPt, planetPt, captionFontSizePt },
  position,
  Caption,
  ref,
}: StripCellProps): ReactElement {
  const index = PLANET_IDS.indexOf(planet);
  const width = cellWidthsPt[index]!;
  const translationStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: computeCentrePt(centresPt, position.get(), index) - width / 2 }],
  }));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: computePlanetScale(position.get(), index) }],
  }));

  return (
    <Animated.View style={[styles.cell, { width }, translationStyle]}>
      <Pressable
        ref={ref}
        testID={`planet-${planet}`}
        role="radio"
        aria-checked={isSelected}
        aria-label={planetName(planet)}
        onPress={() => onPress(planet)}
        {...bindKeys({ ' ': () => onPress(planet) })}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <View style={styles.content}>
          <Animated.View style={scaleStyle}>
            <Planet planet={planet} sizePt={planetPt} />
          </Animated.View>
          <Text
            variant={isSelected ? 'labelMedium' : 'bodySmall'}
            allowFontScaling={false}
            style={[
              styles.caption,
              isSelected
                ? { color: SKY.bright, fontSize: captionFontSizePt + 1.5 }
                : { color: SKY.label, fontSize: captionFontSizePt },
            ]}
          >
            <Caption planet={planet} />
          </Text>
        </View>
      </Pressable>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', top: 2, bottom: 0, left: 0 },
  button: { flex: 1, alignItems: 'center', borderRadius: RADIUS.card },
  pressed: { opacity: 0.8 },
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: STRIP_PADDING_PT,
    pointerEvents: 'none',
  },
  caption: { width: CAPTION_WIDTH_PT, lineHeight: STRIP_CAPTION_HEIGHT_PT, textAlign: 'center' },
});
