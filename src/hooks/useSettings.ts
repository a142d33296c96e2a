import { useAtomValue } from 'jotai';
import { useTranslation } from 'react-i18next';

import type { Settings } from '../services/settings/settingsSchema';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useSettings(): Settings {
  return useAtomValue(useServices().settings.settingsAtom);
}

/** Returns a function that stores changes and shows a toast when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useServices();
  const { t } = useTranslation();
  const showToast = useToast();
  return (changes) =>
    settings
      .updateSettings(changes)
      .catch(() => showToast({ tone: 'danger', message: t('saveFailed') }));
}
