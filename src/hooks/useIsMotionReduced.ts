import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** For code on the start-up path, where importing Reanimated's hook would load all of Reanimated. */
export function useIsMotionReduced(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced), []);
  return isReduced;
}
