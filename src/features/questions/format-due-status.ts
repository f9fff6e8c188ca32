import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { getLocalDay } from '@/domain/calendar/local-day';
import { isCardDue } from '@/domain/scheduling/card-due';
import { isLearningCard } from '@/domain/scheduling/card-state';
import type { DeckEntry } from '@/domain/scheduling/deck';
import { formatDaysAhead, formatTimeUntil } from '@/lib/format';

const UNKNOWN_ANSWER_LABELS = {
  needsLocation: 'Needs your location',
  unknown: 'Answer recently changed',
};

export function formatDueStatus({ question, card }: DeckEntry, now: number): string {
  if (question.answerStatus !== 'known') {
    return UNKNOWN_ANSWER_LABELS[question.answerStatus];
  }
  if (card === null) {
    return 'Not studied yet';
  }
  const isDue = isCardDue(card, getLocalDay(now));
  if (isLearningCard(card)) {
    return isDue ? 'Due now' : `Due ${formatTimeUntil(card.dueAt, now)}`;
  }
  return `Due ${formatDaysAhead(isDue ? 0 : differenceInCalendarDays(card.dueAt, now))}`;
}
