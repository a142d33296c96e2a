import type { FilteredField } from '../../geomagnetism/intervalFilter';
import type { Sensors } from '../../types/platform';
import { createFieldSampler } from '../recording/fieldSampler';

const BURST_DURATION_MS = 2000;
export const BURST_TIMEOUT_MS = 5000;

/**
 * Filters a short run of samples like one interval of a recording. The samples' timestamps end the
 * burst, and the timer only bounds it. Resolves with null when too few samples arrive.
 */
export function measureBurst(sensors: Sensors): Promise<FilteredField | null> {
  const sampler = createFieldSampler(BURST_DURATION_MS);

  return new Promise((resolve) => {
    const timeoutTimer = setTimeout(() => finishBurst(sampler.finishInterval()), BURST_TIMEOUT_MS);
    const unsubscribe = sensors.subscribe((sample) => {
      const field = sampler.addSample(sample);
      if (field) finishBurst(field);
    });

    function finishBurst(field: FilteredField | null): void {
      clearTimeout(timeoutTimer);
      unsubscribe();
      resolve(field);
    }
  });
}
