import { createStore } from 'jotai/vanilla';

import type { Platform } from '../types/platform';
import { createBackgroundReporter, type BackgroundReporter } from './background/backgroundReporter';
import { createCalculationHistory, type CalculationHistory } from './calculator/calculationHistory';
import { createCompass, type Compass } from './compass/compass';
import type { CoreDependencies } from './coreDependencies';
import { createCrowdService, type CrowdService } from './crowd/crowdService';
import { createExportService, type ExportService } from './export/exportService';
import { createLocalization } from './localization/localization';
import { createPositionService, type PositionService } from './position/positionService';
import { createRecorder, type Recorder } from './recording/recorder';
import { createSessionRepository, type SessionRepository } from './sessions/sessionRepository';
import { createSettingsService, type SettingsService } from './settings/settingsService';
import { createSharingService, type SharingService } from './sharing/sharingService';
import {
  createSpaceWeatherService,
  type SpaceWeatherService,
} from './space-weather/spaceWeatherService';
import { createRecordStore } from './storage/recordStore';

export interface Services extends CoreDependencies {
  settings: SettingsService;
  sessions: SessionRepository;
  position: PositionService;
  sharing: SharingService;
  recorder: Recorder;
  background: BackgroundReporter;
  exporter: ExportService;
  calculations: CalculationHistory;
  crowd: CrowdService;
  compass: Compass;
  spaceWeather: SpaceWeatherService;
}

/**
 * Performs no I/O and starts no timer. The screens and the background task share one instance, so
 * their writes pass through the same queues.
 */
export function createServices(platform: Platform): Services {
  const store = createStore();
  const records = createRecordStore(platform.keyValueStore, store);
  const core = { platform, store, records, ...createLocalization(platform.device) };

  const dataServices = {
    ...core,
    settings: createSettingsService(core),
    sessions: createSessionRepository(core),
    position: createPositionService(core),
  };
  const recordingDependencies = { ...dataServices, sharing: createSharingService(dataServices) };

  return {
    ...recordingDependencies,
    recorder: createRecorder(recordingDependencies),
    background: createBackgroundReporter(recordingDependencies),
    exporter: createExportService(dataServices),
    calculations: createCalculationHistory(core),
    crowd: createCrowdService(core),
    compass: createCompass(dataServices),
    spaceWeather: createSpaceWeatherService(core),
  };
}
