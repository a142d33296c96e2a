import { useEffect, useState } from 'react';

import type { CrowdResult } from '../services/crowd/crowdService';
import type { MapBounds } from '../types/map';
import { useServices } from './useServices';

export const CROWD_DEBOUNCE_MS = 400;

interface CrowdState extends CrowdResult {
  /** The request that `status` answers. Null before the first answer. */
  settledRequest: { bounds: MapBounds; attemptCount: number } | null;
}

export interface CrowdPoints extends CrowdResult {
  isLoading: boolean;
  /** False until the first request has ended. */
  hasSettled: boolean;
  retry: () => void;
}

/** The points of the visible area: the cached ones first, then the server's. */
export function useCrowdPoints(bounds: MapBounds | null): CrowdPoints {
  const { crowd, platform } = useServices();
  const [state, setState] = useState<CrowdState>({
    status: 'fresh',
    points: [],
    settledRequest: null,
  });
  const [attemptCount, setAttemptCount] = useState(0);
  const retry = (): void => setAttemptCount((count) => count + 1);

  useEffect(() => {
    if (!bounds) return;
    const controller = new AbortController();
    const { signal } = controller;
    const debounceTimer = setTimeout(async () => {
      const points = await crowd.readCachedPoints(bounds);
      if (!signal.aborted) setState((current) => ({ ...current, points }));
      const result = await crowd.fetchPoints(bounds, signal);
      if (!signal.aborted) setState({ ...result, settledRequest: { bounds, attemptCount } });
    }, CROWD_DEBOUNCE_MS);
    return () => {
      clearTimeout(debounceTimer);
      controller.abort();
    };
  }, [crowd, bounds, attemptCount]);

  useEffect(() => {
    let wasConnected = true;
    return platform.connectivity.subscribe((isConnected) => {
      if (isConnected && !wasConnected) retry();
      wasConnected = isConnected;
    });
  }, [platform]);

  const { status, points, settledRequest } = state;
  return {
    status,
    points,
    isLoading: settledRequest?.bounds !== bounds || settledRequest?.attemptCount !== attemptCount,
    hasSettled: settledRequest !== null,
    retry,
  };
}
