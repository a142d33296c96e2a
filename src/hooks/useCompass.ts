import { atom, useAtomValue } from 'jotai';
import { useEffect, useMemo } from 'react';

import type { CompassState } from '../types/compass';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/** Runs the compass while the calling screen is active. */
export function useActiveCompass(): void {
  const { compass } = useServices();
  const isScreenActive = useIsScreenActive();
  useEffect(() => (isScreenActive ? compass.start() : undefined), [compass, isScreenActive]);
}

/** Returns one member of the state, and re-renders the caller only when that member changes. */
export function useCompassValue<Key extends keyof CompassState>(key: Key): CompassState[Key] {
  const { stateAtom } = useServices().compass;
  return useAtomValue(useMemo(() => atom((get) => get(stateAtom)[key]), [stateAtom, key]));
}
