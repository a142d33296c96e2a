/** Replaces expo-location, following its LocationModule.kt, LocationTaskConsumer.kt and iOS module. */
import type { LocationObject, LocationOptions, LocationTaskOptions } from 'expo-location';
import { AppState, Platform } from 'react-native';

import { taskExecutors } from './expoTaskManager';

const IS_ANDROID = Platform.OS === 'android';

export const Accuracy = { Low: 2, Balanced: 3, High: 4 };

type PermissionStatus = 'undetermined' | 'granted' | 'denied';
type HeadingListener = (heading: { accuracy: number }) => void;

const createInitialState = () => ({
  foregroundStatus: 'granted' as PermissionStatus,
  backgroundStatus: 'granted' as PermissionStatus,
  isApproximate: false,
  positionWatches: new Map<(location: LocationObject) => void, LocationOptions>(),
  headingListeners: new Set<HeadingListener>(),
  task: null as { name: string; options: LocationTaskOptions } | null,
  isForegroundServiceRunning: false,
});

/** What the operating system holds. */
export const locationState = createInitialState();

export function resetLocation() {
  Object.assign(locationState, createInitialState());
  taskExecutors.clear();
}

function createResponse(status: PermissionStatus) {
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

function requireForegroundPermission() {
  if (locationState.foregroundStatus !== 'granted') throw new Error('ERR_LOCATION_UNAUTHORIZED');
}

export async function getForegroundPermissionsAsync() {
  const { foregroundStatus, isApproximate } = locationState;
  const details = IS_ANDROID
    ? { android: { accuracy: isApproximate ? 'coarse' : 'fine' } }
    : { ios: { accuracy: isApproximate ? 'reduced' : 'full' } };
  return { ...createResponse(foregroundStatus), ...details };
}

export async function getBackgroundPermissionsAsync() {
  return createResponse(locationState.backgroundStatus);
}

export async function requestForegroundPermissionsAsync() {
  if (locationState.foregroundStatus === 'undetermined') locationState.foregroundStatus = 'granted';
  return getForegroundPermissionsAsync();
}

export async function requestBackgroundPermissionsAsync() {
  if (locationState.backgroundStatus === 'undetermined') locationState.backgroundStatus = 'granted';
  return getBackgroundPermissionsAsync();
}

export async function hasServicesEnabledAsync() {
  return true;
}

export function createLocation(coords: Partial<LocationObject['coords']> = {}): LocationObject {
  return {
    timestamp: Date.now(),
    coords: {
      latitude: 40,
      longitude: -105,
      altitude: 274,
      accuracy: 4,
      altitudeAccuracy: 8,
      heading: null,
      speed: null,
      ...coords,
    },
  };
}

export async function watchPositionAsync(
  options: LocationOptions,
  listener: (location: LocationObject) => void,
) {
  requireForegroundPermission();
  locationState.positionWatches.set(listener, options);
  return { remove: () => void locationState.positionWatches.delete(listener) };
}

/** The phone is stationary, so Android delivers only to watches with a distance of 0. */
export function emitPosition(location = createLocation()) {
  locationState.positionWatches.forEach(({ distanceInterval }, listener) => {
    if (!IS_ANDROID || distanceInterval === 0) listener(location);
  });
}

/** Android keeps only the newest watch, and checks the permission on removal instead of here. */
export async function watchHeadingAsync(listener: HeadingListener) {
  if (IS_ANDROID) locationState.headingListeners.clear();
  else requireForegroundPermission();
  locationState.headingListeners.add(listener);
  return {
    remove() {
      if (IS_ANDROID) requireForegroundPermission();
      locationState.headingListeners.delete(listener);
    },
  };
}

export function emitHeadingAccuracy(accuracy: number) {
  locationState.headingListeners.forEach((listener) => listener({ accuracy }));
}

/** Does not check the background permission. */
export async function startLocationUpdatesAsync(name: string, options: LocationTaskOptions) {
  requireForegroundPermission();
  if (IS_ANDROID && options.foregroundService && AppState.currentState !== 'active') {
    throw new Error('ERR_FOREGROUND_SERVICE_START_NOT_ALLOWED');
  }
  locationState.task = { name, options };
  locationState.isForegroundServiceRunning = IS_ANDROID && options.foregroundService !== undefined;
}

export async function hasStartedLocationUpdatesAsync(name: string) {
  return locationState.task?.name === name;
}

export async function stopLocationUpdatesAsync(name: string) {
  if (locationState.task?.name !== name) throw new Error(`Task not found: name=${name}`);
  locationState.task = null;
  locationState.isForegroundServiceRunning = false;
}

/** A new process restores the task from JSON, where `timeInterval` is no longer a Kotlin Long. */
export function restoreTaskInNewProcess() {
  taskExecutors.clear();
  if (locationState.task) locationState.task.options.timeInterval = undefined;
}

/** Null when fixes arrive at the system's own rate. */
export function getTaskIntervalMs() {
  return (IS_ANDROID && locationState.task?.options.timeInterval) || null;
}

/** Resolves when the task has finished. */
export async function executeTask(
  data: { locations: LocationObject[] } | null = { locations: [createLocation()] },
) {
  if (!locationState.task) return;
  const executor = taskExecutors.get(locationState.task.name);
  if (!executor) throw new Error(`Task is not defined: name=${locationState.task.name}`);
  await executor({ data, error: data ? null : { code: 0, message: 'kCLErrorLocationUnknown' } });
}
