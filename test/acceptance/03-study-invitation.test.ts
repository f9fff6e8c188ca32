import { screen } from '@testing-library/react-native';

import { launchApp } from '../launch-app';
import { gradeCards, press } from '../user-actions';

describe('acceptance check 3: study invitation', () => {
  beforeEach(async () => {
    await launchApp();
    await press('Start studying');
    await gradeCards('Good', 20);
  });

  it('appears after 20 cards, and shows the next card when dismissed', async () => {
    expect(screen.getByText('20 cards done!')).toBeVisible();

    await press('Keep studying');

    expect(screen.getByText('How many U.S. senators are there?')).toBeVisible();
  });

  it('leads to quick practice', async () => {
    await press('Try speaking');
    await press('Start practice');

    expect(screen.getByText('1 of 3')).toBeVisible();
  });
});
