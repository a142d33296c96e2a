import { atom, type Atom } from 'jotai/vanilla';

import { createSerialQueue } from '../../utils/createSerialQueue';
import type { CoreDependencies } from '../coreDependencies';
import { createDefaultSettings, settingsSchema, type Settings } from './settingsSchema';

export const SETTINGS_KEY = 'settings';

export interface SettingsService {
  settingsAtom: Atom<Settings>;
  /** True while the stored record is unreadable. Changes then last until the process ends. */
  isUnreadableAtom: Atom<boolean>;
  /** Reads the stored record on the first call of a process, and returns the current settings. */
  loadSettings(): Promise<Settings>;
  /** Rejects, and leaves the settings unchanged, when the write fails. */
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Overwrites an unreadable record with the settings in use. Only the user may request this. */
  replaceUnreadableSettings(): Promise<void>;
}

export function createSettingsService({
  platform,
  store,
  records,
}: CoreDependencies): SettingsService {
  // The default contributor ID is stored by the first update, which precedes any upload because
  // the sharing consent is itself a setting.
  const settingsAtom = atom(createDefaultSettings(platform.generateId()));
  const isUnreadableAtom = atom((get) => get(records.unreadableKeysAtom).includes(SETTINGS_KEY));
  const enqueue = createSerialQueue();
  let initialRead: Promise<void> | undefined;

  async function readStoredSettings(): Promise<void> {
    const result = await records.readRecord(SETTINGS_KEY, settingsSchema);
    if (result.status === 'found') store.set(settingsAtom, result.value);
  }

  async function loadSettings(): Promise<Settings> {
    initialRead ??= readStoredSettings();
    await initialRead;
    return store.get(settingsAtom);
  }

  return {
    settingsAtom,
    isUnreadableAtom,
    loadSettings,

    updateSettings: (changes) =>
      enqueue(async () => {
        const settings = settingsSchema.parse({ ...(await loadSettings()), ...changes });
        if (!store.get(isUnreadableAtom)) await records.writeRecord(SETTINGS_KEY, settings);
        store.set(settingsAtom, settings);
      }),

    replaceUnreadableSettings: () =>
      enqueue(() => records.writeRecord(SETTINGS_KEY, store.get(settingsAtom))),
  };
}
