import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Platform } from '../../src/types/platform';
import { createEmitter } from '../../src/utils/createEmitter';
import type { Scenario } from '../scenario';
import { createSimulatedBackend } from './simulatedBackend';
import { SimulatedClock } from './SimulatedClock';
import { SimulatedDatePicker } from './SimulatedDatePicker';
import { createSimulatedFileExporter } from './simulatedFileExporter';
import { SimulatedKeyValueStore } from './SimulatedKeyValueStore';
import { createSimulatedBackgroundTask, createSimulatedLocation } from './simulatedLocation';
import { createSimulatedSensors } from './simulatedSensors';

export interface SimulatedPhone {
  platform: Platform;
  clock: SimulatedClock;
  /** In use unless the scenario stores data in the browser. */
  memoryStore: SimulatedKeyValueStore;
  updateScenario(changes: Partial<Scenario>): void;
}

export function createSimulatedPhone(initialScenario: Scenario): SimulatedPhone {
  // Every simulator reads this object at each event, so a change takes effect at once.
  const scenario = { ...initialScenario };
  const clock = new SimulatedClock(scenario.time ? Date.parse(scenario.time) : Date.now());
  const connectivityEmitter = createEmitter<boolean>();
  const lifecycleEmitter = createEmitter<boolean>();
  const memoryStore = new SimulatedKeyValueStore();
  // The browser's storage holds only about 5 MB, which demo data can exceed.
  const usesBrowserStorage = scenario.storage === 'browser' && scenario.data === 'none';

  const browserFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions();

  const platform: Platform = {
    sensors: createSimulatedSensors(scenario, clock),
    location: createSimulatedLocation(scenario, clock),
    backgroundTask: createSimulatedBackgroundTask(scenario, clock),
    keyValueStore: usesBrowserStorage ? AsyncStorage : memoryStore,
    fileExporter: createSimulatedFileExporter(),
    connectivity: {
      subscribe(listener) {
        listener(scenario.network === 'online');
        return connectivityEmitter.subscribe(listener);
      },
    },
    lifecycle: {
      isActive: () => scenario.appState === 'active',
      subscribe: lifecycleEmitter.subscribe,
    },
    clock,
    device: {
      locale: browserFormat.locale,
      uses24HourClock: !browserFormat.hour12,
      playHaptic: () => {},
      setKeepAwake: () => {},
      openSystemSettings: () => console.info('A phone would open its system settings now.'),
    },
    generateId: () => crypto.randomUUID(),
    backend: createSimulatedBackend(scenario, clock),
    MapView: null,
    datePicker: { presentation: 'inline', Component: SimulatedDatePicker },
  };

  function updateScenario(changes: Partial<Scenario>): void {
    Object.assign(scenario, changes);
    if (changes.network) connectivityEmitter.emit(changes.network === 'online');
    if (changes.appState) lifecycleEmitter.emit(changes.appState === 'active');
  }

  return { platform, clock, memoryStore, updateScenario };
}
