import type { FilteredField } from '../../geomagnetism/intervalFilter';
import type { AccuracyMode } from '../../types/location';
import type { NewReading } from '../../types/session';
import type { CoreDependencies } from '../coreDependencies';
import type { PositionService } from '../position/positionService';
import { createReading, type ReadingContext } from './createReading';
import { createFieldSampler } from './fieldSampler';

export interface ReadingWatch {
  /** Reports the interval in progress now, if it is long enough. */
  finishInterval(): void;
  stop(): void;
}

/** Runs the sensors and the GPS, and calls `listener` with one reading for each interval. */
export function watchReadings(
  { platform, store, position }: CoreDependencies & { position: PositionService },
  { intervalMs, accuracyMode }: { intervalMs: number; accuracyMode: AccuracyMode },
  listener: (reading: NewReading) => void,
): ReadingWatch {
  const sampler = createFieldSampler(intervalMs);
  // The sample that completes an interval can arrive after a long gap, so a reading takes its time
  // and position from the previous sample.
  let previousSampleContext = readContext();

  function readContext(): ReadingContext {
    const fix = store.get(position.lastFixAtom);
    return { fix, accuracyMode, timeMs: platform.clock.getTimeMs() };
  }

  function reportField(field: FilteredField | null): void {
    if (field) listener(createReading(field, previousSampleContext));
  }

  function finishInterval(): void {
    reportField(sampler.finishInterval());
  }

  const subscriptions = [
    position.watchPosition(accuracyMode),
    platform.sensors.subscribe((sample) => {
      reportField(sampler.addSample(sample));
      previousSampleContext = readContext();
    }),
    // Sample timestamps can pause while the phone sleeps, and would then hide the suspension.
    platform.lifecycle.subscribe(finishInterval),
  ];

  return { finishInterval, stop: () => subscriptions.forEach((unsubscribe) => unsubscribe()) };
}
