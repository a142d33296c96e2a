import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBackgroundToggle } from '../../hooks/useBackgroundToggle';
import { useSaveFailedToast } from '../../hooks/useSaveFailedToast';
import { useSensorAvailability } from '../../hooks/useSensorAvailability';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { BACKGROUND_INTERVAL_MIN } from '../../services/settings/settingsSchema';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { SliderField } from '../ui/SliderField';
import { Switch } from '../ui/Switch';
import { BackgroundStatus } from './BackgroundStatus';
import { PermissionDialog } from './PermissionDialog';

/** Rows for a card that spaces its children. */
export function BackgroundReportingSection(): ReactElement {
  const { t } = useTranslation(['background', 'common']);
  const { background } = useServices();
  const { backgroundOn, backgroundIntervalMin } = useSettings();
  const showSaveFailed = useSaveFailedToast();
  const isSensorMissing = useSensorAvailability() === 'unavailable';
  const { step, isOn, setOn, confirmExplanation, closeDialog } = useBackgroundToggle();
  const request = { isPending: step === 'requestingBackground', onConfirm: confirmExplanation };

  function saveInterval(intervalMin: number): Promise<void> {
    return background.setIntervalMin(intervalMin).catch(showSaveFailed);
  }

  return (
    <>
      <ListRow
        icon="moon"
        title={t('title')}
        description={isSensorMissing ? t('noSensor') : t('description')}
        accessory={
          <Switch
            label={t('title')}
            isOn={isOn}
            isDisabled={isSensorMissing && !isOn}
            onChange={setOn}
          />
        }
      />
      {backgroundOn && <BackgroundStatus />}
      <Banner tone="warning" icon="battery-half-outline" message={t('batteryWarning')} />
      <SliderField
        label={t('interval')}
        value={backgroundIntervalMin}
        range={BACKGROUND_INTERVAL_MIN}
        formatValue={(minutes) => t('common:duration.minutes', { minutes })}
        onCommit={saveInterval}
      />
      {step !== 'idle' && step !== 'requestingForeground' && (
        <PermissionDialog request={step === 'denied' ? undefined : request} onClose={closeDialog} />
      )}
    </>
  );
}
