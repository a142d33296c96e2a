import { atom, type Atom } from 'jotai/vanilla';

import { createOrientationFilter } from '../../geomagnetism/orientationFilter';
import type { CompassState, Orientation } from '../../types/compass';
import type { CompassAccuracy } from '../../types/location';
import type { Unsubscribe } from '../../types/platform';
import type { CoreDependencies } from '../coreDependencies';
import type { PositionService } from '../position/positionService';
import { SENSOR_TIMEOUT_MS } from '../recording/fieldSampler';
import { computeCompassState, type CompassInputs } from './compassState';

/** Samples arrive at 50 Hz, but text that changes that often cannot be read. */
export const COMPASS_UPDATE_INTERVAL_MS = 100;

/** Beyond the 2° of the bubble, so that a hand that shakes at that limit causes one haptic. */
const HAPTIC_RESET_TILT_DEG = 4;

export interface Compass {
  stateAtom: Atom<CompassState>;
  /** Uses the sensors and the GPS until the returned function is called. */
  start(): Unsubscribe;
}

interface CompassDependencies extends CoreDependencies {
  position: PositionService;
}

type SensorInputs = Omit<CompassInputs, 'lastFix' | 'timeMs'>;

export function createCompass({ platform, store, position }: CompassDependencies): Compass {
  const stateAtom = atom(
    computeState({ orientation: null, isSensorSilent: false, systemAccuracy: null }),
  );

  function computeState(sensorInputs: SensorInputs): CompassState {
    const lastFix = store.get(position.lastFixAtom);
    return computeCompassState({ ...sensorInputs, lastFix, timeMs: platform.clock.getTimeMs() });
  }

  /** The system reports accuracy only with location access, which can change at any time. */
  function watchSystemAccuracy(listener: (accuracy: CompassAccuracy | null) => void): Unsubscribe {
    let stopWatch: Unsubscribe | undefined;

    function restartWatch(): void {
      stopWatch?.();
      listener(null);
      const isGranted = store.get(position.accessAtom)?.status === 'granted';
      stopWatch = isGranted ? platform.location.watchCompassAccuracy(listener) : undefined;
    }

    restartWatch();
    const stopObservingAccess = store.sub(position.accessAtom, restartWatch);
    return () => {
      stopObservingAccess();
      stopWatch?.();
    };
  }

  function playHapticOnLevel(): Unsubscribe {
    let wasTilted = false;
    return store.sub(stateAtom, () => {
      const { tilt, isLevel } = store.get(stateAtom);
      if (tilt > HAPTIC_RESET_TILT_DEG) wasTilted = true;
      if (wasTilted && isLevel) {
        wasTilted = false;
        platform.device.playHaptic('light');
      }
    });
  }

  function start(): Unsubscribe {
    const filter = createOrientationFilter();
    let orientation: Orientation | null = null;
    let systemAccuracy: CompassAccuracy | null = null;
    let silenceMs = 0;

    const updateTimer = setInterval(() => {
      silenceMs += COMPASS_UPDATE_INTERVAL_MS;
      const isSensorSilent = silenceMs > SENSOR_TIMEOUT_MS;
      // A frozen heading would look valid.
      if (isSensorSilent) orientation = null;
      store.set(stateAtom, computeState({ orientation, isSensorSilent, systemAccuracy }));
    }, COMPASS_UPDATE_INTERVAL_MS);

    const subscriptions = [
      platform.sensors.subscribe((sample) => {
        const estimate = filter.estimateOrientation(sample);
        if (!estimate) return;
        orientation = estimate;
        silenceMs = 0;
      }),
      // The other modes may locate by network only, and a navigator often has none.
      position.watchPosition('high'),
      watchSystemAccuracy((accuracy) => {
        systemAccuracy = accuracy;
      }),
      playHapticOnLevel(),
    ];

    return () => {
      clearInterval(updateTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { stateAtom, start };
}
