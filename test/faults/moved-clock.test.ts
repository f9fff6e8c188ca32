import { screen } from '@testing-library/react-native';

import { launchApp, returnAt } from '../launch-app';
import { gradeCards, press, startRound, typeCorrectAnswers } from '../user-actions';

async function launchWithTwoGrades() {
  await launchApp();
  await press('Start studying');
  await gradeCards('Easy', 2);
  await press('Close');
}

describe.each([
  ['ahead', '2028-01-09T10:00'],
  ['back', '2026-01-09T10:00'],
])('with the clock a year %s', (_direction, wrongTime) => {
  it('Home offers the studied cards and 25 new ones', async () => {
    await launchWithTwoGrades();

    await returnAt(wrongTime);

    expect(screen.getByText('27 cards')).toBeVisible();
  });

  it('the schedule is back once the clock is corrected', async () => {
    await launchWithTwoGrades();
    await returnAt(wrongTime);

    await returnAt('2027-01-09T11:00');

    expect(screen.getByText('23 cards')).toBeVisible();
  });

  it('a round in progress can be finished', async () => {
    await launchApp();
    await startRound('quick', 'Typed');
    await typeCorrectAnswers(1);

    jest.setSystemTime(new Date(wrongTime));
    await typeCorrectAnswers(2);

    expect(screen.getByText('3 of 3 correct')).toBeVisible();
  });
});
