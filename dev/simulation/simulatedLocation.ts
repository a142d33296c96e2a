import type { LocationFix, LocationPermission } from '../../src/types/location';
import type { BackgroundTask, LocationProvider, Unsubscribe } from '../../src/types/platform';
import type { Scenario } from '../scenario';
import { computePhoneState, GROUND_ALTITUDE_M } from './phoneState';
import type { SimulatedClock } from './SimulatedClock';

const FIX_INTERVAL_MS = 1000;
const GPS_ACCURACY_M = 4;
const CELL_TOWER_ACCURACY_M = 1400;

function toPermission(state: Scenario['permission']): LocationPermission {
  return {
    status: state === 'approximate' ? 'granted' : state,
    canAskAgain: state !== 'denied',
    isApproximate: state === 'approximate',
  };
}

/** Null when the scenario has no fix. */
function createFix(scenario: Scenario, clock: SimulatedClock): LocationFix | null {
  const { permission, location } = scenario;
  if (toPermission(permission).status !== 'granted') return null;
  if (location === 'noFix' || location === 'servicesOff') return null;
  const isCoarse = permission === 'approximate' || location === 'inaccurate';
  return {
    ...computePhoneState(scenario, clock.getElapsedMs()).coordinates,
    timeMs: clock.getTimeMs(),
    altM: GROUND_ALTITUDE_M,
    horizAccM: isCoarse ? CELL_TOWER_ACCURACY_M : GPS_ACCURACY_M,
  };
}

export function createSimulatedLocation(
  scenario: Scenario,
  clock: SimulatedClock,
): LocationProvider {
  async function requestPermission(
    name: 'permission' | 'backgroundPermission',
  ): Promise<LocationPermission> {
    if (scenario[name] === 'undetermined') scenario[name] = 'granted';
    return toPermission(scenario[name]);
  }

  return {
    getForegroundPermission: async () => toPermission(scenario.permission),
    getBackgroundPermission: async () => toPermission(scenario.backgroundPermission),
    requestForegroundPermission: () => requestPermission('permission'),
    requestBackgroundPermission: () => requestPermission('backgroundPermission'),
    hasServicesEnabled: async () => scenario.location !== 'servicesOff',
    watchPosition: (_accuracyMode, listener) =>
      clock.subscribe(FIX_INTERVAL_MS, () => {
        const fix = createFix(scenario, clock);
        if (fix) listener(fix);
      }),
    watchCompassAccuracy: (listener) =>
      clock.subscribe(FIX_INTERVAL_MS, () => {
        if (scenario.compassAccuracy !== 'unknown') listener(scenario.compassAccuracy);
      }),
  };
}

export function createSimulatedBackgroundTask(
  scenario: Scenario,
  clock: SimulatedClock,
): BackgroundTask {
  let handleFix: ((fix: LocationFix) => Promise<void>) | undefined;
  let stopUpdates: Unsubscribe | undefined;
  return {
    define(handler) {
      handleFix = handler;
    },
    async start({ intervalMs }) {
      stopUpdates?.();
      stopUpdates = clock.subscribe(intervalMs, () => {
        const fix = createFix(scenario, clock);
        if (fix) void handleFix?.(fix);
      });
    },
    async stop() {
      stopUpdates?.();
    },
  };
}
