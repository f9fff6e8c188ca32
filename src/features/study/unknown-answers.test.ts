import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { expectProgress, expectQuestion, startStudy } from '@test/study-actions';
import { gradeCards, lookUpAddress, press } from '@test/user-actions';

describe('the card of the Speaker, whose name is unknown', () => {
  beforeEach(() =>
    startStudy({ 30: null, 31: null }, { residence: { state: 'VT', district: '0' } }),
  );

  it('links to the official page', async () => {
    await press('Find it on uscis.gov', 'link');

    expect(openURL).toHaveBeenCalledWith(expect.stringMatching(/^https:\/\/www\.uscis\.gov\//));
  });

  it('is skipped without a grade', async () => {
    await press('Skip for now');

    expectQuestion(31);
    expectProgress(0, 1);
  });

  it('is counted on "All caught up"', async () => {
    await press('Skip for now');

    await gradeCards('Good');

    expect(screen.getByText('1 card still needs an answer')).toBeVisible();
  });
});

describe('the senator and representative cards, with no location', () => {
  beforeEach(() => startStudy({ 23: null, 24: null, 29: null, 31: null }));

  it('are replaced on Skip, with no change to the counts', async () => {
    expectProgress(0, 2);

    await press('Skip');

    expectQuestion(24);
    expectProgress(0, 2);
  });

  it('offer the lookup only once', async () => {
    await press('Skip');

    await gradeCards('Good');

    expectQuestion(31);
  });

  it('are replaced after Skip on the lookup screen', async () => {
    await press('Look it up');

    await press('Skip');

    expectQuestion(24);
  });

  it('continue with the same question after Save', async () => {
    await press('Look it up');
    await lookUpAddress('149 Church Street', '05401');

    await press('Save');
    await press('Reveal answer');

    expect(screen.getByText('Bernie Sanders')).toBeVisible();
    expectProgress(0, 4);
  });
});
