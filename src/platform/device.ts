import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import type { Device } from '../types/platform';

const KEEP_AWAKE_TAG = 'recording';

const HAPTIC_STYLES = { light: ImpactFeedbackStyle.Light, medium: ImpactFeedbackStyle.Medium };

/** These requests reject when there is no vibrator or no activity, and no caller depends on them. */
function ignoreRejection(request: Promise<unknown>): void {
  request.catch(() => undefined);
}

export function createDevice(): Device {
  return {
    locale: getLocales()[0].languageTag,
    uses24HourClock: getCalendars()[0].uses24hourClock,
    playHaptic: (strength) => ignoreRejection(impactAsync(HAPTIC_STYLES[strength])),
    setKeepAwake: (isEnabled) =>
      ignoreRejection(
        isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
      ),
    openSystemSettings: () => ignoreRejection(Linking.openSettings()),
  };
}
