import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFailedToast } from './useSaveFailedToast';
import { useServices } from './useServices';
import { useSettings, useUpdateSettings } from './useSettings';
import { useToast } from './useToast';

/** Turning on goes through these in order, and ends in `idle` or `denied`. */
type Step = 'requestingForeground' | 'explaining' | 'requestingBackground' | 'denied' | 'idle';

interface BackgroundToggle {
  step: Step;
  /** Also true while the user is still being asked for permission. */
  isOn: boolean;
  setOn(isOn: boolean): Promise<void>;
  confirmExplanation(): Promise<void>;
  closeDialog(): void;
}

export function useBackgroundToggle(): BackgroundToggle {
  const { background } = useServices();
  const { backgroundOn } = useSettings();
  const updateSettings = useUpdateSettings();
  const showToast = useToast();
  const showSaveFailed = useSaveFailedToast();
  const { t } = useTranslation('background');
  const [step, setStep] = useState<Step>('idle');

  async function startTurningOn(): Promise<void> {
    setStep('requestingForeground');
    const result = await background.requestForegroundAccess();
    if (result === 'servicesOff') {
      setStep('idle');
      showToast({ tone: 'danger', message: t('servicesOffToast') });
    } else {
      setStep(result === 'granted' ? 'explaining' : 'denied');
    }
  }

  return {
    step,
    isOn: backgroundOn || (step !== 'idle' && step !== 'denied'),

    async setOn(isOn) {
      if (step !== 'idle') return;
      await (isOn ? startTurningOn() : updateSettings({ backgroundOn: false }));
    },

    async confirmExplanation() {
      setStep('requestingBackground');
      try {
        setStep((await background.turnOn()) === 'granted' ? 'idle' : 'denied');
      } catch {
        setStep('idle');
        showSaveFailed();
      }
    },

    closeDialog: () => setStep('idle'),
  };
}
