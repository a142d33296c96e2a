import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useReducedMotion } from './useReducedMotion';

const DURATION_MS = 200;

/** Returns a value that eases to `targetValue`, or jumps to it when motion is reduced. */
export function useEasedValue(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [value, targetValue, isMotionReduced]);

  return value;
}
