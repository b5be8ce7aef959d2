import { memo, useLayoutEffect, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { drawPulseMarker, drawPulseTrail, PULSE_RADIUS_PT, TRAIL_LENGTH_PT } from '@/drawing/pulse';
import { Picture } from '../sky/Picture';

interface Props {
  /** Distance from the end of the track that the pulse last left. */
  offsetPt: number;
  isReturning: boolean;
  /** Omits the trail and the glow. */
  isStatic: boolean;
}

/** Fills the track. A returning pulse is the mirror image of an outbound one. */
export const PulseMarker = memo(function PulseMarker({
  offsetPt,
  isReturning,
  isStatic,
}: Props): ReactElement {
  const trail = useMemo(() => drawPulseTrail(), []);
  const marker = useMemo(() => drawPulseMarker(!isStatic), [isStatic]);
  const translateX = useSharedValue(offsetPt);
  const translation = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  // No tween: a step is under one point, and a tween would render frames with no visible change.
  useLayoutEffect(() => translateX.set(offsetPt), [translateX, offsetPt]);

  return (
    <View style={[StyleSheet.absoluteFill, isReturning && styles.mirrored]}>
      {!isStatic && (
        <View style={styles.trailClip}>
          <Animated.View testID="pulse-trail" style={[styles.trail, translation]}>
            <Picture drawing={trail} />
          </Animated.View>
        </View>
      )}
      <Animated.View testID="pulse-marker" style={[styles.marker, translation]}>
        <Picture drawing={marker} />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  trailClip: { position: 'absolute', inset: 0, overflow: 'hidden' },
  trail: { position: 'absolute', left: -TRAIL_LENGTH_PT, width: TRAIL_LENGTH_PT, height: '100%' },
  marker: {
    position: 'absolute',
    left: -PULSE_RADIUS_PT,
    width: 2 * PULSE_RADIUS_PT,
    height: '100%',
  },
});
