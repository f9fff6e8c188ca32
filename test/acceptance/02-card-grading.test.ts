import { screen } from '@testing-library/react-native';
import { millisecondsInMinute } from 'date-fns/constants';

import { getCalendarDate } from '@/domain/calendar/calendar-date';

import { advanceTime, launchApp } from '../launch-app';
import { gradeCards, press } from '../user-actions';

const FIRST_QUESTION = 'What is the form of government of the United States?';

describe('acceptance check 2: card grading', () => {
  it('schedules a new card graded Good for tomorrow', async () => {
    const { storage } = await launchApp();
    await press('Start studying');

    await gradeCards('Good');

    expect(getCalendarDate(storage.readJson('cards')['2025-001'].dueAt)).toBe('2027-01-10');
  });

  it('shows a card graded Again in the same session after 10 minutes', async () => {
    await launchApp();
    await press('Start studying');
    await gradeCards('Again');

    await advanceTime(10 * millisecondsInMinute);
    await gradeCards('Good');

    expect(screen.getByText(FIRST_QUESTION)).toBeVisible();
  });

  it('does not show a card graded Again after 9 minutes', async () => {
    await launchApp();
    await press('Start studying');
    await gradeCards('Again');

    await advanceTime(9 * millisecondsInMinute);
    await gradeCards('Good');

    expect(screen.getByText('Name one thing the U.S. Constitution does.')).toBeVisible();
  });
});
