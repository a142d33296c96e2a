import { z } from 'zod';

export const RECORDING_INTERVAL_SEC = { min: 1, max: 60 };
export const BACKGROUND_INTERVAL_MIN = { min: 5, max: 60 };

export const settingsSchema = z.object({
  intervalSec: z.int().min(RECORDING_INTERVAL_SEC.min).max(RECORDING_INTERVAL_SEC.max),
  accuracyMode: z.enum(['high', 'balanced', 'low']),
  backgroundOn: z.boolean(),
  backgroundIntervalMin: z.int().min(BACKGROUND_INTERVAL_MIN.min).max(BACKGROUND_INTERVAL_MIN.max),
  autoShare: z.boolean(),
  hasSharingConsent: z.boolean(),
  contributorId: z.uuid(),
  themePreference: z.enum(['system', 'light', 'dark', 'night']),
  hasSeenWelcome: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(contributorId: string): Settings {
  return {
    intervalSec: 1,
    accuracyMode: 'high',
    backgroundOn: false,
    backgroundIntervalMin: 15,
    autoShare: false,
    hasSharingConsent: false,
    contributorId,
    themePreference: 'system',
    hasSeenWelcome: false,
  };
}
