import { createLocation } from '@/domain/officeholders/location';
import { createDeck } from '@/domain/scheduling/deck';
import { gradeCard, launchStores, relaunchStores } from '@test/launch-stores';

import { BUNDLED_BANKS } from './bundled-content';
import type { Stores } from '../stores';

const PRESIDENT_QUESTION_INDEX = 37;
const CAPITAL_QUESTION_INDEX = 61;

function getQuestions(stores: Stores) {
  return stores.resolvedContent.getState().questions['2025'];
}

describe('the resolved questions', () => {
  it('follow the saved location', async () => {
    const { stores } = await launchStores();

    stores.location.getState().saveLocation(createLocation({ state: 'CA', district: '7' }, [], 0));

    expect(getQuestions(stores)[CAPITAL_QUESTION_INDEX].answers).toEqual(['Sacramento']);
  });

  it('drop a name once its term has ended', async () => {
    const { stores } = await launchStores();

    jest.setSystemTime(new Date('2060-01-09T10:00'));
    stores.time.getState().refreshTime();

    expect(getQuestions(stores)[PRESIDENT_QUESTION_INDEX].answerStatus).toBe('unknown');
  });

  it('are not resolved again for a grade', async () => {
    const { stores } = await launchStores();
    const questions = getQuestions(stores);

    jest.advanceTimersByTime(60_000);
    gradeCard(stores, 1, 'good');

    expect(getQuestions(stores)).toBe(questions);
  });
});

describe('a bank update', () => {
  async function updateBankAfterGrade() {
    const { services, stores } = await launchStores();
    gradeCard(stores, 1, 'easy');
    const [first, ...others] = BUNDLED_BANKS['2025'];
    services.hostedFiles.set('questions/2025.json', [{ ...first, text: 'Reworded?' }, ...others]);
    await stores.content.getState().refreshContent();
    return { services, stores };
  }

  it('reaches the running app', async () => {
    const { stores } = await updateBankAfterGrade();

    expect(getQuestions(stores)[0].text).toBe('Reworded?');
  });

  it('keeps the card states', async () => {
    const stores = await relaunchStores((await updateBankAfterGrade()).services);

    const { entries } = createDeck(getQuestions(stores), stores.study.getState().cards, null);
    expect(entries[0]).toMatchObject({
      question: { text: 'Reworded?' },
      card: { lastGrade: 'easy', intervalDays: 4 },
    });
  });
});
