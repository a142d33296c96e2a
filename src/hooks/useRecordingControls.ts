import { useNavigation } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findAccessProblem, type AccessProblem } from '../services/position/locationStatus';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Start and Stop share one button, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_WINDOW_MS = 400;

interface RecordingControls {
  isRecording: boolean;
  /** Set while Start waits for the user to accept a recording without positions. */
  accessProblem: AccessProblem | null;
  toggleRecording(): void;
  startWithoutPositions(): void;
  cancelStart(): void;
}

export function useRecordingControls(): RecordingControls {
  const { recorder, position, platform } = useServices();
  const { t } = useTranslation('record');
  const navigation = useNavigation();
  const showToast = useToast();
  const isRecording = useAtomValue(recorder.isRecordingAtom);
  const [accessProblem, setAccessProblem] = useState<AccessProblem | null>(null);
  const lastToggleTimeMs = useRef(-Infinity);

  function startRecording(): void {
    setAccessProblem(null);
    platform.device.playHaptic('medium');
    void recorder.startRecording();
  }

  async function requestStart(): Promise<void> {
    const problem = findAccessProblem(await position.requestAccess());
    if (problem) setAccessProblem(problem);
    else startRecording();
  }

  async function stopRecording(): Promise<void> {
    platform.device.playHaptic('medium');
    const result = await recorder.stopRecording();
    if (result.status === 'saved') {
      navigation.navigate('SessionDetail', { sessionId: result.sessionId });
    } else if (result.status === 'empty') {
      showToast({ tone: 'warning', message: t('nothingRecorded') });
    }
  }

  function toggleRecording(): void {
    const timeMs = platform.clock.getTimeMs();
    if (Math.abs(timeMs - lastToggleTimeMs.current) < DOUBLE_TAP_WINDOW_MS) return;
    lastToggleTimeMs.current = timeMs;
    void (isRecording ? stopRecording() : requestStart());
  }

  return {
    isRecording,
    accessProblem,
    toggleRecording,
    startWithoutPositions: startRecording,
    cancelStart: () => setAccessProblem(null),
  };
}
