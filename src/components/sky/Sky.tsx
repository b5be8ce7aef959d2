import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SKY } from '@/constants/colors';
import { drawSkyGradient, drawStars } from '@/drawing/sky';
import { Picture } from './Picture';

const GRADIENT = drawSkyGradient(100, 100);
const STARS = drawStars(420, 420);

export function Sky({
  style,
  children,
}: {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={[styles.sky, style]}>
      <View style={styles.backdrop}>
        <Picture drawing={GRADIENT} preserveAspectRatio="none" style={StyleSheet.absoluteFill} />
        <Picture
          drawing={STARS}
          preserveAspectRatio="xMidYMin slice"
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { backgroundColor: SKY.bottom, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
