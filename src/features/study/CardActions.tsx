import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { LookupActions } from '@/components/LookupActions';
import type { DeckEntry } from '@/domain/scheduling/deck';

import { GradeButtons } from './GradeButtons';
import type { StudyController } from './use-study-session';

interface CardActionsProps {
  controller: StudyController;
  entry: DeckEntry;
  isRevealed: boolean;
}

export function CardActions({ controller, entry, isRevealed }: CardActionsProps): ReactNode {
  const { dispatch, gradeCard } = controller;
  const { id: questionId, answerStatus } = entry.question;

  if (answerStatus === 'needsLocation') {
    return <LookupActions onDone={() => dispatch({ type: 'lookupSkipped' })} />;
  }
  if (answerStatus === 'unknown') {
    return (
      <Button label="Skip for now" onPress={() => dispatch({ type: 'cardSkipped', questionId })} />
    );
  }
  if (!isRevealed) {
    return <Button label="Reveal answer" onPress={() => dispatch({ type: 'cardRevealed' })} />;
  }
  return <GradeButtons entry={entry} onGrade={(grade) => gradeCard(entry, grade)} />;
}
