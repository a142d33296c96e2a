import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

/** In a narrower window, the reading count and the interval do not fit on one line. */
const MIN_ONE_LINE_WINDOW_WIDTH = 360;

/** `00:12:48`. The hours do not wrap at 24. */
function formatTimer(elapsedSec: number): string {
  const parts = [Math.floor(elapsedSec / 3600), Math.floor(elapsedSec / 60) % 60, elapsedSec % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}

export function RecordingStatus(): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2 px-0.5`}>
      <SessionTimer />
      <ReadingCount />
    </View>
  );
}

function SessionTimer(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('record');
  const { recorder } = useServices();
  const isRecording = useAtomValue(recorder.isRecordingAtom);
  const time = formatTimer(useAtomValue(recorder.elapsedSecAtom));
  return (
    <View
      accessible
      role="timer"
      aria-label={isRecording ? t('timer.recording', { time }) : t('timer.idle')}
      style={tw`flex-row items-center gap-2.5`}
    >
      <View
        style={tw`h-2.5 w-2.5 rounded-full ${isRecording ? 'bg-danger' : 'border border-secondary'}`}
      />
      <AppText variant="timer" color={isRecording ? 'text' : 'secondary'}>
        {time}
      </AppText>
    </View>
  );
}

function ReadingCount(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation('record');
  const session = useAtomValue(useServices().recorder.activeSessionAtom);
  const settings = useSettings();
  const { width, fontScale } = useWindowDimensions();
  const separator = width < MIN_ONE_LINE_WINDOW_WIDTH * fontScale ? '\n' : ' · ';
  const progress = session ? t('readingCount', { count: session.readingCount }) : t('ready');
  const { intervalSec } = session ?? settings;
  return (
    <AppText variant="caption" color="secondary" isNumeric style={tw`flex-1 text-right`}>
      {progress + separator + t('interval', { intervalSec })}
    </AppText>
  );
}
