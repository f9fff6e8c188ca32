import { expect, type Page } from '@playwright/test';

import { test as appTest } from '../app-driver';
import { findLayoutDifferences } from '../native-layout/find-layout-differences';

const SETTLE_DELAY_MS = 500;
/** Text under these elements sets its own maximum scale, which a browser cannot report. */
const LIMITED_TEXT_SELECTOR =
  '[role=tablist], [aria-label$="to review"], [aria-label^="Score on"], [role=radio][aria-label*=", 20"]:not([aria-label*=test])';

/** A browser has no system text size, so this doubles each text as it appears. */
function doubleTextSize(page: Page) {
  return page.addInitScript((limitedTextSelector) => {
    const observer = new MutationObserver(() => {
      for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        const isScaled = element.dataset.scaledSize === fontSize;
        if (!isScaled && fontFamily.includes('Nunito') && !element.closest(limitedTextSelector)) {
          element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
          element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
          element.dataset.scaledSize = element.style.fontSize;
        }
      }
    });
    observer.observe(document, { childList: true, subtree: true, attributeFilter: ['style'] });
  }, LIMITED_TEXT_SELECTOR);
}

function scrollToEnd(page: Page) {
  return page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') {
        element.scrollTop = element.scrollHeight;
      }
    }
  });
}

type Capture = (name: string, options?: { scrollsToEnd: boolean }) => Promise<void>;

/** `capture` writes screenshots/SIZE/NAME.png, and checks that a phone would lay it out the same. */
export const test = appTest.extend<{ capture: Capture }>({
  capture: async ({ app, page }, runTest, { project }) => {
    const sizeName = project.name.replace('screenshots-', '');
    if (sizeName === 'large-text') {
      await doubleTextSize(page);
      app.fontScale = 2;
    }
    await runTest(async (name, options) => {
      if (options?.scrollsToEnd) {
        await scrollToEnd(page);
      }
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.screenshot({ path: `screenshots/${sizeName}/${name}.png` });
      expect.soft(await findLayoutDifferences(page), `native layout of ${name}`).toEqual([]);
    });
  },
});
