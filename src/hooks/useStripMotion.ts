import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { PLANET_IDS, type PlanetId } from '@/astronomy';
import { computePositionAt, type StripLayout } from '@/drawing/strip';

const BASE_DURATION_MS = 280;
const DURATION_PER_INDEX_MS = 80;

export interface StripMotion {
  /** The selected planet's index, fractional during a drag or an animation. */
  position: DerivedValue<number>;
  dragGesture: PanGesture;
  isDragging: SharedValue<boolean>;
}

/**
 * Sets `target` at once and animates the resulting `offset` to 0, so that a drag can keep
 * updating `target` during the animation. `withTiming` is instant under reduced motion.
 */
function animateToTarget(
  target: SharedValue<number>,
  offset: SharedValue<number>,
  newTarget: number,
): void {
  'worklet';
  const startOffset = target.get() + offset.get() - newTarget;
  const duration = BASE_DURATION_MS + DURATION_PER_INDEX_MS * Math.abs(startOffset);
  target.set(newTarget);
  offset.set(startOffset);
  offset.set(withTiming(0, { duration, easing: Easing.out(Easing.cubic) }));
}

export function useStripMotion(
  selected: PlanetId,
  onSelect: (planet: PlanetId) => void,
  { centresPt }: StripLayout,
): StripMotion {
  const selectedIndex = PLANET_IDS.indexOf(selected);
  const isMotionReduced = useReducedMotion();
  const target = useSharedValue(selectedIndex);
  const offset = useSharedValue(0);
  const isDragging = useSharedValue(false);
  const position = useDerivedValue(() =>
    clamp(target.get() + offset.get(), 0, PLANET_IDS.length - 1),
  );

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      if (isDragging.get() || target.get() === selectedIndex) return;
      animateToTarget(target, offset, selectedIndex);
    });
  }, [selectedIndex, target, offset, isDragging]);

  const dragGesture = useMemo(() => {
    const trackPointer = (xPt: number): void => {
      'worklet';
      const pointerPosition = computePositionAt(centresPt, xPt);
      const nearestIndex = Math.round(pointerPosition);
      if (nearestIndex !== Math.round(target.get())) {
        scheduleOnRN(onSelect, PLANET_IDS[nearestIndex]!);
      }
      if (isMotionReduced) target.set(nearestIndex);
      else if (isDragging.get()) target.set(pointerPosition);
      else animateToTarget(target, offset, pointerPosition);
      isDragging.set(true);
    };
    return Gesture.Pan()
      .activeOffsetX([-8, 8])
      .failOffsetY([-14, 14])
      .onBegin(() => isDragging.set(false))
      .onStart(({ x }) => trackPointer(x))
      .onUpdate(({ x }) => trackPointer(x))
      .onEnd(() => {
        animateToTarget(target, offset, Math.round(target.get()));
        // Deferred by a frame, so that the click that ends a mouse drag is ignored.
        requestAnimationFrame(() => isDragging.set(false));
      });
  }, [centresPt, onSelect, isMotionReduced, target, offset, isDragging]);

  return { position, dragGesture, isDragging };
}
