import { Accuracy, type LocationObject } from 'expo-location';

import type { AccuracyMode, LocationFix } from '../types/location';

export const NATIVE_ACCURACIES: Record<AccuracyMode, Accuracy> = {
  high: Accuracy.High,
  balanced: Accuracy.Balanced,
  low: Accuracy.Low,
};

/** For a value that it lacks, Android reports an accuracy of 0 and iOS a negative one. */
function isKnownAccuracy(accuracyM: number | null): boolean {
  return accuracyM !== null && accuracyM > 0;
}

export function convertLocation({ coords, timestamp }: LocationObject): LocationFix {
  return {
    // iOS reports fractions of a millisecond.
    timeMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    altM: isKnownAccuracy(coords.altitudeAccuracy) ? coords.altitude : null,
    horizAccM: isKnownAccuracy(coords.accuracy) ? coords.accuracy : null,
  };
}
