import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { SKY } from '@/constants/colors';
import { PULSE_RADIUS_PT } from '@/drawing/pulse';

export const RIPPLE_DURATION_MS = 1200;

/** A ring that expands and fades once on mount, centred `xPt` along the track. */
export function BounceRipple({ xPt }: { xPt: number }): ReactElement {
  const progress = useSharedValue(0);
  const animation = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 0.3 + 1.7 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: RIPPLE_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return <Animated.View style={[styles.ripple, { left: xPt - PULSE_RADIUS_PT }, animation]} />;
}

const styles = StyleSheet.create({
  ripple: {
    position: 'absolute',
    width: 2 * PULSE_RADIUS_PT,
    height: 2 * PULSE_RADIUS_PT,
    borderWidth: 1,
    borderRadius: PULSE_RADIUS_PT,
    borderColor: SKY.sunlight,
  },
});
