import { useIsFocused } from '@react-navigation/native';
import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { SENSOR_TIMEOUT_MS } from '../services/recording/fieldSampler';
import { watchReadings } from '../services/recording/watchReadings';
import type { AccuracyMode } from '../types/location';
import type { NewReading } from '../types/session';
import { createWatchdog } from '../utils/createWatchdog';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** Independent of the recording interval, which can be a minute long. */
export const LIVE_INTERVAL_MS = 500;
export const TRACE_DURATION_MS = 60_000;

/** The readings of the last `TRACE_DURATION_MS`, oldest first. They are never stored. */
export const liveReadingsAtom = atom<NewReading[]>([]);
export const isSensorSilentAtom = atom(false);
export const latestReadingAtom = atom((get) =>
  get(isSensorSilentAtom) ? null : (get(liveReadingsAtom).at(-1) ?? null),
);

const addReadingAtom = atom(null, (get, set, reading: NewReading) => {
  // The lower bound drops what lies in the future after the clock was set back.
  const recentReadings = get(liveReadingsAtom).filter(({ timeMs }) => {
    const ageMs = reading.timeMs - timeMs;
    return ageMs >= 0 && ageMs <= TRACE_DURATION_MS;
  });
  set(liveReadingsAtom, [...recentReadings, reading]);
  set(isSensorSilentAtom, false);
});

/** A recording keeps the mode that it started with. */
export function useActiveAccuracyMode(): AccuracyMode {
  const sessionAccuracyMode = useAtomValue(useServices().recorder.activeAccuracyModeAtom);
  const { accuracyMode } = useSettings();
  return sessionAccuracyMode ?? accuracyMode;
}

/**
 * Feeds the atoms above while the screen has focus or a recording runs. It pauses with the app, so
 * that a suspension is not mistaken for a silent sensor.
 */
export function useLiveReadings(): void {
  const services = useServices();
  const addReading = useSetAtom(addReadingAtom);
  const setIsSensorSilent = useSetAtom(isSensorSilentAtom);
  const accuracyMode = useActiveAccuracyMode();
  const isRecording = useAtomValue(services.recorder.isRecordingAtom);
  const isAppActive = useIsAppActive();
  const isEnabled = (useIsFocused() || isRecording) && isAppActive;

  useEffect(() => {
    if (!isEnabled) return;
    const watchdog = createWatchdog(SENSOR_TIMEOUT_MS, () => setIsSensorSilent(true));
    const options = { intervalMs: LIVE_INTERVAL_MS, accuracyMode };
    const readingWatch = watchReadings(services, options, (reading) => {
      watchdog.reset();
      addReading(reading);
    });
    return () => {
      watchdog.stop();
      readingWatch.stop();
    };
  }, [services, isEnabled, accuracyMode, addReading, setIsSensorSilent]);
}
