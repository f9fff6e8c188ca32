import { keyBy, partition } from 'es-toolkit';
import { useDeferredValue, type ReactNode } from 'react';

import { AddGapsActions } from '@/components/AddGapsActions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FeedDate } from '@/components/FeedDate';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { isMiss } from '@/domain/interview/gaps';
import type { InterviewAnswer } from '@/domain/interview/interview-answer';
import { useEntitlementStore, useInterviewStore, useTimeStore } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuestions } from '@/hooks/use-questions';
import { formatShortDate } from '@/lib/format';
import type { InterviewRecord } from '@/stores/interviews/interview-record';

import { AnswerCard } from './AnswerCard';
import { ScoreBanner } from './ScoreBanner';

interface RoundResultsProps {
  record: InterviewRecord;
  followsRound: boolean;
}

export function RoundResults({
  record: { interview, answers },
  followsRound,
}: RoundResultsProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useTimeStore((state) => state.today);
  const isUnlocked = useEntitlementStore((state) => state.entitlement.lifetimePro);
  const addGapsToStudy = useInterviewStore((state) => state.addGapsToStudy);
  const questionsById = keyBy(useQuestions(interview.testVersion), (question) => question.id);
  const [missedAnswers, knownAnswers] = partition(answers, ({ verdict }) => verdict !== 'correct');
  const hasMisses = missedAnswers.some((answer) => isMiss(answer.gapStatus));
  // The longest section starts below the fold, so it renders after the first frame.
  const showsKnownAnswers = useDeferredValue(true, false);

  function renderSection(title: string, sectionAnswers: InterviewAnswer[]): ReactNode {
    return (
      sectionAnswers.length > 0 && (
        <>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {sectionAnswers.map((answer) => {
            const question = questionsById[answer.questionId];
            return (
              question && (
                <AnswerCard
                  key={answer.id}
                  answer={answer}
                  question={question}
                  showsCoaching={isUnlocked}
                />
              )
            );
          })}
        </>
      )
    );
  }

  const header = (
    <ScreenHeader title="Results" onClose={() => navigation.goBack()}>
      <AppText variant="caption">
        {interview.testVersion} test · {formatShortDate(interview.startedAt, today)}
      </AppText>
    </ScreenHeader>
  );

  const footer = (hasMisses || followsRound) && (
    <>
      <AddGapsActions
        gapStatuses={missedAnswers.map((answer) => answer.gapStatus)}
        testVersion={interview.testVersion}
        onAdd={() =>
          addGapsToStudy(
            interview.id,
            missedAnswers.map((answer) => answer.questionId),
          )
        }
      />
      {followsRound && (interview.kind === 'quick' || !hasMisses) && (
        <Button
          label="Back to Home"
          variant={hasMisses ? 'secondary' : 'primary'}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScoreBanner interview={interview} />
      {renderSection('Practice next', missedAnswers)}
      {!isUnlocked && (
        <Card padding="rows">
          <ListRow
            leading={<Illustration name="lock" size={28} />}
            title="Coaching on every answer"
            caption="Part of the lifetime unlock"
            onPress={() => navigation.navigate('Paywall', { startsInterview: false })}
          />
        </Card>
      )}
      {showsKnownAnswers && renderSection(`You knew these (${knownAnswers.length})`, knownAnswers)}
      <FeedDate isCentered />
    </Screen>
  );
}
