import { screen } from '@testing-library/react-native';

import * as appTextModule from '@/components/AppText';
import * as deckModule from '@/domain/scheduling/deck';

import { launchApp } from '../launch-app';
import { gradeCards, press, sayWords, startRound, waitForListening } from '../user-actions';

// Every visible text is an AppText, so its calls show which parts of the app rendered.
const renderText = jest.spyOn(appTextModule, 'AppText');
const createDeck = jest.spyOn(deckModule, 'createDeck');

function listRenderedTexts() {
  return renderText.mock.calls.map(([props]) => props.children);
}

describe('a partial transcript', () => {
  it('re-renders only the transcript', async () => {
    const services = await launchApp();
    await startRound('full', 'Video');
    await waitForListening();
    renderText.mockClear();

    await sayWords(services, 'It is');
    await sayWords(services, 'It is a republic');

    expect(listRenderedTexts()).toEqual(['It is', 'It is a republic']);
  });
});

describe('a grade, with every tab mounted', () => {
  beforeEach(async () => {
    await launchApp({ fullInterviewCount: 1 });
    for (const tab of ['Questions', 'Progress', 'Settings', 'Home']) {
      await press(tab, 'tab');
    }
    await press('Start studying');
    // The first grade of a day also extends the streak that the tabs show.
    await gradeCards('Good');
    jest.clearAllMocks();

    await gradeCards('Good');
  });

  it('builds one deck', () => {
    expect(createDeck).toHaveBeenCalledTimes(1);
  });

  it('renders no tab', () => {
    const tabTexts = /Start studying|Your cards|We the People|to practice/;

    expect(listRenderedTexts().join('\n')).not.toMatch(tabTexts);
  });

  it('shows on a tab once that tab has focus', async () => {
    await press('Close');
    await press('Questions', 'tab');

    expect(screen.getByText('Good 2')).toBeVisible();
  });
});
