import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { advanceTime, launchApp, relaunchApp, returnAt } from '@test/launch-app';
import { expectProgress, expectQuestion, startStudy } from '@test/study-actions';
import { gradeCards, press } from '@test/user-actions';

describe('a study session', () => {
  it('shows the invitation once', async () => {
    const { storage } = await launchApp();
    await press('Start studying');
    await gradeCards('Good', 20);
    await press('Keep studying');

    await gradeCards('Good');

    expectQuestion(22);
    expect(storage.readJson('study-session')).toMatchObject({
      cardsReviewed: 21,
      inviteShown: true,
    });
  });

  it('does not repeat after midnight a card graded Good at 23:58', async () => {
    await startStudy({ 1: null });
    await returnAt('2027-01-09T23:58');
    await gradeCards('Good');

    await advanceTime(5 * millisecondsInMinute);

    expect(screen.getByText('All caught up')).toBeVisible();
  });

  it("restarts with yesterday's cards when Study is left open overnight", async () => {
    await startStudy({ 1: null });
    await gradeCards('Good');

    await returnAt('2027-01-10T08:00');

    expectQuestion(1);
    expectProgress(0, 1);
  });

  it('continues after a short time in the background', async () => {
    await startStudy({ 1: null, 2: null });
    await gradeCards('Good');

    await returnAt('2027-01-09T10:30');

    expectProgress(1, 2);
  });

  it('keeps its grades when the app is killed', async () => {
    const services = await launchApp();
    await press('Start studying');
    await gradeCards('Good', 2);

    await relaunchApp(services);
    await press('Start studying');

    expectQuestion(3);
    expectProgress(0, 23);
  });
});
