import { useAtomValue } from 'jotai';
import { useEffect } from 'react';

import type { SpaceWeatherState } from '../services/space-weather/spaceWeatherService';
import { useIsScreenActive } from './useIsScreenActive';
import { useServices } from './useServices';

/** Keeps the Kp value up to date while the calling screen is active. */
export function useSpaceWeather(): SpaceWeatherState {
  const { spaceWeather } = useServices();
  const isScreenActive = useIsScreenActive();
  useEffect(
    () => (isScreenActive ? spaceWeather.watchKp() : undefined),
    [spaceWeather, isScreenActive],
  );
  return useAtomValue(spaceWeather.stateAtom);
}
