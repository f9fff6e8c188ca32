import { screen } from '@testing-library/react-native';

import { launchApp } from '@test/launch-app';
import {
  getControl,
  press,
  startRound,
  typeCorrectAnswers,
  typeWrongAnswers,
} from '@test/user-actions';

async function openProgress(sampleOptions: object) {
  await launchApp(sampleOptions);
  await press('Progress', 'tab');
}

function countChartPoints() {
  return screen.queryAllByLabelText(/^Score on /).length;
}

async function abandonInterview(answerCount: number) {
  await launchApp();
  await startRound('full', 'Typed');
  await typeCorrectAnswers(answerCount);
  await press('Close');
  await press('Leave');
  await press('Progress', 'tab');
}

describe('after a passed 2008 interview', () => {
  beforeEach(async () => {
    await launchApp({ testVersion: '2008' });
    await startRound('full', 'Typed');
    await typeWrongAnswers(2);
    await typeCorrectAnswers(6);
    await press('Close');
    await press('Progress', 'tab');
  });

  it('shows the totals and the streak', () => {
    expect(screen.getByLabelText('Interviews: 1')).toBeVisible();
    expect(screen.getByLabelText('Passed: 1')).toBeVisible();
    expect(screen.getByLabelText('Day streak: 1')).toBeVisible();
  });

  it('opens Results from the point on the chart', async () => {
    await press('Score on Jan 9: 75%');

    expect(screen.getByText('6 of 8 correct')).toBeVisible();
  });

  it('opens Results from the row', async () => {
    await press('Passed, 6 of 8 correct, Today · 2008 test');

    expect(screen.getByText('You need 6 to pass')).toBeVisible();
  });
});

describe('the chart', () => {
  it('shows full interviews with the pass line by default', async () => {
    await openProgress({ fullInterviewCount: 2, quickRoundCount: 3 });

    expect(countChartPoints()).toBe(2);
    expect(screen.getByText(/Pass 60%/)).toBeVisible();
  });

  it('shows quick rounds without the pass line on request', async () => {
    await openProgress({ fullInterviewCount: 2, quickRoundCount: 3 });

    await press('Quick', 'radio');

    expect(countChartPoints()).toBe(3);
    expect(screen.queryByText(/Pass 60%/)).toBeNull();
  });

  it('shows quick rounds when there is no full interview', async () => {
    await openProgress({ quickRoundCount: 2 });

    expect(countChartPoints()).toBe(2);
  });

  it('pages back to the first round of a long history', async () => {
    await openProgress({ quickRoundCount: 15 });

    await press('Earlier scores');

    expect(screen.getByText('Rounds 1–11 of 15')).toBeVisible();
  });
});

describe('the list of rounds', () => {
  it('never calls a quick round passed or failed', async () => {
    await openProgress({ quickRoundCount: 3 });

    expect(screen.getAllByLabelText(/^Quick practice, \d of 3 correct/)).toHaveLength(3);
  });

  it('lists an abandoned round as "Not finished" and does not chart it', async () => {
    await abandonInterview(2);

    expect(getControl(/^Not finished, 2 of 2 correct/)).toBeVisible();
    expect(countChartPoints()).toBe(0);
  });

  it('omits a round that was abandoned without an answer', async () => {
    await abandonInterview(0);

    expect(screen.getByText('No interviews yet')).toBeVisible();
  });
});
