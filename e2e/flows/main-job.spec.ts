import { expect } from '@playwright/test';

import { test } from '../app-driver';

test('a new user onboards, studies, and finds the cards scheduled after a restart', async ({
  app,
  page,
}) => {
  await app.open(null);
  await app.tap('Get started');
  await app.tap('Continue');
  await app.tap('Continue');
  await app.tap('Skip');
  await app.tap('Start studying');
  for (const gradeLabel of ['Good, 1 day', 'Easy, 4 days']) {
    await app.tap('Reveal answer');
    await app.tap(gradeLabel);
  }

  await page.reload();

  await app.expectText('23 cards');
  await app.tap('Questions', 'tab');
  await app.expectText('Due tomorrow');
  await app.expectText('Due in 4 days');
});

test('a double tap on Reveal grades nothing', async ({ app, page }) => {
  await app.open({});
  await app.tap('Start studying');

  await page
    .getByRole('button', { name: 'Reveal answer' })
    .dblclick({ position: { x: 220, y: 25 }, delay: 50 });

  await app.expectText('How well did you remember?');
  await app.expectText('0/25');
});

test('a recording plays to its end in Study', async ({ app, page }) => {
  await app.open({});
  await app.tap('Start studying');

  await app.tap('Play question');

  await expect(page.getByRole('button', { name: 'Stop question' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Play question', exact: true })).toBeVisible();
});

test('a typed 2008 interview fails at 5 wrong answers, and its gaps go to Study', async ({
  app,
}) => {
  await app.open({ testVersion: '2008' });
  await app.startRound('full', 'Typed');
  await app.typeAnswer('it is the constitution');
  for (let index = 0; index < 5; index += 1) {
    await app.tap('I don’t know');
  }
  await app.expectText('1 of 6 correct');

  await app.tap('Add gaps to Study');
  await app.tap('Study now');

  await app.expectText('What does the Constitution do?');
});

test('a purchase unlocks the next interview', async ({ app }) => {
  await app.open({ fullInterviewCount: 1 });
  await app.tap(/^Full interview/);

  await app.tap('Buy for $9.99');
  await app.tap('Start interview');

  await app.expectText('1 of up to 20');
});

test('F2 opens the dev panel, which loads sample data', async ({ app, page }) => {
  await app.open(null);

  await page.keyboard.press('F2');
  await app.tap('Regular user', 'radio');

  await app.expectText('Interview in 24 days');
});
