import { defineConfig } from '@playwright/test';
import which from 'which';

const METRO_PORT = 8181;
const CONTENT_PORT = 8182;

const SCREENSHOT_SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
  'tablet-landscape': { width: 1180, height: 820 },
  'large-text': { width: 390, height: 844 },
};

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  metadata: { contentOrigin: `http://localhost:${CONTENT_PORT}` },
  use: {
    baseURL: `http://localhost:${METRO_PORT}`,
    viewport: SCREENSHOT_SIZES.phone,
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: which.sync(String(process.env.CHROMIUM_PATH ?? 'chromium')),
      args: ['--autoplay-policy=no-user-gesture-required'],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    ...Object.entries(SCREENSHOT_SIZES).map(([sizeName, viewport]) => ({
      name: `screenshots-${sizeName}`,
      testDir: 'e2e/screenshots',
      use: { viewport },
    })),
  ],
  webServer: {
    command: `npm run dev -- --port ${METRO_PORT}`,
    env: { CONTENT_PORT: String(CONTENT_PORT) },
    url: `http://localhost:${METRO_PORT}/status`,
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
