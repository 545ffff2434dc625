import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../constants/layout.js';

const SLIDE_DISTANCE = 240;

/**
 * A style that slides a view up on mount, unless the system asks for reduced motion. It animates
 * a transform, because a layout animation would compete with a keyboard that opens meanwhile.
 */
export function useSlideIn() {
  const offset = useSharedValue(useReducedMotion() ? 0 : SLIDE_DISTANCE);
  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [offset]);
  return useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
}
