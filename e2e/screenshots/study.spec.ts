import { SAMPLE_PRESETS } from '@dev/sample-data/sample-presets';
import { TEST_NOW } from '@test/test-content';

import { test } from './capture';
import type { AppDriver } from '../app-driver';

const GRADE_LABELS = [/^Good/, /^Easy/, /^Good/, /^Hard/, /^Good/, /^Again/];

async function gradeCards(app: AppDriver, cardCount: number) {
  for (let index = 0; index < cardCount; index += 1) {
    await app.tap('Reveal answer');
    await app.tap(GRADE_LABELS[index % GRADE_LABELS.length]);
  }
}

test('onboarding', async ({ app, capture }) => {
  await app.open(null);
  await capture('onboarding-1-welcome');
  await app.tap('Get started');
  await capture('onboarding-2-version');
  await app.tap('Continue');
  await capture('onboarding-3-lesson');
  await app.tap('Continue');
  await app.tap('January 14, 2027', 'radio');
  await capture('onboarding-4-date');
  await app.tap('Save date');
  await capture('home-first-day');
  await app.tap('Interview in 5 days');
  await capture('home-date-sheet');
});

test('study session', async ({ app, capture }) => {
  await app.open({});
  await app.tap('Start studying');
  await gradeCards(app, 3);
  await capture('study-1-question');
  await gradeCards(app, 6);
  await app.tap('Reveal answer');
  await capture('study-2-answer');
  await app.tap(/^Good/);
  await gradeCards(app, 10);
  await capture('study-3-invitation');
  await app.tap('Keep studying');
  await gradeCards(app, 2);
  await capture('study-4-lookup-offer');
  await app.tap('Skip');
  await gradeCards(app, 3);
  await capture('study-5-caught-up');
  await app.tap('Back to Home');
  await capture('home-caught-up');
});

test('study card states', async ({ app, capture }) => {
  await app.open({ dueQuestionNumbers: [30, 117, 61], residence: { state: 'AL', district: '1' } });
  await app.tap('Start studying');
  await capture('study-6-unknown-answer');
  await app.tap('Skip for now');
  await app.tap('Reveal answer');
  await capture('study-7-longest-list');
  await app.tap(/^Easy/);
  await app.tap('Reveal answer');
  await app.tap(/^Easy/);
  await app.control('setClockOffset', Date.parse('2027-01-19T12:00:00-05:00') - Date.now());
  await app.tap('Start studying');
  await app.tap('Reveal answer');
  await capture('study-8-new-answer');
  await app.control('setClockOffset', TEST_NOW - Date.now());
  await app.control('replaceData', { studyDayCount: 30, daysUntilInterview: 0 });
  await capture('home-interview-day');
  await app.tap('Start studying');
  while (!(await app.findText('Extra practice').isVisible())) {
    await gradeCards(app, 1);
  }
  await app.tap('Reveal answer');
  await capture('study-9-extra-practice');
});

test('home and questions', async ({ app, capture }) => {
  await app.open(SAMPLE_PRESETS['Regular user']);
  await capture('home-due');
  await capture('home-due-end', { scrollsToEnd: true });
  await app.tap('Questions', 'tab');
  await capture('questions-1-list');
  await app.tap(/^Again/, 'radio');
  await capture('questions-2-filtered');
  await app.fillField(/^Search 128/, 'zebra');
  await capture('questions-3-empty');
  await app.tap('Show all questions');
  await app.tap(/^1\. /);
  await capture('questions-4-detail');
  await app.tap('Back');
  await app.fillField(/^Search 128/, 'speaker');
  await app.tap(/^30\. /);
  await capture('questions-5-unknown');
});
