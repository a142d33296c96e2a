import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { COMPASS_UPDATE_INTERVAL_MS } from '../services/compass/compass';
import { unwrapAngle } from '../utils/angles';
import { useReducedMotion } from './useReducedMotion';
import { useServices } from './useServices';

/** Outlasts the update interval, so that the dial does not stop between two updates. */
const TURN_DURATION_MS = 1.5 * COMPASS_UPDATE_INTERVAL_MS;

/** A smaller turn moves the rim by less than a pixel. */
const MIN_TURN_DEG = 0.1;

/**
 * Follows the heading without rendering. The angle is not limited to [0, 360): from 359° it
 * continues to 361°, so that the dial turns the short way round.
 */
export function useDialAngle(): Animated.Value {
  const { store, compass } = useServices();
  const [angle] = useState(() => new Animated.Value(0));
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    let targetAngle = store.get(compass.stateAtom).dialHeading ?? 0;
    angle.setValue(targetAngle);

    return store.sub(compass.stateAtom, () => {
      const { dialHeading } = store.get(compass.stateAtom);
      if (dialHeading === null) return;
      const nextAngle = unwrapAngle(dialHeading, targetAngle);
      if (Math.abs(nextAngle - targetAngle) < MIN_TURN_DEG) return;
      targetAngle = nextAngle;
      Animated.timing(angle, {
        toValue: targetAngle,
        duration: isMotionReduced ? 0 : TURN_DURATION_MS,
        easing: Easing.linear,
        useNativeDriver: true,
      }).start();
    });
  }, [angle, store, compass, isMotionReduced]);

  return angle;
}
