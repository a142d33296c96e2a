import { kpResponseSchema } from '@isogon/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { atom, type Atom } from 'jotai/vanilla';
import { z } from 'zod';

import type { Unsubscribe } from '../../types/platform';
import type { CoreDependencies } from '../coreDependencies';

export const SPACE_WEATHER_KEY = 'spaceWeather';
export const KP_REFRESH_INTERVAL_MS = 5 * millisecondsInMinute;

const spaceWeatherSchema = kpResponseSchema.extend({ fetchedAt: z.iso.datetime() });

export type SpaceWeather = z.infer<typeof spaceWeatherSchema>;

export interface SpaceWeatherState {
  /** The newest value received, in this launch or an earlier one. */
  spaceWeather: SpaceWeather | null;
  hasLastRequestFailed: boolean;
  isRefreshing: boolean;
}

export interface SpaceWeatherService {
  stateAtom: Atom<SpaceWeatherState>;
  /** Never rejects. Does nothing while a refresh is in progress. */
  refreshKp(): Promise<void>;
  /** Refreshes at once, at an interval, and when the phone goes online or offline. */
  watchKp(): Unsubscribe;
}

export function createSpaceWeatherService({
  platform,
  store,
  records,
}: CoreDependencies): SpaceWeatherService {
  const stateAtom = atom<SpaceWeatherState>({
    spaceWeather: null,
    hasLastRequestFailed: false,
    isRefreshing: false,
  });

  function updateState(changes: Partial<SpaceWeatherState>): void {
    store.set(stateAtom, (state) => ({ ...state, ...changes }));
  }

  async function loadCache(): Promise<void> {
    if (store.get(stateAtom).spaceWeather) return;
    const result = await records.readRecord(SPACE_WEATHER_KEY, spaceWeatherSchema);
    if (result.status === 'found') updateState({ spaceWeather: result.value });
  }

  async function refreshKp(): Promise<void> {
    if (store.get(stateAtom).isRefreshing) return;
    updateState({ isRefreshing: true });
    await loadCache();

    const result = await platform.backend.fetchKp();
    if (result.status !== 'ok') {
      updateState({ hasLastRequestFailed: true, isRefreshing: false });
      return;
    }
    const spaceWeather = {
      // The feed has thirds, and NOAA counts 4.67 as 5. The API's contract allows either form.
      kp: Math.round(result.value.kp),
      issuedAt: result.value.issuedAt,
      fetchedAt: new Date(platform.clock.getTimeMs()).toISOString(),
    };
    updateState({ spaceWeather, hasLastRequestFailed: false, isRefreshing: false });
    // The record is a cache: after a failure the value stays in memory and the next refresh retries.
    await records.writeRecord(SPACE_WEATHER_KEY, spaceWeather).catch(() => undefined);
  }

  function watchKp(): Unsubscribe {
    void refreshKp();
    const refreshTimer = setInterval(() => void refreshKp(), KP_REFRESH_INTERVAL_MS);
    const stopObservingConnectivity = platform.connectivity.subscribe(() => void refreshKp());
    return () => {
      clearInterval(refreshTimer);
      stopObservingConnectivity();
    };
  }

  return { stateAtom, refreshKp, watchKp };
}
