import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompassValue } from '../../hooks/useCompass';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { findAccessProblem } from '../../services/position/locationStatus';
import { preventLineBreaks } from '../../utils/preventLineBreaks';
import { Banner } from '../ui/Banner';

/** Says why true north is missing, or why the declination may be off. */
export function DeclinationNotices(): ReactElement {
  const { t } = useTranslation('compass');
  const { formatDuration } = useFormatter();
  const declination = useCompassValue('declination');
  const positionAgeMs = useCompassValue('positionAgeMs');
  const isDeclinationUnreliable = useCompassValue('isDeclinationUnreliable');
  const isModelExpired = useCompassValue('isModelExpired');

  return (
    <>
      {declination === null && <MissingPositionBanner />}
      {isDeclinationUnreliable && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title={t('weakField.title')}
          message={t('weakField.message')}
        />
      )}
      {positionAgeMs !== null && (
        <Banner
          tone="secondary"
          icon="time-outline"
          message={t('position.age', { age: preventLineBreaks(formatDuration(positionAgeMs)) })}
        />
      )}
      {isModelExpired && (
        <Banner
          tone="warning"
          icon="calendar-outline"
          title={t('modelExpired.title')}
          message={t('modelExpired.message')}
        />
      )}
    </>
  );
}

function MissingPositionBanner(): ReactElement | null {
  const { t } = useTranslation(['compass', 'common']);
  const { position, platform } = useServices();
  const access = useAtomValue(position.accessAtom);
  if (access === null) return null;

  const commonProps = {
    tone: 'secondary',
    icon: 'location-outline',
    title: t('position.title'),
  } as const;

  const problem = findAccessProblem(access);
  if (problem === 'servicesOff') {
    return <Banner {...commonProps} message={t('position.servicesOff')} />;
  }
  // An approximate position is enough for the declination.
  if (problem === null || problem === 'approximate') {
    return <Banner {...commonProps} message={t('position.waiting')} />;
  }
  const action =
    problem === 'permissionNeeded'
      ? { label: t('position.allow'), onPress: () => void position.requestAccess() }
      : {
          label: t('common:actions.openSystemSettings'),
          onPress: () => platform.device.openSystemSettings(),
        };
  return <Banner {...commonProps} message={t('position.permissionNeeded')} actions={[action]} />;
}
