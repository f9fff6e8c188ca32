import { screen } from '@testing-library/react-native';

import { returnAt } from '@test/launch-app';
import { launchRound } from '@test/round-actions';
import { typeAnswer, typeCorrectAnswers } from '@test/user-actions';

const CHANGE_NOTICE = /has changed since this interview/;

describe('a result that names the governor', () => {
  beforeEach(async () => {
    await launchRound('quick', 'Typed', [61], {
      residence: { state: 'GA', district: '5' },
      isUnlocked: true,
    });
    await typeAnswer('Kemp');
    await typeCorrectAnswers(2);
  });

  it('has no notice while he is in office', () => {
    expect(screen.getByText('Brian Kemp')).toBeVisible();
    expect(screen.queryByText(CHANGE_NOTICE)).toBeNull();
  });

  it('keeps its verdict after the inauguration', async () => {
    await returnAt('2027-01-13T10:00');

    expect(screen.getAllByText('Correct')).toHaveLength(3);
  });

  it('teaches only the current name after the inauguration', async () => {
    await returnAt('2027-01-13T10:00');

    expect(screen.getByText(CHANGE_NOTICE)).toBeVisible();
    expect(screen.getByText('Keisha Lance Bottoms')).toBeVisible();
    expect(screen.queryByText(/Brian Kemp/)).toBeNull();
  });

  it('teaches no name when the successor is unknown', async () => {
    await returnAt('2040-01-01T10:00');

    expect(screen.getByText('This answer recently changed')).toBeVisible();
    expect(screen.queryByText(/Brian Kemp|Bottoms/)).toBeNull();
  });
});
