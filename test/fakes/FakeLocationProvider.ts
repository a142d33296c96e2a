import type {
  AccuracyMode,
  CompassAccuracy,
  LocationFix,
  LocationPermission,
} from '../../src/types/location';
import type { Clock, LocationProvider } from '../../src/types/platform';

const UPDATE_INTERVAL_MS = 1000;

export const GRANTED: LocationPermission = {
  status: 'granted',
  canAskAgain: true,
  isApproximate: false,
};
export const UNDETERMINED: LocationPermission = { ...GRANTED, status: 'undetermined' };
export const DENIED: LocationPermission = { ...GRANTED, status: 'denied', canAskAgain: false };

/** Reports `position` and `compassAccuracy` at once and then every second. */
export class FakeLocationProvider implements LocationProvider {
  foregroundPermission = GRANTED;
  backgroundPermission = UNDETERMINED;
  /** What the user answers to the system's prompts. */
  foregroundResponse = GRANTED;
  backgroundResponse = GRANTED;
  permissionRequestCount = 0;
  areServicesEnabled = true;
  /** Null delivers no fix. */
  position: Omit<LocationFix, 'timeMs'> | null = { lat: 40, lon: -105, altM: 274, horizAccM: 4 };
  /** Null delivers no accuracy. */
  compassAccuracy: CompassAccuracy | null = 'high';
  /** The accuracy mode of each active position watch. */
  readonly watchedAccuracyModes: AccuracyMode[] = [];
  compassWatchCount = 0;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getForegroundPermission() {
    return this.foregroundPermission;
  }

  async requestForegroundPermission() {
    this.permissionRequestCount++;
    if (this.foregroundPermission.status !== 'granted' && this.foregroundPermission.canAskAgain) {
      this.foregroundPermission = this.foregroundResponse;
    }
    return this.foregroundPermission;
  }

  async getBackgroundPermission() {
    return this.backgroundPermission;
  }

  async requestBackgroundPermission() {
    this.permissionRequestCount++;
    this.backgroundPermission = this.backgroundResponse;
    return this.backgroundPermission;
  }

  async hasServicesEnabled() {
    return this.areServicesEnabled;
  }

  watchPosition(accuracyMode: AccuracyMode, listener: (fix: LocationFix) => void) {
    this.watchedAccuracyModes.push(accuracyMode);
    const stopUpdates = this.startUpdates(() => {
      if (this.position && this.areServicesEnabled) {
        listener({ ...this.position, timeMs: this.clock.getTimeMs() });
      }
    });
    return () => {
      stopUpdates();
      this.watchedAccuracyModes.splice(this.watchedAccuracyModes.indexOf(accuracyMode), 1);
    };
  }

  watchCompassAccuracy(listener: (accuracy: CompassAccuracy) => void) {
    this.compassWatchCount++;
    const stopUpdates = this.startUpdates(() => {
      if (this.compassAccuracy) listener(this.compassAccuracy);
    });
    return () => {
      stopUpdates();
      this.compassWatchCount--;
    };
  }

  private startUpdates(emitUpdate: () => void) {
    const emitIfPermitted = () => {
      if (this.foregroundPermission.status === 'granted') emitUpdate();
    };
    const firstTimer = setTimeout(emitIfPermitted, 0);
    const repeatTimer = setInterval(emitIfPermitted, UPDATE_INTERVAL_MS);
    return () => {
      clearTimeout(firstTimer);
      clearInterval(repeatTimer);
    };
  }
}
