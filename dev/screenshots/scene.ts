import type { Locator, Page } from 'playwright-core';

import type { Scenario } from '../scenario';

/** One screen in one state. Each file in `scenes/` exports an array of them as `SCENES`. */
export interface Scene {
  /** The file name's stem, starting with the feature: `record-no-fix`. */
  name: string;
  /** By default: no welcome sheet, an empty store in memory, the `ok` backend, a fixed date. */
  scenario?: Partial<Scenario>;
  /** Drives the app, which starts on the Record tab, into the state. */
  prepare?(driver: SceneDriver): Promise<unknown>;
}

export class SceneDriver {
  /** In `page.evaluate`, the global `simulator` reaches the phone and the services. */
  readonly page: Page;

  constructor(page: Page) {
    this.page = page;
  }

  async openTab(name: 'Record' | 'Data' | 'Compass' | 'Calculator'): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Presses the topmost visible control with this accessible name. */
  async pressControl(
    name: string | RegExp,
    role: 'button' | 'radio' | 'switch' | 'checkbox' = 'button',
  ): Promise<void> {
    await this.page.getByRole(role, { name, exact: true }).last().click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.findText(text).waitFor();
  }

  async scrollToText(text: string | RegExp, block: ScrollLogicalPosition = 'start'): Promise<void> {
    await this.findText(text).evaluate((element, options) => element.scrollIntoView(options), {
      block,
    });
  }

  /** Delivers that much sensor and GPS data, faster than real time. Timers are not affected. */
  async advanceTime(durationMs: number): Promise<void> {
    await this.page.evaluate((value) => simulator.clock.advanceTime(value), durationMs);
  }

  async updateScenario(changes: Partial<Scenario>): Promise<void> {
    await this.page.evaluate((value) => simulator.updateScenario(value), changes);
  }

  private findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }
}
