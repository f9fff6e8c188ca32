import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Control } from '@/components/Control';
import { GradeTile } from '@/components/GradeTile';
import { TileRow } from '@/components/TileRow';
import {
  createCardState,
  GRADES,
  type CardState,
  type Grade,
} from '@/domain/scheduling/card-state';
import type { DeckEntry } from '@/domain/scheduling/deck';
import { isExtraPractice, reschedulesCard } from '@/domain/scheduling/review-card';
import { scheduleCard } from '@/domain/scheduling/schedule-card';
import { useNow } from '@/hooks/use-now';
import { formatInterval } from '@/lib/format';
import { GRADE_TONES } from '@/theme/colors';

interface GradeButtonsProps {
  entry: DeckEntry;
  onGrade: (grade: Grade) => void;
}

function getDaysUntilDue(card: CardState, grade: Grade, now: number): number {
  return reschedulesCard(card, grade, now)
    ? scheduleCard(card, grade, now).intervalDays
    : differenceInCalendarDays(card.dueAt, now);
}

export function GradeButtons({ entry, onGrade }: GradeButtonsProps): ReactNode {
  const now = useNow();
  const card = entry.card ?? createCardState(entry.question.id, now);

  return (
    <>
      <AppText variant="label" isCentered>
        {isExtraPractice(card, now)
          ? 'Extra practice. Tap Again if you forgot.'
          : 'How well did you remember?'}
      </AppText>
      <TileRow>
        {GRADES.map((grade) => {
          const interval = formatInterval(getDaysUntilDue(card, grade, now));
          return (
            <Control
              key={grade}
              label={`${GRADE_TONES[grade].label}, ${interval}`}
              onPress={() => onGrade(grade)}
            >
              {({ pressed }) => <GradeTile grade={grade} caption={interval} isPressed={pressed} />}
            </Control>
          );
        })}
      </TileRow>
    </>
  );
}
