import { SAMPLE_PRESETS } from '@dev/sample-data/sample-presets';

import { test } from './capture';

for (const fullInterviewCount of [0, 1, 2, 200]) {
  test(`progress with ${fullInterviewCount} interviews`, async ({ app, capture }) => {
    await app.open({ fullInterviewCount });
    await app.tap('Progress', 'tab');
    await capture(`progress-${fullInterviewCount}-interviews`);
  });
}

test('progress, history and gaps', async ({ app, capture }) => {
  await app.open(SAMPLE_PRESETS['Regular user']);
  await app.tap('Progress', 'tab');
  await capture('progress-5-interviews');
  await app.tap('Quick', 'radio');
  await capture('progress-quick', { scrollsToEnd: true });
  await app.tap('See all');
  await capture('progress-history');
  await app.tap('Back');
  await app.tap(/answers to practice/);
  await capture('progress-gaps');
  await app.tap('Add gaps to Study');
  await capture('progress-gaps-added');
});
