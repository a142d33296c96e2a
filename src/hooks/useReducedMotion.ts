import { atom, useAtomValue } from 'jotai';
import { AccessibilityInfo } from 'react-native';

const isMotionReducedAtom = atom(false);
isMotionReducedAtom.onMount = (setIsMotionReduced) => {
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
  const subscription = AccessibilityInfo.addEventListener(
    'reduceMotionChanged',
    setIsMotionReduced,
  );
  return () => subscription.remove();
};

export function useReducedMotion(): boolean {
  return useAtomValue(isMotionReducedAtom);
}
