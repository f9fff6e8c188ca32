import type { MascotPose } from '@/components/Mascot';
import { getLocalDay } from '@/domain/calendar/local-day';
import { getPendingDueTimes } from '@/domain/scheduling/card-due';
import { getGradableCards, isUnseen, type Deck } from '@/domain/scheduling/deck';
import { getInterviewCountdown } from '@/domain/scheduling/interview-countdown';
import { buildStudyQueue, countDueCards } from '@/domain/scheduling/study-queue';
import { formatCount, formatDaysAhead, formatTimeUntil } from '@/lib/format';

const CARDS_PER_MINUTE = 4;

interface BannerContent {
  dateLabel: string;
  pose: MascotPose;
  title: string;
  caption: string;
  actionLabel: string;
  isCaughtUp: boolean;
}

function formatCaughtUpCaption(deck: Deck, isInterviewDay: boolean, now: number): string {
  if (isInterviewDay) {
    return 'Good luck today!';
  }
  const today = getLocalDay(now);
  const [nextDueAt] = getPendingDueTimes(getGradableCards(deck), today);
  if (nextDueAt !== undefined) {
    return `Next card ${formatTimeUntil(nextDueAt, now)}`;
  }

  const hasCardsTomorrow = buildStudyQueue(deck, today.endsAt).length > 0;
  return hasCardsTomorrow ? 'Good work. See you tomorrow.' : 'Nothing is due tomorrow.';
}

export function getBannerContent(deck: Deck, now: number): BannerContent {
  const dueCount = countDueCards(buildStudyQueue(deck, now));
  const countdown = getInterviewCountdown(deck.interviewDate, now);
  const isInterviewDay = countdown?.daysRemaining === 0;
  const dateLabel = countdown
    ? `Interview ${formatDaysAhead(countdown.daysRemaining)}`
    : 'Add interview date';

  if (dueCount === 0) {
    return {
      dateLabel,
      pose: 'success',
      title: 'All caught up',
      caption: formatCaughtUpCaption(deck, isInterviewDay, now),
      actionLabel: 'Study ahead',
      isCaughtUp: true,
    };
  }

  const purpose = deck.entries.every(isUnseen) ? 'to start' : 'due today';
  return {
    dateLabel,
    pose: 'welcome',
    title: formatCount(dueCount, 'card'),
    caption: `${isInterviewDay ? 'to warm up' : purpose} · about ${Math.ceil(dueCount / CARDS_PER_MINUTE)} min`,
    actionLabel: 'Start studying',
    isCaughtUp: false,
  };
}
