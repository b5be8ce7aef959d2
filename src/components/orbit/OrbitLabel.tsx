import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import { SKY } from '@/constants/colors';
import type { OrbitScene } from '@/drawing/orbitScene';

interface Props {
  scene: DerivedValue<OrbitScene>;
  name: keyof OrbitScene['labels'];
  text: string;
  fontSizePt: number;
}

/** The font does not scale, because placement assumes its size. The readings repeat the text. */
export const OrbitLabel = memo(function OrbitLabel({
  scene,
  name,
  text,
  fontSizePt,
}: Props): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = scene.get().labels[name];
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const color = name === 'earth' ? SKY.accent : SKY.bright;
  return (
    <Animated.View testID={`orbit-label-${name}`} style={[styles.label, animatedStyle]}>
      <Text variant="labelMedium" allowFontScaling={false} style={{ color, fontSize: fontSizePt }}>
        {text}
      </Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
