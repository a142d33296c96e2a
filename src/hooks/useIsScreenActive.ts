import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from './useIsAppActive';

/** True while the screen has focus and the app is in the foreground: when it may use sensors. */
export function useIsScreenActive(): boolean {
  const isAppActive = useIsAppActive();
  const isFocused = useIsFocused();
  return isAppActive && isFocused;
}
