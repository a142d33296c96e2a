import { impactAsync } from 'expo-haptics';
import { Linking } from 'react-native';

import { createDevice } from '../../src/platform/device';

const mockKeepAwakeTags = new Set<string>();

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag: string) => mockKeepAwakeTags.add(tag),
  deactivateKeepAwake: async (tag: string) => mockKeepAwakeTags.delete(tag),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

beforeEach(() => mockKeepAwakeTags.clear());

it("takes the user's first locale and clock format", () => {
  expect(createDevice()).toMatchObject({ locale: 'de-CH', uses24HourClock: true });
});

it.each(['light', 'medium'] as const)('plays a %s haptic', (strength) => {
  createDevice().playHaptic(strength);
  expect(impactAsync).toHaveBeenLastCalledWith(strength);
});

it('keeps the screen awake', () => {
  createDevice().setKeepAwake(true);
  expect(mockKeepAwakeTags.size).toBe(1);
});

it('lets the screen sleep again', () => {
  const device = createDevice();
  device.setKeepAwake(true);
  device.setKeepAwake(false);
  expect(mockKeepAwakeTags.size).toBe(0);
});

it("opens the app's page in the system settings", () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  createDevice().openSystemSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
