import { SAMPLE_PRESETS } from '@dev/sample-data/sample-presets';

import { test } from './capture';

test('spoken interview', async ({ app, capture }) => {
  await app.open({});
  await app.control('setScenarios', { speech: 'available' });
  await app.control('drawQuestions', [16, 23, 97]);
  await app.tap(/^Full interview/);
  await capture('interview-01-mode-sheet');
  await app.tap('Start interview');
  await capture('interview-02-asking');
  await app.sayAnswer('Legislative, executive and the');
  await capture('interview-03-listening');
  await app.expectText('This answer depends on where you live');
  await capture('interview-04-lookup-offer');
  await app.tap('Skip');
  await app.expectText('We didn’t hear an answer');
  await capture('interview-05-no-speech');
  await app.tap('Try again');
  await app.sayAnswer('um');
  await app.control('raiseRecognizerError', 'dictationDisabled');
  await capture('interview-14-dictation-off');
  await app.tap('Speak instead');
  await app.tap('I don’t know');
  await capture('interview-06-longest-question');
  await app.tap('Close');
  await capture('interview-07-leave');
  await app.tap('Stay');
  await capture('interview-08-paused');
  await app.control('setScenarios', { video: 'stall' });
  await app.tap('Resume');
  await app.tap('Hide question');
  await app.expectText('No video right now');
  await capture('interview-09-audio-only');
  await app.tap('Close');
  await app.tap('Leave');
  await app.tap('Progress', 'tab');
  await capture('progress-abandoned-only');
  await app.tap(/^Not finished/);
  await capture('results-not-finished');
});

test('typed interview', async ({ app, capture }) => {
  await app.open({});
  await app.tap(/^Full interview/);
  await capture('interview-10-sheet-unsupported');
  await app.control('setScenarios', { speech: 'languageMissing' });
  await app.control('relaunchApp');
  await app.tap(/^Quick practice/);
  await capture('interview-11-sheet-language');
  await app.control('setScenarios', { speech: 'permissionDenied' });
  await app.control('relaunchApp');
  await app.startRound('quick', 'Video');
  await capture('interview-12-denied');
  await app.control('relaunchApp');
  await app.startRound('full', 'Typed', [126, 22]);
  await app.fillField('Your answer', 'Christmas and Labor Day');
  await capture('interview-13-typed');
  await app.tap('Done');
  await app.typeAnswer('Four years');
  for (let index = 0; index < 12; index += 1) {
    await app.typeAnswer(await app.readCorrectAnswer());
  }
  await capture('results-passed');
  await app.tap('I said this right');
  await capture('results-marked-right');
  await app.tap('Add gaps to Study');
  await capture('results-passed-end', { scrollsToEnd: true });
});

test('quick practice', async ({ app, capture }) => {
  await app.open(SAMPLE_PRESETS['Regular user']);
  await app.control('setScenarios', { speech: 'available' });
  await app.startRound('quick', 'Video', [22, 78, 2]);
  await app.sayAnswer('four years');
  await app.tap('Done');
  await app.tap('Help');
  await capture('quick-1-hint');
  await app.tap('Show answer');
  await app.sayAnswer('Thomas Jefferson');
  await capture('quick-2-answer');
  await app.expectText('3 of 3');
  await app.sayAnswer('the Constitution');
  await app.tap('Done');
  await app.sayAnswer('Jefferson');
  await capture('quick-3-recall');
  await app.expectText('2 of 3 correct');
  await capture('quick-4-result');
  await app.tap('Back to Home');
  await app.tap('Progress', 'tab');
  await app.tap('See all');
  await app.tap(/^Not passed/);
  await capture('results-not-passed');
});
