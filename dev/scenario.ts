import { z } from 'zod';

/**
 * The state of the simulated phone, read from the page's query string, for example
 * `?data=survey&network=offline`. All but the launch options can change while the app runs.
 */
export const scenarioSchema = z.strictObject({
  sensor: z
    .enum(['clean', 'biased', 'noisy', 'interference', 'silent', 'missing'])
    .default('clean'),
  motion: z
    .enum(['walking', 'level', 'tilted', 'upright', 'faceDown', 'tumbling'])
    .default('walking'),
  compassAccuracy: z.enum(['high', 'medium', 'low', 'unreliable', 'unknown']).default('high'),
  location: z.enum(['accurate', 'inaccurate', 'noFix', 'servicesOff', 'polar']).default('accurate'),
  /** `undetermined` becomes `granted` when the app asks. */
  permission: z.enum(['granted', 'approximate', 'undetermined', 'denied']).default('granted'),
  backgroundPermission: z.enum(['granted', 'undetermined', 'denied']).default('undetermined'),
  appState: z.enum(['active', 'background']).default('active'),
  network: z.enum(['online', 'offline']).default('online'),
  /** `server` is the real API at `apiUrl`; the others are answered in the page. */
  backend: z.enum(['server', 'ok', 'unavailable', 'rejected', 'pending']).default('server'),
  /** The Kp value of the `ok` backend. */
  kp: z.coerce.number().default(3),

  // Launch options.
  apiUrl: z.url().optional(),
  /** Demo data implies `memory`. */
  storage: z.enum(['browser', 'memory']).default('browser'),
  data: z.enum(['none', 'survey', 'large', 'many']).default('none'),
  welcome: z.enum(['show', 'skip']).default('show'),
  /** The system text size that layouts read. The browser does not scale the text itself. */
  fontScale: z.coerce.number().default(1),
  /** The clock's time at launch. */
  time: z.iso.datetime().optional(),
});

export type Scenario = z.infer<typeof scenarioSchema>;
