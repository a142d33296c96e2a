import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocateState } from '../../hooks/useLocateMe';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui/Banner';

export function LocateFailureBanner({ state }: { state: LocateState }): ReactElement | null {
  const { t } = useTranslation(['calculator', 'common']);
  const { device } = useServices().platform;

  if (state.status === 'idle' || state.status === 'locating' || state.status === 'located') {
    return null;
  }

  const needsSystemSettings = state.status === 'denied' && !state.canAskAgain;
  const settingsAction = {
    label: t('common:actions.openSystemSettings'),
    onPress: () => device.openSystemSettings(),
  };
  return (
    <Banner
      tone="warning"
      icon="location-outline"
      title={t(`locate.${state.status}.title`)}
      message={t(`locate.${state.status}.message`)}
      actions={needsSystemSettings ? [settingsAction] : []}
    />
  );
}
