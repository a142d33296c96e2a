import type { Services } from '../src/services/createServices';
import type { SimulatedPhone } from './simulation/simulatedPhone';

export interface Simulator extends SimulatedPhone {
  services: Services;
  /** Mounts the app anew on the same stored data, as after the process was killed. */
  restartApp(): void;
}

declare global {
  /** Controls the simulated phone from the browser's console and from screenshot scenes. */
  var simulator: Simulator;
}
