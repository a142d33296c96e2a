import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isModelExpired } from '../../geomagnetism/editions';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { isSensorSilentAtom } from '../../hooks/useLiveReadings';
import { Banner } from '../ui/Banner';

export function SilentSensorBanner(): ReactElement | null {
  const { t } = useTranslation('record');
  if (!useAtomValue(isSensorSilentAtom)) return null;
  return (
    <Banner
      tone="warning"
      icon="magnet-outline"
      title={t('silentSensor.title')}
      message={t('silentSensor.message')}
    />
  );
}

export function ExpiredModelBanner(): ReactElement | null {
  const { t } = useTranslation('record');
  if (!isModelExpired(useCurrentTime(60_000))) return null;
  return (
    <Banner
      tone="warning"
      icon="calendar-outline"
      title={t('expiredModel.title')}
      message={t('expiredModel.message')}
    />
  );
}
