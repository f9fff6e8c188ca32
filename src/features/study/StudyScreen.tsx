import type { ReactNode } from 'react';

import { Screen } from '@/components/Screen';
import { usePrefetch } from '@/hooks/use-prefetch';
import type { RootStackScreenProps } from '@/lib/routes';

import { CardActions } from './CardActions';
import { Flashcard } from './Flashcard';
import { Invitation } from './Invitation';
import { SessionSummary } from './SessionSummary';
import { StudyHeader } from './StudyHeader';
import { SummaryActions } from './SummaryActions';
import { useStudySession } from './use-study-session';

const PREFETCHED_CARD_COUNT = 3;

export function StudyScreen({ route }: RootStackScreenProps<'Study'>): ReactNode {
  const { testVersion, startsAhead = false } = route.params;
  const controller = useStudySession(testVersion, startsAhead);
  const { session, queue, dispatch } = controller;
  const { phase } = session;
  const [entry] = queue;
  const header = <StudyHeader controller={controller} />;

  usePrefetch(
    queue
      .slice(0, PREFETCHED_CARD_COUNT)
      .flatMap(({ question }) => [question.questionAudioUrl, question.answerAudioUrl]),
  );

  if (phase.name === 'card' && entry) {
    return (
      <Screen
        header={header}
        scrolls={false}
        footer={<CardActions controller={controller} entry={entry} isRevealed={phase.isRevealed} />}
      >
        <Flashcard key={entry.question.id} entry={entry} isRevealed={phase.isRevealed} />
      </Screen>
    );
  }
  if (phase.name === 'invitation') {
    return (
      <Screen header={header}>
        <Invitation onDismiss={() => dispatch({ type: 'invitationDismissed' })} />
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={<SummaryActions onStudyAhead={controller.studyAhead} />}>
      <SessionSummary deck={controller.deck} session={session} />
    </Screen>
  );
}
