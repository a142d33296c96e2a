import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import {
  findBackgroundProblem,
  type BackgroundProblem,
} from '../../services/background/backgroundProblem';
import type { Tone } from '../../types/theme';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Icon, type IconName } from '../ui/Icon';
import { SYSTEM_NAME } from './systemName';

const REFRESH_INTERVAL_MS = 30_000;

const BANNERS: Record<BackgroundProblem, { tone: Tone; icon: IconName; hasLink: boolean }> = {
  servicesOff: { tone: 'danger', icon: 'location-outline', hasLink: false },
  startFailed: { tone: 'danger', icon: 'alert-circle-outline', hasLink: false },
  saveFailed: { tone: 'danger', icon: 'save-outline', hasLink: false },
  stalled: { tone: 'danger', icon: 'pause-circle-outline', hasLink: true },
  interrupted: { tone: 'secondary', icon: 'pause-circle-outline', hasLink: true },
  approximate: { tone: 'secondary', icon: 'location-outline', hasLink: true },
};

/** The time of the last background reading, and what to do when readings are missing. */
export function BackgroundStatus(): ReactElement {
  const { t } = useTranslation(['background', 'common']);
  const { tw } = useTheme();
  const formatter = useFormatter();
  const { background, platform } = useServices();
  const state = useAtomValue(background.stateAtom);
  const lastReadingTimeMs = useAtomValue(background.lastReadingTimeAtom);
  const timeMs = useCurrentTime(REFRESH_INTERVAL_MS);
  const problem = findBackgroundProblem(state, timeMs);

  const { waitStartMs = timeMs, lastWaitDurationMs = 0 } = state.schedule ?? {};
  const waitDurationMs = problem === 'stalled' ? timeMs - waitStartMs : lastWaitDurationMs;
  const systemSettingsAction = {
    label: t('common:actions.openSystemSettings'),
    onPress: platform.device.openSystemSettings,
  };

  return (
    <>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon name="time-outline" size={16} color="secondary" />
        <AppText variant="caption" color="secondary" style={tw`flex-1`}>
          {lastReadingTimeMs === null
            ? t('waitingForReading')
            : t('lastReading', {
                day: formatter.formatRelativeDay(lastReadingTimeMs, timeMs),
                time: formatter.formatTime(lastReadingTimeMs),
              })}
        </AppText>
      </View>
      {problem && (
        <Banner
          tone={BANNERS[problem].tone}
          icon={BANNERS[problem].icon}
          title={t(`problems.${problem}.title`)}
          message={t(`problems.${problem}.message`, {
            duration: formatter.formatDuration(waitDurationMs),
            advice: t(`stallAdvice.${SYSTEM_NAME}`),
          })}
          actions={BANNERS[problem].hasLink ? [systemSettingsAction] : []}
        />
      )}
    </>
  );
}
