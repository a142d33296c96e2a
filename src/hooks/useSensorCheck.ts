import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';

import { runSensorCheck, type SensorCheckUpdate } from '../services/sensor-check/sensorCheck';
import { useServices } from './useServices';

export type SensorCheckState = SensorCheckUpdate | { phase: 'ready' | 'starting' | 'interrupted' };

interface SensorCheck {
  state: SensorCheckState;
  isRunning: boolean;
  startCheck(): void;
  cancelCheck(): void;
}

export function useSensorCheck(): SensorCheck {
  const { platform, recorder } = useServices();
  const [state, setState] = useState<SensorCheckState>({ phase: 'ready' });
  const isRecording = useAtomValue(recorder.isRecordingAtom);
  const { phase } = state;
  const isRunning = phase === 'starting' || phase === 'resting' || phase === 'turning';

  useEffect(() => {
    if (!isRunning) return;
    const stopCheck = runSensorCheck(platform.sensors, setState);
    const stopObservingLifecycle = platform.lifecycle.subscribe((isActive) => {
      if (isActive) return;
      stopCheck();
      setState({ phase: 'interrupted' });
    });
    return () => {
      stopCheck();
      stopObservingLifecycle();
    };
  }, [platform, isRunning]);

  // The screen would lock during the check. A recording already keeps it awake, and must continue to.
  useEffect(() => {
    if (!isRunning || isRecording) return;
    platform.device.setKeepAwake(true);
    return () => platform.device.setKeepAwake(false);
  }, [platform, isRunning, isRecording]);

  // The screen may face away from the user when it is time to start or stop turning.
  useEffect(() => {
    if (phase === 'turning' || phase === 'finished') platform.device.playHaptic('medium');
  }, [platform, phase]);

  return {
    state,
    isRunning,
    startCheck: () => setState({ phase: 'starting' }),
    cancelCheck: () => setState({ phase: 'ready' }),
  };
}
