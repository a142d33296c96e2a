import { createServices, type Services } from '../../src/services/createServices';
import type { Reading } from '../../src/types/session';
import type { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import { createFakePlatform } from '../fakes/createFakePlatform';

/** The services of a new process, on an empty store or on the one of an earlier process. */
export function launchServices(keyValueStore?: FakeKeyValueStore) {
  const platform = createFakePlatform(keyValueStore);
  return { ...createServices(platform), platform };
}

export type LaunchedServices = ReturnType<typeof launchServices>;

/** Starts a new process on a copy of the store, and runs the recovery of a launch. */
export async function restartServices({ platform }: LaunchedServices) {
  const services = launchServices(platform.keyValueStore.clone());
  await services.sessions.closeInterruptedSessions();
  return services;
}

export async function readAllReadings({ sessions }: Services, sessionId: string) {
  const readings: Reading[] = [];
  await sessions.streamReadings(sessionId, (chunk) => void readings.push(...chunk));
  return readings;
}

export const FAULT_KINDS = ['stopWritesAfter', 'failOneWriteAfter'] as const;

export interface FaultRun<Result> {
  outcome: PromiseSettledResult<Result>;
  /** The process that met the fault. */
  services: LaunchedServices;
  /** The next process, after its recovery. */
  restartedServices: LaunchedServices;
}

/** Runs `operation` once for each of its writes, on a copy of `initialStore` with a fault there. */
export async function runWithFaultAtEachWrite<Result>(
  initialStore: FakeKeyValueStore,
  faultKind: (typeof FAULT_KINDS)[number],
  operation: (services: LaunchedServices) => Promise<Result>,
) {
  const faultlessStore = initialStore.clone();
  await operation(launchServices(faultlessStore));
  if (faultlessStore.writeCount === 0) throw new Error('operation made no write');

  const runs: FaultRun<Result>[] = [];
  for (let writeIndex = 0; writeIndex < faultlessStore.writeCount; writeIndex++) {
    const services = launchServices(initialStore.clone());
    services.platform.keyValueStore[faultKind](writeIndex);
    const [outcome] = await Promise.allSettled([operation(services)]);
    runs.push({ outcome, services, restartedServices: await restartServices(services) });
  }
  return runs;
}
