import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { Banner } from '../ui/Banner';

export function UnreadableSettingsBanner(): ReactElement | null {
  const { t } = useTranslation(['settings', 'common']);
  const { settings } = useServices();
  const showToast = useToast();
  const isUnreadable = useAtomValue(settings.isUnreadableAtom);
  if (!isUnreadable) return null;

  function replaceSettings(): void {
    settings
      .replaceUnreadableSettings()
      .catch(() => showToast({ tone: 'danger', message: t('common:saveFailed') }));
  }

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
