import type { CoreDependencies } from '../coreDependencies';
import type { SessionRepository } from '../sessions/sessionRepository';
import type { SettingsService } from '../settings/settingsService';

export interface SharingDependencies extends CoreDependencies {
  settings: SettingsService;
  sessions: SessionRepository;
}
