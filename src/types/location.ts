/** WGS 84 degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export type AccuracyMode = 'high' | 'balanced' | 'low';

export interface LocationFix extends Coordinates {
  /** Unix time of the fix. */
  timeMs: number;
  /** Null when the operating system has no altitude. */
  altM: number | null;
  /** Null when the operating system reports no positive accuracy. */
  horizAccM: number | null;
}

export interface LocationPermission {
  status: 'undetermined' | 'granted' | 'denied';
  /** False when only the system settings can change a denial. */
  canAskAgain: boolean;
  /** True when the user granted only an approximate location. */
  isApproximate: boolean;
}

export type CompassAccuracy = 'high' | 'medium' | 'low' | 'unreliable';
