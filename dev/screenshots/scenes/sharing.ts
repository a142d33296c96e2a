import type { Scenario } from '../../scenario';
import type { Scene, SceneDriver } from '../scene';

async function openSession(driver: SceneDriver, name: RegExp): Promise<void> {
  await driver.openTab('Data');
  await driver.pressControl(name);
}

/** Shares the demo session that is only on the phone, and waits for `expectedText`. */
function createShareScene(name: string, scenario: Partial<Scenario>, expectedText: RegExp): Scene {
  return {
    name,
    scenario: { data: 'survey', ...scenario },
    async prepare(driver) {
      await openSession(driver, /Schoolyard/);
      await driver.pressControl('Share with the science agency');
      await driver.pressControl('Agree and share');
      await driver.waitForText(expectedText);
    },
  };
}

/** Opens the failed demo session with two batches already sent. */
async function openHalfSentSession(driver: SceneDriver): Promise<void> {
  await openSession(driver, /Creek trail/);
  await driver.page.evaluate(async () => {
    const { sessions, settings } = simulator.services;
    await settings.updateSettings({ hasSharingConsent: true });
    for (const { id, share } of await sessions.listSessions()) {
      if (share.state === 'failed') await sessions.updateShareProgress(id, { nextSequence: 4000 });
    }
  });
}

export const SCENES: Scene[] = [
  {
    name: 'sharing-consent',
    scenario: { data: 'survey' },
    async prepare(driver) {
      await openSession(driver, /Schoolyard/);
      await driver.pressControl('Share with the science agency');
    },
  },
  {
    name: 'sharing-auto-share-consent',
    async prepare(driver) {
      await driver.pressControl('Settings');
      await driver.pressControl('Auto-share', 'switch');
    },
  },
  createShareScene('sharing-shared', {}, /readings uploaded/),
  createShareScene('sharing-queued-offline', { network: 'offline' }, /You are offline/),
  createShareScene('sharing-queued-server', { backend: 'unavailable' }, /Next try at/),
  createShareScene('sharing-rejected', { backend: 'rejected' }, /did not accept/),
  {
    name: 'sharing-failed',
    scenario: { data: 'survey' },
    prepare: (driver) => openSession(driver, /Creek trail/),
  },
  {
    name: 'sharing-uploading',
    scenario: { data: 'survey', backend: 'pending' },
    async prepare(driver) {
      await openHalfSentSession(driver);
      await driver.pressControl('Retry');
      await driver.waitForText(/4,000 of/);
    },
  },
  {
    name: 'sharing-partly-shared',
    scenario: { data: 'survey' },
    async prepare(driver) {
      await openHalfSentSession(driver);
      await driver.pressControl('Cancel upload');
    },
  },
];
