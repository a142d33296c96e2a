import type { CrowdPoint } from '@isogon/contract';
import { create } from 'axios';

import { computeCurrentModelField } from '../../src/geomagnetism/currentModel';
import { createBackendClient } from '../../src/services/backend/backendClient';
import type { BackendClient, BackendResult } from '../../src/types/backend';
import type { MapBounds } from '../../src/types/map';
import type { Clock } from '../../src/types/platform';
import { normalizeBearing, normalizeSignedAngle } from '../../src/utils/angles';
import type { Scenario } from '../scenario';
import { createRandom } from './random';

const KP_INTERVAL_MS = 3 * 60 * 60 * 1000;
const CROWD_GRID_SIZE = 18;
const CROWD_CELL_OCCUPANCY = 0.4;
const CRUSTAL_FIELD_NT = 300;

function createCrowdPoints(bounds: MapBounds, timeMs: number): CrowdPoint[] {
  const random = createRandom(1);
  const latitudeStep = (bounds.maxLat - bounds.minLat) / CROWD_GRID_SIZE;
  const longitudeStep = (normalizeBearing(bounds.maxLon - bounds.minLon) || 360) / CROWD_GRID_SIZE;
  const t = `${new Date(timeMs).toISOString().slice(0, 10)}T00:00:00Z`;
  return Array.from({ length: CROWD_GRID_SIZE ** 2 }, (_, index) => index)
    .filter(() => random.nextUniform() < CROWD_CELL_OCCUPANCY)
    .map((index) => {
      const lat = bounds.minLat + (Math.floor(index / CROWD_GRID_SIZE) + 0.5) * latitudeStep;
      const lon = normalizeSignedAngle(
        bounds.minLon + ((index % CROWD_GRID_SIZE) + 0.5) * longitudeStep,
      );
      const { fieldElements } = computeCurrentModelField({ lat, lon, altM: 0 }, timeMs);
      const z = fieldElements.z + CRUSTAL_FIELD_NT * random.nextGaussian();
      return { lat, lon, t, z, h: fieldElements.h, f: Math.hypot(z, fieldElements.h) };
    });
}

/** Calls the real API, or answers in the page, as `scenario.network` and `scenario.backend` say. */
export function createSimulatedBackend(scenario: Scenario, clock: Clock): BackendClient {
  const server = createBackendClient(
    create({ baseURL: scenario.apiUrl ?? process.env.EXPO_PUBLIC_API_URL }),
  );

  async function routeRequest<Value>(
    sendToServer: () => Promise<BackendResult<Value>>,
    createValue: () => Value,
    signal?: AbortSignal,
  ): Promise<BackendResult<Value>> {
    if (scenario.network === 'offline') return { status: 'unavailable' };
    if (scenario.backend === 'server') return sendToServer();
    if (scenario.backend === 'ok') return { status: 'ok', value: createValue() };
    if (scenario.backend !== 'pending') return { status: scenario.backend };
    await new Promise((resolve) => signal?.addEventListener('abort', resolve));
    return { status: 'unavailable' };
  }

  return {
    shareReadings: (request, signal) =>
      routeRequest(
        () => server.shareReadings(request, signal),
        () => ({ accepted: request.readings.length }),
        signal,
      ),
    fetchCrowdPoints: (bounds, signal) =>
      routeRequest(
        () => server.fetchCrowdPoints(bounds, signal),
        () => createCrowdPoints(bounds, clock.getTimeMs()),
        signal,
      ),
    fetchKp: () =>
      routeRequest(server.fetchKp, () => {
        const previousIntervalIndex = Math.floor(clock.getTimeMs() / KP_INTERVAL_MS) - 1;
        const issuedAt = new Date(previousIntervalIndex * KP_INTERVAL_MS).toISOString();
        return { kp: scenario.kp, issuedAt };
      }),
  };
}
