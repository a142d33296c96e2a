import { createServices } from '../../../src/services/createServices';
import { SETTINGS_KEY } from '../../../src/services/settings/settingsService';
import { createFakePlatform } from '../../fakes/createFakePlatform';

it('starts with the default settings', async () => {
  const { settings } = createServices(createFakePlatform());

  expect(await settings.loadSettings()).toMatchObject({
    intervalSec: 1,
    accuracyMode: 'high',
    backgroundOn: false,
    backgroundIntervalMin: 15,
    autoShare: false,
  });
});

it('keeps the contributor ID across a restart', async () => {
  const platform = createFakePlatform();
  const { settings } = createServices(platform);
  await settings.updateSettings({ hasSharingConsent: true });

  const restartedSettings = await createServices(platform).settings.loadSettings();

  expect(restartedSettings.contributorId).toBe((await settings.loadSettings()).contributorId);
});

it('stores both of two concurrent updates', async () => {
  const platform = createFakePlatform();
  const { settings } = createServices(platform);

  await Promise.all([
    settings.updateSettings({ intervalSec: 5 }),
    settings.updateSettings({ accuracyMode: 'low' }),
  ]);

  expect(await createServices(platform).settings.loadSettings()).toMatchObject({
    intervalSec: 5,
    accuracyMode: 'low',
  });
});

it('leaves the settings unchanged when the write fails', async () => {
  const platform = createFakePlatform();
  const { settings } = createServices(platform);
  platform.keyValueStore.isFull = true;

  await expect(settings.updateSettings({ intervalSec: 5 })).rejects.toThrow('full');

  expect((await settings.loadSettings()).intervalSec).toBe(1);
});

describe.each([
  ['truncated JSON', '{"version":1,"da'],
  ['a value of the wrong type', '{"version":1,"data":{"intervalSec":"5"}}'],
  ['a later format version', '{"version":2,"data":{}}'],
])('with %s in the store', (_description, storedText) => {
  async function launchServices() {
    const platform = createFakePlatform();
    await platform.keyValueStore.setItem(SETTINGS_KEY, storedText);
    const services = createServices(platform);
    await services.settings.loadSettings();
    return services;
  }

  it('reports the record as unreadable', async () => {
    const { settings, store } = await launchServices();

    expect(store.get(settings.isUnreadableAtom)).toBe(true);
  });

  it('does not overwrite the record on an update', async () => {
    const { settings, platform } = await launchServices();

    await settings.updateSettings({ intervalSec: 5 });

    expect(await platform.keyValueStore.getItem(SETTINGS_KEY)).toBe(storedText);
  });
});
