import { SAMPLE_PRESETS } from '@dev/sample-data/sample-presets';

import { test } from './capture';

test('paywall', async ({ app, capture }) => {
  await app.open(SAMPLE_PRESETS['Free interview used']);
  await capture('home-locked');
  for (const billing of ['unavailable', 'noPrice', 'slow'] as const) {
    await app.control('setScenarios', { billing });
    await app.tap(/^Full interview/);
    await capture(`paywall-price-${billing}`);
    await app.tap('Close');
  }
  await app.control('setScenarios', { billing: 'succeed' });
  await app.tap(/^Full interview/);
  await capture('paywall-1-offer');
  await app.tap('Restore purchase');
  await capture('paywall-2-nothing-to-restore');
  for (const billing of ['failed', 'pending'] as const) {
    await app.control('setScenarios', { billing });
    await app.tap(/^Buy for/);
    await capture(`paywall-3-${billing}`);
  }
  await app.tap('Close');
  await app.tap(/^Last score/);
  await app.tap(/^Coaching on every answer/);
  await app.control('setScenarios', { billing: 'slow' });
  await app.tap(/^Buy for/);
  await capture('paywall-4-buying');
  await app.expectText('Unlocked. Thank you!');
  await capture('paywall-5-success');
});
