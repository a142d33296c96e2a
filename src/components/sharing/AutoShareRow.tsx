import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFailedToast } from '../../hooks/useSaveFailedToast';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { ListRow } from '../ui/ListRow';
import { Switch } from '../ui/Switch';
import { ConsentDialog } from './ConsentDialog';

export function AutoShareRow(): ReactElement {
  const { t } = useTranslation('sharing');
  const { sharing } = useServices();
  const { autoShare } = useSettings();
  const showSaveFailed = useSaveFailedToast();
  const [step, setStep] = useState<'idle' | 'askingConsent' | 'saving'>('idle');

  async function saveChange(change: () => Promise<void>): Promise<void> {
    setStep('saving');
    await change().catch(showSaveFailed);
    setStep('idle');
  }

  return (
    <>
      <ListRow
        icon="cloud-upload"
        title={t('autoShare.title')}
        description={t('autoShare.description')}
        accessory={
          <Switch
            label={t('autoShare.title')}
            isOn={autoShare}
            isDisabled={step === 'saving'}
            onChange={(isOn) =>
              isOn ? setStep('askingConsent') : saveChange(sharing.disableAutoShare)
            }
          />
        }
      />
      {step === 'askingConsent' && (
        <ConsentDialog
          mode="automatic"
          onAgree={() => saveChange(sharing.enableAutoShare)}
          onDecline={() => setStep('idle')}
        />
      )}
    </>
  );
}
