import { useSyncExternalStore } from 'react';

import { useServices } from './useServices';

/** True while the app is in the foreground. */
export function useIsAppActive(): boolean {
  const { lifecycle } = useServices().platform;
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isActive);
}
