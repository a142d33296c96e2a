import { useTranslation } from 'react-i18next';

import { useToast } from './useToast';

/** Returns a rejection handler that tells the user that a write failed. */
export function useSaveFailedToast(): () => void {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast({ tone: 'danger', message: t('saveFailed') });
}
