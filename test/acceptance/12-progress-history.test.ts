import { screen } from '@testing-library/react-native';

import { launchApp } from '../launch-app';
import { press } from '../user-actions';

function listRowDates() {
  return screen
    .getAllByText(/ · 2025 test$/)
    .map((caption) => caption.props.children.split(' · ')[0]);
}

describe('acceptance check 12: progress history', () => {
  beforeEach(async () => {
    await launchApp({ fullInterviewCount: 5 });
    await press('Progress', 'tab');
  });

  it('lists the 3 latest of 5 interviews', () => {
    expect(listRowDates()).toEqual(['Yesterday', 'Jan 7', 'Jan 6']);
  });

  it('lists all 5, newest first, after "See all"', async () => {
    await press('See all');

    expect(listRowDates()).toEqual(['Yesterday', 'Jan 7', 'Jan 6', 'Jan 6', 'Jan 5']);
  });
});
