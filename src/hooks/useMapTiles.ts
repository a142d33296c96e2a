import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** The native map has no tile-error event, so a timeout is the only sign of failure. */
const LOAD_TIMEOUT_MS = 10_000;

type TileStatus = 'loading' | 'loaded' | 'unavailable';

/** Whether the platform's map can draw tiles. A regained connection starts a new attempt. */
export function useMapTiles(): { tileStatus: TileStatus; markLoaded: () => void } {
  const { MapView, connectivity } = useServices().platform;
  const [tileStatus, setTileStatus] = useState<TileStatus>(MapView ? 'loading' : 'unavailable');

  useEffect(() => {
    if (!MapView) return;
    return connectivity.subscribe((isConnected) =>
      setTileStatus((status) => {
        if (!isConnected) return 'unavailable';
        return status === 'unavailable' ? 'loading' : status;
      }),
    );
  }, [MapView, connectivity]);

  useEffect(() => {
    if (tileStatus !== 'loading') return;
    const timer = setTimeout(() => setTileStatus('unavailable'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tileStatus]);

  return {
    tileStatus,
    markLoaded: () => setTileStatus((status) => (status === 'loading' ? 'loaded' : status)),
  };
}
