import { useAtomValue } from 'jotai';

import type { Settings } from '../services/settings/settingsSchema';
import { useSaveFailedToast } from './useSaveFailedToast';
import { useServices } from './useServices';

export function useSettings(): Settings {
  return useAtomValue(useServices().settings.settingsAtom);
}

/** Returns a function that stores changes and shows a toast when the write fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settings } = useServices();
  const showSaveFailed = useSaveFailedToast();
  return (changes) => settings.updateSettings(changes).catch(showSaveFailed);
}
