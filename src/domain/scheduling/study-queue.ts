import { dropRightWhile, partition, sortBy } from 'es-toolkit';

import { getLocalDay, isWithinDay, type LocalDay } from '@/domain/calendar/local-day';

import { isCardDue } from './card-due';
import { isLearningCard } from './card-state';
import {
  hasKnownAnswer,
  isStudied,
  isUnseen,
  type Deck,
  type DeckEntry,
  type StudiedEntry,
} from './deck';
import {
  getInterviewCountdown,
  needsFinalReview,
  type InterviewCountdown,
} from './interview-countdown';

const DAILY_NEW_CARD_COUNT = 25;
const INTERVIEW_DAY_CARD_COUNT = 20;
const STUDY_AHEAD_CARD_COUNT = 25;

/** Longest overdue first. */
function selectDueEntries(entries: DeckEntry[], today: LocalDay): StudiedEntry[] {
  return entries
    .filter(isStudied)
    .filter(({ card }) => isCardDue(card, today))
    .sort((first, second) => first.card.dueAt - second.card.dueAt);
}

/** With an interview date, the limit rises so that the last day before it has no new cards. */
export function getNewCardLimit(unseenCount: number, countdown: InterviewCountdown | null): number {
  if (countdown === null) {
    return DAILY_NEW_CARD_COUNT;
  }
  const studyDayCount = Math.max(1, countdown.daysRemaining - 1);
  return Math.max(DAILY_NEW_CARD_COUNT, Math.ceil(unseenCount / studyDayCount));
}

/** An entry without a known answer keeps its position but does not count against the limit. */
function selectNewEntries(
  entries: DeckEntry[],
  countdown: InterviewCountdown | null,
  today: LocalDay,
): DeckEntry[] {
  const unseenEntries = entries.filter(isUnseen);
  const gradableEntries = unseenEntries.filter(hasKnownAnswer);
  const doneCount = entries.filter(({ card }) => isWithinDay(card?.introducedAt, today)).length;
  // Counting today's cards as unseen keeps the limit constant through the day.
  const dailyLimit = getNewCardLimit(gradableEntries.length + doneCount, countdown);
  const remainingCount = Math.max(0, dailyLimit - doneCount);
  const lastNumber = gradableEntries.slice(0, remainingCount).at(-1)?.question.number ?? 0;
  // The user cannot supply an unknown name, so its card is not offered again once Study is past it.
  const introducedEntries = entries.filter(({ card }) => card?.introducedAt !== undefined);
  const reachedNumber = introducedEntries.at(-1)?.question.number ?? 0;
  return unseenEntries
    .filter(({ question }) => question.number <= lastNumber)
    .filter(
      ({ question }) => question.answerStatus !== 'unknown' || question.number > reachedNumber,
    );
}

function selectFinalReviewEntries(
  entries: DeckEntry[],
  countdown: InterviewCountdown,
  today: LocalDay,
): DeckEntry[] {
  const candidates = entries
    .filter(hasKnownAnswer)
    .filter(isStudied)
    .filter(({ card }) => needsFinalReview(card, countdown, today.now))
    .sort((first, second) => second.card.intervalDays - first.card.intervalDays);
  const doneCount = entries.filter(({ card }) => isWithinDay(card?.finalReviewAt, today)).length;
  const dailyCount = Math.ceil((candidates.length + doneCount) / countdown.daysRemaining);
  return candidates.slice(0, Math.max(0, dailyCount - doneCount));
}

/** Today's due learning cards, every changed answer, then the lowest-ease cards. */
function selectInterviewDayEntries(entries: DeckEntry[], today: LocalDay): DeckEntry[] {
  const gradableEntries = entries.filter(hasKnownAnswer);
  const [doneEntries, otherEntries] = partition(gradableEntries.filter(isStudied), ({ card }) =>
    isWithinDay(card.lastReviewedAt, today),
  );
  const [changedEntries, unchangedEntries] = partition(otherEntries, (entry) => entry.hasNewAnswer);
  const candidates = [
    ...sortBy(unchangedEntries, [({ card }) => card.ease, ({ card }) => card.dueAt]),
    ...gradableEntries.filter(isUnseen),
  ];
  const remainingCount = INTERVIEW_DAY_CARD_COUNT - doneEntries.length - changedEntries.length;
  return [
    ...selectDueEntries(doneEntries, today),
    ...changedEntries,
    ...candidates.slice(0, Math.max(0, remainingCount)),
  ];
}

/**
 * The cards to offer at `now`, in order. An entry without a known answer is shown but not graded,
 * and is never last, so the queue is empty exactly when nothing is due.
 */
export function buildStudyQueue({ entries, interviewDate }: Deck, now: number): DeckEntry[] {
  const today = getLocalDay(now);
  const countdown = getInterviewCountdown(interviewDate, now);
  if (countdown?.daysRemaining === 0) {
    return selectInterviewDayEntries(entries, today);
  }
  const [learningEntries, reviewEntries] = partition(selectDueEntries(entries, today), ({ card }) =>
    isLearningCard(card),
  );
  const [hardEntries, againEntries] = partition(
    learningEntries,
    ({ card, hasNewAnswer }) => card.lastGrade === 'hard' && !hasNewAnswer,
  );
  const queue = [
    ...againEntries,
    ...reviewEntries,
    ...(countdown ? selectFinalReviewEntries(entries, countdown, today) : []),
    ...selectNewEntries(entries, countdown, today),
    ...hardEntries,
  ];
  return dropRightWhile(queue, (entry) => !hasKnownAnswer(entry));
}

export function countDueCards(queue: DeckEntry[]): number {
  return queue.filter(hasKnownAnswer).length;
}

/** Unseen cards first, then those reviewed longest ago. */
export function buildStudyAheadBatch({ entries }: Deck): DeckEntry[] {
  const gradableEntries = entries.filter(hasKnownAnswer);
  const studiedEntries = gradableEntries
    .filter(isStudied)
    .sort((first, second) => (first.card.lastReviewedAt ?? 0) - (second.card.lastReviewedAt ?? 0));
  return [...gradableEntries.filter(isUnseen), ...studiedEntries].slice(0, STUDY_AHEAD_CARD_COUNT);
}
