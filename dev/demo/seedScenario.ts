import type { Services } from '../../src/services/createServices';
import type { Scenario } from '../scenario';
import { seedLargeSession, seedManySessions, seedSurveySessions } from './demoSessions';

/** Stores what the scenario's phone holds before the app launches. */
export async function seedScenario(services: Services, { welcome, data }: Scenario): Promise<void> {
  if (welcome === 'skip') await services.settings.updateSettings({ hasSeenWelcome: true });
  if (data === 'survey') await seedSurveySessions(services);
  if (data === 'large') await seedLargeSession(services);
  if (data === 'many') await seedManySessions(services);
}
