import { fireEvent, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createFakeLanguageModel } from '@test/fake-language-model';
import { advanceTime } from '@test/launch-app';
import { launchRound, readLatestRecord, readTranscripts } from '@test/round-actions';
import {
  getControl,
  press,
  sayAnswer,
  startRound,
  typeAnswer,
  typeCorrectAnswers,
  typeText,
  typeWrongAnswers,
} from '@test/user-actions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

describe('a full interview', () => {
  it('passes the 2008 test on its tenth question', async () => {
    await launchRound('full', 'Typed', [], { testVersion: '2008' });

    await typeWrongAnswers(4);
    await typeCorrectAnswers(6);

    expect(screen.getByRole('heading', { name: 'Passed' })).toBeVisible();
    expect(screen.getByText('6 of 10 correct')).toBeVisible();
  });

  it('ends the 2025 test at 9 wrong answers, with kind words', async () => {
    await launchRound('full', 'Typed');

    await typeWrongAnswers(9);

    expect(screen.getByRole('heading', { name: 'Not passed' })).toBeVisible();
    expect(screen.getByText(/^Good effort/)).toBeVisible();
  });

  it('shows no verdict, score or help before the end', async () => {
    await launchRound('full', 'Typed');

    await typeCorrectAnswers(1);
    await typeWrongAnswers(1);

    expect(screen.getByText('3 of up to 20')).toBeVisible();
    expect(screen.queryByText(/correct|missing|wrong|help/i)).toBeNull();
  });

  it('keeps the question hidden on later turns', async () => {
    await launchRound('full', 'Typed', [22, 2]);

    await press('Hide question');
    await typeAnswer('six');

    expect(screen.queryByText('What is the supreme law of the land?')).toBeNull();
    await press('Show question');
    expect(screen.getByText('What is the supreme law of the land?')).toBeVisible();
  });

  it('keeps the screen awake', async () => {
    await launchRound('full', 'Typed');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('listens in a second interview straight after the first', async () => {
    const services = await launchRound('full', 'Audio only', [22]);
    await sayAnswer(services, 'six');
    await press('Close');
    await press('Leave');

    await startRound('full', 'Audio only');
    await sayAnswer(services, 'a republic');

    expect(await readTranscripts(services)).toEqual(['a republic']);
  });
});

describe('a typed answer', () => {
  it('cannot be blank', async () => {
    await launchRound('full', 'Typed');

    await typeText('Your answer', '  ');

    expect(getControl('Done')).toBeDisabled();
  });

  it('is cleared, not graded, when it asks the officer to repeat', async () => {
    const services = await launchRound('full', 'Typed');

    await typeAnswer('please repeat');

    expect(await readTranscripts(services)).toEqual([]);
    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('');
  });

  it('is submitted once by two presses of the return key', async () => {
    const services = await launchRound('full', 'Typed');
    await typeText('Your answer', ' Republic ');

    fireEvent(screen.getByLabelText('Your answer'), 'submitEditing');
    await advanceTime(100);
    fireEvent(screen.getByLabelText('Your answer'), 'submitEditing');
    await advanceTime(100);

    expect(await readTranscripts(services)).toEqual(['Republic']);
  });
});

describe('an answer that the keywords do not recognize', () => {
  it.each([
    [[0], 'correct'],
    ['noReply', 'missing'],
  ])('with the model reply %j is %s', async (modelOutcome, verdict) => {
    // "What does the President's Cabinet do?"
    const services = await launchRound('full', 'Typed', [47]);
    services.languageModel = createFakeLanguageModel(modelOutcome);

    await typeAnswer('whispers wisdom');
    await advanceTime(2000);

    expect((await readLatestRecord(services)).answers).toMatchObject([{ verdict }]);
  });
});
