import { screen } from '@testing-library/react-native';

import { tones } from '@/theme/colors';
import { PLAYBACK_DURATION_MS, type FakeServices } from '@test/fake-services';
import { advanceTime, relaunchApp } from '@test/launch-app';
import { launchRound } from '@test/round-actions';
import { getQuestion } from '@test/test-content';
import { getControl, press, typeAnswer } from '@test/user-actions';

let services: FakeServices;

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}

async function reopenResults() {
  await press('Progress', 'tab');
  await press(/1 of 3 correct/);
}

beforeEach(async () => {
  services = await launchRound('quick', 'Typed', [78, 10, 22]);
  await typeAnswer('it was jefferson');
  await typeAnswer('liberty');
  await typeAnswer('four years');
});

describe('Results', () => {
  it('lists what to practice before what the user knew, with each verdict', () => {
    expect(listTexts(/^(Practice next|You knew these.*|Correct|Partial|Missing)$/)).toEqual([
      'Practice next',
      'Partial',
      'Missing',
      'You knew these (1)',
      'Correct',
    ]);
  });

  it('highlights the match in the transcript', () => {
    expect(screen.getByText('“it was jefferson”')).toBeVisible();
    expect(screen.getByText('jefferson')).toHaveStyle({ backgroundColor: tones.success.tint });
  });

  it('says what was missing', () => {
    expect(screen.getByText(/^Missing: one more/)).toBeVisible();
    expect(screen.getByText('Six (6) years')).toBeVisible();
  });

  it('shows every accepted answer on request', async () => {
    await press(/^See all/);

    expect(screen.getByText('Limited government')).toBeVisible();
  });

  it('offers Retry when the stored round cannot be read', async () => {
    await relaunchApp(services);
    services.storage.readError = new Error('read failed');
    await reopenResults();
    services.storage.readError = null;

    await press('Retry');

    expect(screen.getByText('“it was jefferson”')).toBeVisible();
  });
});

describe('answer audio', () => {
  beforeEach(() => press('Play answer'));

  it('plays the recording', () => {
    expect(services.audioPlayer.sounds.at(-1)).toMatchObject({
      uri: `cache://${getQuestion(78).answerAudioUrl}`,
    });
  });

  it('shows a playing state until it ends', async () => {
    expect(getControl('Stop answer')).toBeVisible();

    await advanceTime(PLAYBACK_DURATION_MS);

    expect(screen.queryByLabelText('Stop answer')).toBeNull();
  });

  it('plays one answer at a time', async () => {
    await press('Play answer');

    expect(screen.getAllByLabelText('Stop answer')).toHaveLength(1);
  });

  it('stops when another screen opens', async () => {
    await press(/^Coaching on every answer/);

    expect(services.audioPlayer.isPlaying()).toBe(false);
  });
});

describe('Add gaps to Study', () => {
  beforeEach(() => press('Add gaps to Study'));

  it('applies Again to each missed card', () => {
    expect(Object.values(services.storage.readJson('cards'))).toMatchObject([
      { questionId: '2025-010', lastGrade: 'again', lapses: 1, ease: 2.3 },
      { questionId: '2025-022', lastGrade: 'again', lapses: 1, ease: 2.3 },
    ]);
  });

  it('confirms, and offers the cards in Study now', async () => {
    expect(screen.getByText('2 cards added to Study.')).toBeVisible();

    await press('Study now');

    expect(getControl('Reveal answer')).toBeVisible();
    expect(screen.getByText(/^Name two important ideas/)).toBeVisible();
  });

  it('is not offered again, even after a relaunch', async () => {
    await relaunchApp(services);

    await reopenResults();

    expect(screen.queryByLabelText('Add gaps to Study')).toBeNull();
  });
});

describe('I said this right', () => {
  beforeEach(() => press('I said this right'));

  it('keeps the score as heard', () => {
    expect(screen.getByText('1 of 3 correct')).toBeVisible();
  });

  it('takes that answer off the gaps', async () => {
    await press('Add gaps to Study');

    expect(Object.values(services.storage.readJson('cards'))).toMatchObject([
      { questionId: '2025-010' },
    ]);
  });
});

describe('coaching', () => {
  it('is one row without the unlock', () => {
    expect(screen.getAllByText('Coaching on every answer')).toHaveLength(1);
    expect(screen.queryByText('An easy way to say it')).toBeNull();
  });

  it('shows on every answer of a round from before the unlock', async () => {
    await press(/^Coaching on every answer/);

    await press('Buy for $9.99');
    await press('Continue');

    expect(screen.getAllByText('An easy way to say it')).toHaveLength(3);
    expect(screen.getByText(getQuestion(22).coaching.fact, { exact: false })).toBeVisible();
  });
});
