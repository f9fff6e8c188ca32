import { test } from './capture';

test('settings', async ({ app, capture }) => {
  await app.open({ daysUntilInterview: 24, residence: { state: 'CA', district: '7' } });
  await app.control('setScenarios', { speech: 'available', network: 'offline', billing: 'owned' });
  await app.tap('Settings', 'tab');
  await capture('settings-1-top');
  await app.tap(/^Test version/);
  await capture('settings-2-version');
  await app.tap('Done');
  await app.tap(/^Download for offline use/);
  await capture('settings-3-download-failed', { scrollsToEnd: true });
  await app.tap('Restore purchase');
  await app.control('setScenarios', { network: 'real' });
  await app.tap('Retry');
  await capture('settings-4-downloading');
  await app.expectText('Ready for offline use');
  await app.tap('Delete all data');
  await capture('settings-5-delete');
  await app.tap('Delete everything');
  await capture('settings-6-deleted');
  await app.tap('Done');
  await app.tap('See diagnostics');
  await capture('settings-diagnostics-empty');
  await app.tap('Back');
  await app.tap('About and disclaimer');
  await capture('settings-about');
  await capture('settings-about-end', { scrollsToEnd: true });
});

test.describe(() => {
  test.use({ allowsConsoleErrors: true });

  test('errors', async ({ app, capture, page }) => {
    await app.open({});
    await app.control('setScenarios', { storage: 'full' });
    await app.tap('Start studying');
    await capture('error-write');
    await app.control('setScenarios', { storage: 'unreadable' });
    await app.control('relaunchApp');
    await capture('error-read');
    await app.control('setScenarios', { storage: 'real', video: 'crash' });
    await app.tap('Retry');
    await app.startRound('quick', 'Video');
    await capture('error-crash');
    await page.evaluate(() => localStorage.setItem('format-version', '2'));
    await page.reload();
    await app.expectText('Please update the app');
    await capture('error-newer-format');
  });
});
