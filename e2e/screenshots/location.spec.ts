import { test } from './capture';

test('district lookup', async ({ app, capture }) => {
  await app.open({});
  await app.tap(/^Add your local answers/);
  await capture('location-1-empty');
  await app.fillField('ZIP code', '958');
  await app.tap('Look up');
  await capture('location-2-invalid');
  await app.lookUpAddress('100 Main Street', '95814');
  await capture('location-3-found');
  await app.lookUpAddress('1 Elm St', '77002');
  await capture('location-4-choice');
  await app.tap(/^State or territory/);
  await capture('location-5-state-sheet');
  await app.tap('Alaska');
  await app.tap('Look up');
  await capture('location-6-not-found');
  await app.control('setScenarios', { lookup: 'offline' });
  await app.tap('Look up');
  await capture('location-7-failed');
  await app.tap('Skip');
  await app.tap('Settings', 'tab');
  await app.tap('See diagnostics');
  await capture('settings-diagnostics');
});

test('saved territory', async ({ app, capture }) => {
  await app.open({ residence: { state: 'GU', district: '0' } });
  await app.tap(/^Your local answers/);
  await capture('location-8-saved');
});
