import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveFailedToast } from '../../hooks/useSaveFailedToast';
import { useServices } from '../../hooks/useServices';
import { Banner } from '../ui/Banner';

export function UnreadableSettingsBanner(): ReactElement | null {
  const { t } = useTranslation('settings');
  const { settings } = useServices();
  const showSaveFailed = useSaveFailedToast();
  const isUnreadable = useAtomValue(settings.isUnreadableAtom);
  if (!isUnreadable) return null;

  const replaceSettings = (): Promise<void> =>
    settings.replaceUnreadableSettings().catch(showSaveFailed);

  return (
    <Banner
      tone="warning"
      icon="warning"
      title={t('unreadable.title')}
      message={t('unreadable.message')}
      actions={[{ label: t('unreadable.action'), onPress: replaceSettings }]}
    />
  );
}
