import { addMinutes } from 'date-fns/addMinutes';
import { range } from 'es-toolkit';
import fc from 'fast-check';

import { loadStores } from '@/stores/stores';
import { createQuestion, NOW } from '@test/deck-fixtures';
import { createStoreServices } from '@test/store-services';

import { GRADES, type Grade } from './card-state';
import { createDeck } from './deck';
import { buildSessionQueue } from './session-queue';
import { createSession, reduceSession } from './session-reducer';
import { buildStudyAheadBatch, buildStudyQueue } from './study-queue';

const QUESTIONS = range(1, 9).map((questionNumber) => createQuestion(questionNumber));

/** The real study store and session reducer, connected as in `useStudySession`. */
async function createStudyModel(interviewDate: string | null) {
  let now = NOW;
  let session = createSession(now, []);
  const { study } = await loadStores({ ...createStoreServices(), clock: { getNow: () => now } });
  const getDeck = () => createDeck(QUESTIONS, study.getState().cards, interviewDate);
  const getQueue = () => buildSessionQueue(getDeck(), buildStudyQueue(getDeck(), now), session);

  return {
    advanceClock(minutes: number) {
      now = addMinutes(now, minutes).getTime();
    },
    revealNextCard() {
      if (getQueue().length === 0) {
        const questionIds = buildStudyAheadBatch(getDeck()).map((entry) => entry.question.id);
        session = reduceSession(session, { type: 'studyAheadStarted', questionIds });
      }
      session = reduceSession(session, {
        type: 'cardShown',
        questionId: getQueue()[0].question.id,
      });
      session = reduceSession(session, { type: 'cardRevealed' });
    },
    gradeCard(grade: Grade) {
      const review = study.getState().gradeCard(getQueue()[0], grade, interviewDate);
      session = reduceSession(session, { type: 'cardGraded', review });
    },
    undoGrade() {
      study.getState().undoReview(session.reviews.at(-1));
      session = reduceSession(session, { type: 'gradeUndone' });
    },
    getState() {
      const { cards, streaks } = study.getState();
      const { phase, reviews, aheadIds } = session;
      return { cards, streaks, phase, reviews, aheadIds, queue: getQueue() };
    },
  };
}

const interviewDateArbitrary = fc.constantFrom(null, '2027-01-09', '2027-01-16');
const stepsArbitrary = fc.array(
  fc.record({ grade: fc.constantFrom(...GRADES), delayMinutes: fc.constantFrom(0, 1, 15, 1440) }),
  { maxLength: 40, size: 'max' },
);

describe('after any sequence of grades', () => {
  it('each undo restores the cards, the streak, the session and the queue', async () => {
    await fc.assert(
      fc.asyncProperty(interviewDateArbitrary, stepsArbitrary, async (interviewDate, steps) => {
        const model = await createStudyModel(interviewDate);
        const history = steps.map(({ grade, delayMinutes }) => {
          model.advanceClock(delayMinutes);
          model.revealNextCard();
          const expectedState = model.getState();
          model.gradeCard(grade);
          return { expectedState, delayMinutes };
        });

        for (const { expectedState, delayMinutes } of history.reverse()) {
          model.undoGrade();
          expect(model.getState()).toEqual(expectedState);
          model.advanceClock(-delayMinutes);
        }
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
