import type { ReactNode } from 'react';

import { AnswerList } from '@/components/AnswerList';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GradePill } from '@/components/GradePill';
import { Illustration } from '@/components/Illustration';
import { ListRow } from '@/components/ListRow';
import { QuestionAudioButtons } from '@/components/QuestionAudioButtons';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { StatTile } from '@/components/StatTile';
import { TileRow } from '@/components/TileRow';
import { UnknownAnswer } from '@/components/UnknownAnswer';
import { getCalendarDate } from '@/domain/calendar/calendar-date';
import { hasKnownAnswer, type DeckEntry } from '@/domain/scheduling/deck';
import { useDeck } from '@/hooks/use-deck';
import { useNow } from '@/hooks/use-now';
import { usePrefetch } from '@/hooks/use-prefetch';
import { formatLongDate } from '@/lib/format';
import type { RootStackScreenProps } from '@/lib/routes';

import { formatDueStatus } from './format-due-status';

function CardProgress({ entry }: { entry: DeckEntry }): ReactNode {
  const now = useNow();
  const { card } = entry;

  return (
    <>
      <Card padding="rows">
        <ListRow
          leading={<Illustration name="calendar" />}
          title={formatDueStatus(entry, now)}
          caption={
            card
              ? formatLongDate(getCalendarDate(Math.max(card.dueAt, now)))
              : 'Study gives you new cards in order.'
          }
        />
      </Card>
      <TileRow>
        <StatTile illustration="cards" value={card?.reps ?? 0} label="Times reviewed" />
        <StatTile illustration="hint" value={card?.lapses ?? 0} label="Times forgotten" />
      </TileRow>
    </>
  );
}

export function QuestionDetailScreen({
  navigation,
  route,
}: RootStackScreenProps<'QuestionDetail'>): ReactNode {
  const { questionId, testVersion } = route.params;
  const entry = useDeck(testVersion).entries.find(({ question }) => question.id === questionId);
  if (!entry) {
    throw new Error(`questionId ${questionId} is not in the bank of testVersion ${testVersion}`);
  }
  const { question } = entry;
  usePrefetch([question.questionAudioUrl, question.answerAudioUrl]);

  return (
    <Screen
      header={
        <ScreenHeader title={`Question ${question.number}`} onBack={() => navigation.goBack()}>
          <GradePill entry={entry} />
        </ScreenHeader>
      }
      footer={
        question.answerStatus === 'needsLocation' && (
          <Button label="Look it up" onPress={() => navigation.navigate('Location')} />
        )
      }
    >
      <Card>
        <AppText variant="overline">{question.topic}</AppText>
        <AppText variant="question">{question.text}</AppText>
        <QuestionAudioButtons question={question} />
      </Card>
      {hasKnownAnswer(entry) ? (
        <>
          <Card>
            <AnswerList question={question} />
          </Card>
          <CardProgress entry={entry} />
        </>
      ) : (
        <UnknownAnswer question={question} />
      )}
    </Screen>
  );
}
