import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** True while the screen has focus and the app is in the foreground: when it may use sensors. */
export function useIsScreenActive(): boolean {
  const { lifecycle } = useServices().platform;
  const isAppActive = useSyncExternalStore(lifecycle.subscribe, lifecycle.isActive);
  const isFocused = useIsFocused();
  return isAppActive && isFocused;
}
