import { createIdealSample, type Attitude } from '../../dev/simulation/attitude';
import type { Vector3 } from '../../src/types/geomagnetism';
import type { Sensors, SensorSample } from '../../src/types/platform';

/** Emits ideal samples at 50 Hz as Jest's timers advance. */
export class FakeSensors implements Sensors {
  hasMagnetometer = true;
  /** Applies to later subscriptions. */
  sampleIntervalMs = 20;
  /** While true, timestamps advance and no sample arrives, as in a suspended app. */
  isSuspended = false;
  /** North-east-down, in nT, with north being magnetic north. F is 52,000. */
  field: Vector3 = { x: 20_000, y: 0, z: 48_000 };
  attitude: Attitude = { heading: 0, pitch: 0, roll: 0 };
  /** Adds noise, bias or faults to each ideal sample. */
  transformSample = (sample: SensorSample) => sample;
  private readonly timers = new Set<ReturnType<typeof setInterval>>();

  get listenerCount() {
    return this.timers.size;
  }

  async isAvailable() {
    return this.hasMagnetometer;
  }

  subscribe(listener: (sample: SensorSample) => void) {
    const timer = setInterval(() => {
      if (this.isSuspended || !this.hasMagnetometer) return;
      const sample = createIdealSample(performance.now(), this.field, this.attitude);
      listener(this.transformSample(sample));
    }, this.sampleIntervalMs);
    this.timers.add(timer);
    return () => {
      clearInterval(timer);
      this.timers.delete(timer);
    };
  }
}
