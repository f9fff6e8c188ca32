import { test as baseTest, expect, type Page } from '@playwright/test';

import type { DevControls } from '@dev/dev-controls';
import type { SampleOptions } from '@dev/sample-data/write-sample-data';
import { findCorrectAnswer, TEST_NOW } from '@test/test-content';

const FIRST_BUNDLE_TIMEOUT_MS = 240_000;
/** Longer than the double tap timeout, so that consecutive taps are separate. */
const TAP_INTERVAL_MS = 450;

/** Uses the browser preview as a user does, and the dev panel's controls for everything else. */
export class AppDriver {
  fontScale = 1;

  constructor(readonly page: Page) {}

  async open(sampleOptions: SampleOptions | null) {
    // Without Metro's sockets, saving a file does not refresh the app in the middle of a flow.
    await this.page.routeWebSocket(/.*/, () => undefined);
    await this.page.goto('/', { timeout: FIRST_BUNDLE_TIMEOUT_MS });
    await this.expectText('Get started');
    await this.control('setPreviewFontScale', this.fontScale);
    await this.control('setClockOffset', TEST_NOW - Date.now());
    await this.expectText('Get started');
    if (sampleOptions) {
      await this.control('replaceData', sampleOptions);
      await this.expectText('Say it out loud');
    }
  }

  async control<Name extends keyof DevControls>(
    name: Name,
    ...values: Parameters<DevControls[Name]>
  ) {
    await this.page.evaluate(
      ([key, parameters]) => globalThis.devControls[key](...parameters),
      [name, values],
    );
  }

  async tap(name: string | RegExp, role: 'button' | 'radio' | 'tab' | 'switch' = 'button') {
    await this.page.getByRole(role, { name, exact: true }).last().click();
    await this.page.waitForTimeout(TAP_INTERVAL_MS);
  }

  async fillField(label: string | RegExp, text: string) {
    await this.page.getByLabel(label).filter({ visible: true }).last().fill(text);
  }

  findText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async expectText(text: string | RegExp) {
    await expect(this.findText(text)).toBeVisible();
  }

  async startRound(
    kind: 'quick' | 'full',
    mode: 'Video' | 'Audio only' | 'Typed',
    questionNumbers: number[] = [],
  ) {
    await this.control('drawQuestions', questionNumbers);
    await this.tap(kind === 'full' ? /^Full interview/ : /^Quick practice/);
    await this.tap(new RegExp(`^${mode}`), 'radio');
    await this.tap(kind === 'full' ? 'Start interview' : 'Start practice');
  }

  async readCorrectAnswer() {
    return findCorrectAnswer(await this.page.getByRole('heading').last().innerText());
  }

  async typeAnswer(text: string) {
    await this.fillField('Your answer', text);
    await this.tap('Done');
  }

  async sayAnswer(text: string) {
    await this.expectText('Say your answer.');
    await this.control('sayText', text);
  }

  async lookUpAddress(street: string, zip: string) {
    await this.fillField('Street address', street);
    await this.fillField('ZIP code', zip);
    await expect(
      this.page.getByRole('button', { name: /^State or territory: (?!Choose)/ }),
    ).toBeVisible();
    await this.tap('Look up');
  }
}

/** Every test fails on a console error, unless it sets `allowsConsoleErrors`. */
export const test = baseTest.extend<{ app: AppDriver; allowsConsoleErrors: boolean }>({
  allowsConsoleErrors: [false, { option: true }],
  app: async ({ page, allowsConsoleErrors }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await runTest(new AppDriver(page));
    expect(allowsConsoleErrors ? [] : errors).toEqual([]);
  },
});
