import { atom, type Atom } from 'jotai/vanilla';

import type { AccuracyMode, LocationFix, LocationPermission } from '../../types/location';
import type { Unsubscribe } from '../../types/platform';
import type { CoreDependencies } from '../coreDependencies';
import { isFixCurrent } from './fixRules';
import { createLastFixCache } from './lastFixCache';
import { watchFixes } from './watchFixes';

/** A receiver without network assistance needs about this long for its first fix. */
export const LOCATE_TIMEOUT_MS = 30_000;

/** Android's quick settings switch location services without any event reaching the app. */
export const ACCESS_POLL_INTERVAL_MS = 5000;

const MODES_BY_DESCENDING_ACCURACY: AccuracyMode[] = ['high', 'balanced', 'low'];

export interface LocationAccess extends LocationPermission {
  areServicesEnabled: boolean;
}

export type LocateResult =
  | { status: 'located'; fix: LocationFix }
  | { status: 'denied'; canAskAgain: boolean }
  | { status: 'servicesOff' }
  | { status: 'timeout' };

export interface PositionService {
  /** Null until first read. Kept up to date while the position is watched. */
  accessAtom: Atom<LocationAccess | null>;
  /** The newest fix, of any age and accuracy; see `fixRules`. It survives a restart. */
  lastFixAtom: Atom<LocationFix | null>;
  /** Shows the system prompt where one can still be shown. */
  requestAccess(): Promise<LocationAccess>;
  /** Feeds `lastFixAtom` while any caller is subscribed and access allows. Never prompts. */
  watchPosition(accuracyMode: AccuracyMode): Unsubscribe;
  /** One fresh fix for "Locate me". Prompts for permission if needed, and times out. */
  locate(): Promise<LocateResult>;
  clearLastFix(): Promise<void>;
}

export function createPositionService(dependencies: CoreDependencies): PositionService {
  const { platform, store } = dependencies;
  const { location, lifecycle, clock } = platform;
  const { lastFixAtom, loadFix, setFix, clearFix } = createLastFixCache(dependencies);
  const accessAtom = atom<LocationAccess | null>(null);
  const subscriptions = new Set<{ accuracyMode: AccuracyMode }>();
  /** All subscriptions share one system watch, in the most accurate of their modes. */
  let systemWatch: { accuracyMode: AccuracyMode; stop: Unsubscribe } | undefined;
  let stopMonitoringAccess: Unsubscribe | undefined;

  function stopSystemWatch(): void {
    systemWatch?.stop();
    systemWatch = undefined;
  }

  function updateSystemWatch(): void {
    const access = store.get(accessAtom);
    const canWatch = access?.status === 'granted' && access.areServicesEnabled;
    const requestedModes = canWatch ? [...subscriptions].map((entry) => entry.accuracyMode) : [];
    const accuracyMode = MODES_BY_DESCENDING_ACCURACY.find((mode) => requestedModes.includes(mode));
    if (accuracyMode === systemWatch?.accuracyMode) return;
    stopSystemWatch();
    if (accuracyMode) {
      systemWatch = { accuracyMode, stop: watchFixes(platform, accuracyMode, setFix) };
    }
  }

  async function refreshAccess(): Promise<LocationAccess> {
    const permission = await location.getForegroundPermission();
    const access = { ...permission, areServicesEnabled: await location.hasServicesEnabled() };
    const hasChanged = JSON.stringify(access) !== JSON.stringify(store.get(accessAtom));
    if (hasChanged) store.set(accessAtom, access);
    updateSystemWatch();
    return access;
  }

  function monitorAccess(): Unsubscribe {
    const pollTimer = setInterval(() => void refreshAccess(), ACCESS_POLL_INTERVAL_MS);
    const stopObservingLifecycle = lifecycle.subscribe((isActive) => {
      if (!isActive) return;
      // The first fix after a suspension can be a cached one, which only a new watch accounts for.
      stopSystemWatch();
      void refreshAccess();
    });
    return () => {
      clearInterval(pollTimer);
      stopObservingLifecycle();
    };
  }

  async function requestAccess(): Promise<LocationAccess> {
    const { status, canAskAgain } = await location.getForegroundPermission();
    if (status !== 'granted' && canAskAgain) await location.requestForegroundPermission();
    return refreshAccess();
  }

  function watchPosition(accuracyMode: AccuracyMode): Unsubscribe {
    const subscription = { accuracyMode };
    if (subscriptions.size === 0) stopMonitoringAccess = monitorAccess();
    subscriptions.add(subscription);
    void loadFix();
    void refreshAccess();
    return () => {
      subscriptions.delete(subscription);
      if (subscriptions.size === 0) stopMonitoringAccess?.();
      updateSystemWatch();
    };
  }

  function waitForCurrentFix(): Promise<LocateResult> {
    return new Promise((resolve) => {
      const stopWatching = watchPosition('high');
      const timeoutTimer = setTimeout(() => settle({ status: 'timeout' }), LOCATE_TIMEOUT_MS);
      const stopObservingFixes = store.sub(lastFixAtom, () => {
        const fix = store.get(lastFixAtom);
        if (fix && isFixCurrent(fix, clock.getTimeMs())) settle({ status: 'located', fix });
      });

      function settle(result: LocateResult): void {
        clearTimeout(timeoutTimer);
        stopObservingFixes();
        stopWatching();
        resolve(result);
      }
    });
  }

  async function locate(): Promise<LocateResult> {
    // iOS reports the permission as denied while location services are off.
    if (!(await location.hasServicesEnabled())) return { status: 'servicesOff' };
    const { status, canAskAgain } = await requestAccess();
    return status === 'granted' ? waitForCurrentFix() : { status: 'denied', canAskAgain };
  }

  return { accessAtom, lastFixAtom, requestAccess, watchPosition, locate, clearLastFix: clearFix };
}
